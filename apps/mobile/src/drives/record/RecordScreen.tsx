import { StackActions, useNavigation } from '@react-navigation/native';
import { drivenDistanceM } from '@scenic/core/drives/track';
import { useMutation } from '@tanstack/react-query';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationNotice } from '../../device/LocationNotice';
import { useTrackingAccess } from '../../device/useTrackingAccess';
import { drivingTimeS } from '../../drive/summary/driveFigures';
import { useFormat } from '../../i18n/i18n';
import { boundsAround } from '../../map/geometry';
import { MapView } from '../../map/MapView';
import { Button, ButtonRow } from '../../ui/Button';
import { Figures } from '../../ui/Figures';
import { MapSheetLayout } from '../../ui/MapSheetLayout';
import { BackButton } from '../../ui/Screen';
import { SheetHeading } from '../../ui/SheetHeading';
import { SheetScroll } from '../../ui/SheetScroll';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { trackLines } from '../TrackPlate';
import {
  finishRecording,
  loadRecording,
  pauseRecording,
  startRecording,
  useLiveTrack,
  useRecording,
} from './recording';

const CAMERA = { zoom: 14, pitch: 0, headingDeg: 0, durationMs: 1000 };

export function RecordScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isOpen = useRecording(({ recording }) => recording !== null);
  const { isTracking, points, lastFix } = useLiveTrack();
  const { problem, begin } = useTrackingAccess(startRecording);
  const finish = useMutation({
    mutationFn: finishRecording,
    onSuccess: (driveId) =>
      driveId ? navigation.dispatch(StackActions.replace('Drive', { driveId })) : toast(t('drive.summary.tooShort')),
    onError: () => toast(t('common.keepFailed')),
  });
  const lines = useMemo(() => trackLines(points), [points]);
  useEffect(() => void loadRecording(), []);

  const state = !isOpen ? 'ready' : !isTracking ? 'paused' : lastFix ? 'recording' : 'searching';
  return (
    <MapSheetLayout
      controls={<BackButton kind="floating" />}
      map={(insets) => (
        <MapView
          insets={insets}
          lines={lines}
          fit={lastFix ? undefined : boundsAround(points)}
          follow={lastFix && { ...CAMERA, lat: lastFix.lat, lng: lastFix.lng }}
          driver={lastFix && { lat: lastFix.lat, lng: lastFix.lng, headingDeg: null }}
        />
      )}
      header={<SheetHeading legend={t(`drives.record.${state}`)} isLive={isTracking} title={t('drives.free')} />}
      footer={
        isOpen ? (
          <ButtonRow>
            <Button
              large
              fill
              label={t(isTracking ? 'drives.record.pause' : 'drives.record.resume')}
              onPress={isTracking ? pauseRecording : begin}
            />
            <Button
              large
              fill
              kind="primary"
              label={t('drives.record.finish')}
              busy={finish.isPending}
              onPress={finish.mutate}
            />
          </ButtonRow>
        ) : (
          <Button large kind="primary" icon={CircleDot} label={t('drives.record.start')} onPress={begin} />
        )
      }
    >
      <SheetScroll>
        {problem && <LocationNotice problem={problem} onRetry={begin} />}
        <Figures
          figures={[
            { label: t('drive.summary.distance'), value: format.distance(drivenDistanceM(points)) },
            { label: t('common.figure.duration'), value: format.duration(drivingTimeS(points)) },
          ]}
        />
        <Text color="inkSoft">{t('drives.record.hint')}</Text>
      </SheetScroll>
    </MapSheetLayout>
  );
}
