import { useNavigation } from '@react-navigation/native';
import { isCompleted } from '@scenic/core/drives/completion';
import { mpsToKmh } from '@scenic/core/units';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/i18n';
import { boundsAround } from '../../map/geometry';
import type { MapLine, MapMarker } from '../../map/mapProps';
import { MapView } from '../../map/MapView';
import { radius, space } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Figures } from '../../ui/Figures';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useSession } from '../session/context';
import { drivingTimeS } from './driveFigures';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const NOTE_ICONS = { preview: CirclePlay, kept: Lock, tooShort: Info };

export function DriveSummary(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { store, plan, preview, track } = useSession();
  const { nav } = store.getState();
  const [{ lines, fit, durationS }] = useState(() => ({
    lines: (track.length > 1 ? [{ id: 'track', kind: 'route', points: track }] : []) satisfies MapLine[],
    fit: boundsAround(track.length > 0 ? track : nav.route.line.points),
    durationS: drivingTimeS(track),
  }));
  const drivenM = Math.max(0, nav.drivenM);
  const last = track.at(-1);
  const markers: MapMarker[] = last
    ? [{ id: 'end', at: last, kind: 'end', icon: Flag, label: t('drive.stops.end') }]
    : [];
  const note = preview ? 'preview' : isCompleted(nav) ? 'kept' : 'tooShort';
  const speed = (mps: number) => (mps > 0 ? format.speed(mpsToKmh(mps)) : '–');

  return (
    <Screen
      title={t('drive.summary.title')}
      footer={<Button large kind="primary" label={t('common.done')} onPress={navigation.goBack} />}
    >
      <View style={styles.heading}>
        <Text variant="legend" color={nav.hasArrived ? 'scenic' : 'inkSoft'}>
          {t(nav.hasArrived ? 'drive.summary.arrived' : 'drive.summary.ended')}
        </Text>
        <Text variant="display">{plan.name}</Text>
        {last && !preview && (
          <Text face="italic" color="inkSoft">
            {`${format.date(track[0].atMs)}, ${format.time(track[0].atMs)}–${format.time(last.atMs)}`}
          </Text>
        )}
      </View>
      <View style={styles.plate}>
        <MapView insets={NO_INSETS} fit={fit} lines={lines} markers={markers} />
      </View>
      <Figures
        figures={[
          { label: t('drive.summary.distance'), value: format.distance(drivenM) },
          { label: t('common.figure.duration'), value: format.duration(durationS) },
          { label: t('drive.summary.average'), value: speed(durationS > 0 ? drivenM / durationS : 0) },
          { label: t('drive.summary.top'), value: speed(nav.motion.topSpeedMps) },
        ]}
      />
      <Banner icon={NOTE_ICONS[note]} color="inkSoft" text={t(`drive.summary.${note}`)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  plate: { height: 320, overflow: 'hidden', borderRadius: radius.plate },
});
