import type { RouteProp } from '@react-navigation/native';
import { type Hunt, HUNT_ACCURACY_M } from '@scenic/core/compete/hunts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Compass from 'lucide-react-native/icons/compass';
import Flag from 'lucide-react-native/icons/flag';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { whenSignedIn } from '../../account/welcomeFlow';
import { LocationNotice } from '../../device/LocationNotice';
import { speech } from '../../device/speech';
import { useTrackingAccess } from '../../device/useTrackingAccess';
import { useFormat } from '../../i18n/i18n';
import { boundsAround } from '../../map/geometry';
import type { MapMarker } from '../../map/mapProps';
import { MapView } from '../../map/MapView';
import { BadgeRow } from '../../portfolio/BadgeRow';
import type { StackParams } from '../../shell/screens';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { MapSheetLayout } from '../../ui/MapSheetLayout';
import { Notice } from '../../ui/Notice';
import { BackButton, Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SheetHeading } from '../../ui/SheetHeading';
import { SheetScroll } from '../../ui/SheetScroll';
import { Text } from '../../ui/Text';
import { endOf } from '../challenges/wording';
import { startHunting, stopHunting, useHunting } from './hunting';
import { useHunts } from './useHunts';
import { clueText, huntTitle } from './wording';

const MIN_VIEW_M = 4000;

function Playing({ hunt }: { hunt: Hunt }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { playing, lastFix, isBehind } = useHunting();
  const { problem, begin } = useTrackingAccess(() => startHunting(hunt));
  const { start, reached, reachedIndex, checkpointCount, nextClue } = hunt;
  const isPlaying = playing?.huntId === hunt.id;
  const isOpen = nextClue !== null && new Date(hunt.endsAt) > new Date();
  const nameOf = (i: number) => reached[i].name ?? t('compete.hunt.checkpoint', { number: i + 1 });
  const markers: MapMarker[] = [
    { id: 'start', at: start, kind: 'place', icon: Flag, label: t('compete.hunt.start') },
    ...reached.map((at, i): MapMarker => ({ id: String(i), at, kind: 'end', text: String(i + 1), label: nameOf(i) })),
  ];
  const viewM = Math.max(MIN_VIEW_M, nextClue?.type === 'place' ? 2.4 * nextClue.distanceM : 0);
  const progress = t('compete.hunt.progress', { value: reachedIndex, target: checkpointCount });
  function setOff() {
    speech.wake();
    whenSignedIn(begin);
  }
  const button = isPlaying ? (
    <Button large label={t('compete.hunt.pause')} onPress={stopHunting} />
  ) : (
    isOpen && (
      <Button
        large
        kind="primary"
        icon={Compass}
        label={t(reachedIndex > 0 ? 'compete.hunt.resume' : 'compete.hunt.begin')}
        onPress={setOff}
      />
    )
  );

  return (
    <MapSheetLayout
      controls={<BackButton kind="floating" />}
      map={(insets) => (
        <MapView
          insets={insets}
          markers={markers}
          fit={boundsAround(nextClue ? [reached.at(-1) ?? start] : [start, ...reached], viewM)}
          driver={isPlaying && lastFix ? { lat: lastFix.lat, lng: lastFix.lng, headingDeg: null } : undefined}
        />
      )}
      header={
        <SheetHeading
          legend={isPlaying ? `${t('compete.hunt.playing')} · ${progress}` : progress}
          isLive={isPlaying}
          title={huntTitle(hunt, t)}
        />
      }
      footer={button || undefined}
    >
      <SheetScroll>
        {problem && <LocationNotice problem={problem} onRetry={begin} />}
        {isBehind && <Banner icon={CloudOff} text={t('compete.hunt.offline')} />}
        {isPlaying && lastFix && lastFix.accuracyM >= HUNT_ACCURACY_M && (
          <Banner icon={Satellite} text={t('compete.hunt.weakSignal')} />
        )}
        {nextClue ? (
          <Section title={t('compete.hunt.clue', { number: reachedIndex + 1 })}>
            <Text variant="heading" face="italic">
              {clueText(nextClue, reachedIndex, t, format)}
            </Text>
          </Section>
        ) : (
          <Section title={`${t('compete.challenge.completed')} · ${t('compete.points', { count: hunt.points })}`}>
            <BadgeRow id="treasureFinder" isEarned />
          </Section>
        )}
        {reached.length > 0 && (
          <View>
            {reached.map((_, i) => (
              <ListRow key={i} icon={CircleCheck} iconColor="scenic" title={nameOf(i)} value={String(i + 1)} />
            ))}
          </View>
        )}
        <Text variant="small" color="inkSoft">
          {`${endOf(hunt, t, format)} · ${t('compete.hunt.hint')}`}
        </Text>
      </SheetScroll>
    </MapSheetLayout>
  );
}

export function HuntScreen({ route }: { route: RouteProp<StackParams, 'Hunt'> }): ReactNode {
  const { t } = useTranslation();
  const hunts = useHunts();
  const hunt = hunts.data?.find(({ id }) => id === route.params.id);
  if (hunt) return <Playing hunt={hunt} />;
  return (
    <Screen title={t('compete.hunt.title')}>
      <Loaded query={hunts}>{() => <Notice icon={Compass} title={t('common.refused.gone')} />}</Loaded>
    </Screen>
  );
}
