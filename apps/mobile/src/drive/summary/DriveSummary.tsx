import { useNavigation } from '@react-navigation/native';
import { isCompleted } from '@scenic/core/drives/completion';
import { mpsToKmh } from '@scenic/core/units';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DriveOutcome } from '../../drives/DriveOutcome';
import { TrackPlate } from '../../drives/TrackPlate';
import { useFormat } from '../../i18n/i18n';
import { space } from '../../theme/tokens';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Figures } from '../../ui/Figures';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useSession } from '../session/context';
import { drivingTimeS } from './driveFigures';

const NOTE_ICONS = { preview: CirclePlay, kept: Lock, tooShort: Info };

export function DriveSummary(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { store, plan, preview, recorder, track } = useSession();
  const { nav } = store.getState();
  const durationS = drivingTimeS(track);
  const drivenM = Math.max(0, nav.drivenM);
  const last = track.at(-1);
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
      <TrackPlate points={track} around={nav.route.line.points} />
      <Figures
        figures={[
          { label: t('drive.summary.distance'), value: format.distance(drivenM) },
          { label: t('common.figure.duration'), value: format.duration(durationS) },
          { label: t('drive.summary.average'), value: speed(durationS > 0 ? drivenM / durationS : 0) },
          { label: t('drive.summary.top'), value: speed(nav.motion.topSpeedMps) },
        ]}
      />
      {recorder && <DriveOutcome driveId={recorder.drive.id} />}
      <Banner icon={NOTE_ICONS[note]} color="inkSoft" text={t(`drive.summary.${note}`)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
});
