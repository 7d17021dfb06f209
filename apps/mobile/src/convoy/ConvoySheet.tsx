import type { RegroupPoint } from '@scenic/core/convoy/contract';
import type { PlacedCar } from '@scenic/core/convoy/convoy';
import OctagonPause from 'lucide-react-native/icons/octagon-pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { api } from '../api/client';
import { useChange } from '../api/useChange';
import { setConsent } from '../groupDrives/consent';
import { DRIVES } from '../groupDrives/driveQueries';
import { useFormat } from '../i18n/i18n';
import { FailureBanner } from '../ui/FailureBanner';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import type { LiveConvoy } from './convoyStore';
import { haltsAhead } from './halts';

export function ConvoySheet({ convoy, onClose }: { convoy: LiveConvoy; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { driveId: id, cars, me, regroup, canRegroup, isSharing, directions, refresh } = convoy;
  const setPoint = useChange({
    send: (point: RegroupPoint | null) => api.convoy.regroup({ id, point }).then(refresh),
    outdates: [],
    showsFailure: true,
    onDone: onClose,
  });
  const consent = useChange({
    send: (isGiven: boolean) => setConsent(id, isGiven).then(refresh),
    outdates: DRIVES,
    showsFailure: true,
  });
  const alongM = me?.alongM ?? null;

  return (
    <Sheet large title={t('convoy.title')} onClose={onClose}>
      <FailureBanner error={setPoint.error ?? consent.error} />
      {canRegroup && regroup && (
        <ListRow large icon={Play} title={t('convoy.regroup.lift')} onPress={() => setPoint.mutate(null)} />
      )}
      {canRegroup && !regroup && me && alongM !== null && (
        <Section title={t('convoy.regroup.title')}>
          <ListRow
            large
            icon={OctagonPause}
            title={t('convoy.regroup.here')}
            onPress={() => setPoint.mutate({ lat: me.lat, lng: me.lng, alongM })}
          />
          {haltsAhead(directions, alongM).map(({ kind, ...point }) => (
            <ListRow
              key={point.alongM}
              large
              icon={OctagonPause}
              title={point.name ?? t(`convoy.halt.${kind}`)}
              value={format.distance(point.alongM - alongM)}
              onPress={() => setPoint.mutate(point)}
            />
          ))}
        </Section>
      )}
      <Section title={t('convoy.order')}>
        {cars.map((car, i) => (
          <CarRow key={car.id} car={car} place={i + 1} isMe={car === me} />
        ))}
      </Section>
      <View>
        <SwitchRow
          large
          title={t('groupDrives.share.title')}
          subtitle={t('groupDrives.share.hint')}
          value={consent.isPending ? consent.variables : isSharing}
          onChange={consent.mutate}
        />
      </View>
    </Sheet>
  );
}

function CarRow({ car, place, isMe }: { car: PlacedCar; place: number; isMe: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { displayName, role, alongM, gapM, isStale, ageS } = car;
  const trouble = car.trouble ?? (alongM === null ? 'offRoute' : null);
  const remarks = [
    role && t(`convoy.role.${role}`),
    trouble && t(`convoy.trouble.${trouble}`),
    isStale && t('convoy.seenAgo', { time: format.duration(ageS) }),
  ];
  const name = isMe ? t('convoy.you') : displayName;
  return (
    <ListRow
      large
      title={alongM === null ? name : `${place}. ${name}`}
      subtitle={remarks.filter(Boolean).join(' · ')}
      value={gapM === null ? undefined : `+ ${format.distance(gapM)}`}
    />
  );
}
