import { AVOIDABLES } from '@scenic/core/routing/options';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/i18n';
import { wallClockOf } from '../i18n/wallClock';
import { DrivingStyleField, RoadPrefsField, VEHICLE_ICONS, VehicleField } from '../settings/fields';
import { useSettings } from '../settings/settingsStore';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/Chip';
import { DateTimeInput } from '../ui/DateTimeInput';
import { ListRow } from '../ui/ListRow';
import { Segmented } from '../ui/Segmented';
import { Sheet } from '../ui/Sheet';
import { departureOf } from './planRequest';
import { setPlanOptions, usePlan } from './planStore';

const USUAL_DEPARTURE_HOUR = 10;

function tomorrowMorning(): Date {
  const now = new Date();
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1, USUAL_DEPARTURE_HOUR);
}

/** The options in one line, so that none of them shapes a route unseen. */
export function TripOptionsRow(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const plan = usePlan();
  const [isOpen, setOpen] = useState(false);
  const { vehicleType, drivingStyle, roadPrefs } = useSettings();
  const departure = departureOf(plan);
  const when = departure
    ? `${format.date(new Date(departure))}, ${format.time(new Date(departure))}`
    : t('planner.options.leavingNow');
  const details = [
    t(`settings.vehicle.${vehicleType}`),
    t(`settings.style.${drivingStyle}`),
    ...roadPrefs.map((type) => t(`common.roadType.${type}`)),
    ...plan.avoid.map((what) => t(`planner.avoid.${what}`)),
  ];
  return (
    <>
      <ListRow
        opens
        icon={VEHICLE_ICONS[vehicleType]}
        title={when}
        subtitle={details.join(' · ')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <TripOptionsSheet onClose={() => setOpen(false)} />}
    </>
  );
}

function TripOptionsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const plan = usePlan();
  const departure = departureOf(plan);
  const departOn = (when: Date | null) => setPlanOptions({ departAt: when && wallClockOf(when) });
  return (
    <Sheet
      title={t('planner.options.title')}
      onClose={onClose}
      footer={<Button kind="primary" label={t('common.done')} onPress={onClose} />}
    >
      <Segmented
        label={t('planner.options.departure')}
        hint={t('planner.options.departureHint')}
        options={(['now', 'later'] as const).map((value) => ({ value, label: t(`planner.options.${value}`) }))}
        value={departure ? 'later' : 'now'}
        onChange={(when) => departOn(when === 'now' ? null : departure ? new Date(departure) : tomorrowMorning())}
      />
      {departure && <DateTimeInput label={t('planner.options.date')} value={new Date(departure)} onChange={departOn} />}
      <VehicleField />
      <DrivingStyleField />
      <RoadPrefsField />
      <ChipGroup
        label={t('planner.avoid.label')}
        options={AVOIDABLES.map((value) => ({ value, label: t(`planner.avoid.${value}`) }))}
        values={plan.avoid}
        onChange={(avoid) => setPlanOptions({ avoid })}
      />
    </Sheet>
  );
}
