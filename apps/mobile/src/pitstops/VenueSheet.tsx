import { useNavigation } from '@react-navigation/native';
import type { LatLng } from '@scenic/core/geo/latLng';
import { distanceM } from '@scenic/core/geo/measure';
import type { Venue } from '@scenic/core/places/place';
import { MAX_STOPS } from '@scenic/core/routing/requests';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/i18n';
import { KIND_ICONS } from '../places/kinds';
import { PlaceSheet } from '../places/PlaceSheet';
import { canAddStop, withStop } from '../planner/plan';
import { editPlan, usePlan } from '../planner/planStore';
import { FactLine } from '../route/FactLine';
import { space } from '../theme/tokens';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { toast } from '../ui/toast';
import { perkText, venueIcon } from './venueText';

interface VenueSheetProps {
  venue: Venue;
  near?: LatLng;
  onClose: () => void;
}

export function VenueSheet({ venue, near, onClose }: VenueSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { name, lat, lng, kind, source, parkingCapacity, perks } = venue;

  /** A plan that leads nowhere yet gets the venue as its end. */
  function addStop() {
    const stop = { lat, lng, name };
    const plan = usePlan.getState();
    if (plan.end && !canAddStop(plan)) toast(t('planner.stopLimit', { max: MAX_STOPS }));
    else editPlan(() => ({ mode: 'trip', ...(plan.end ? withStop(plan, stop) : { end: stop }) }));
    onClose();
    navigation.navigate('Tabs', { screen: 'Planner' }, { pop: true });
  }

  return (
    <PlaceSheet
      expectsHours
      place={venue}
      icon={venueIcon(kind)}
      kind={t(`pitstops.kind.${kind}`)}
      figures={near ? [{ label: t('places.figure.away'), value: format.distance(distanceM(near, venue)) }] : []}
      onAddStop={addStop}
      onClose={onClose}
    >
      <Section title={t('pitstops.perks')} gap={space.xs}>
        <FactLine
          icon={KIND_ICONS.parking}
          color="inkSoft"
          text={
            parkingCapacity === null ? t('pitstops.spacesUnknown') : t('pitstops.spaces', { count: parkingCapacity })
          }
        />
        {perks.map((perk) => (
          <FactLine key={perk} icon={Check} color="scenic" text={perkText(perk, t)} />
        ))}
        {source === 'map' && (
          <Text variant="small" color="inkSoft">
            {t('pitstops.source.map')}. {t('pitstops.mapNote')}
          </Text>
        )}
      </Section>
    </PlaceSheet>
  );
}
