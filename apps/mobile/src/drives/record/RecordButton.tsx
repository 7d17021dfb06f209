import { useNavigation } from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { useLiveTrack, useRecording } from './recording';

export function RecordButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOpen = useRecording(({ recording }) => recording !== null);
  const isTracking = useLiveTrack((track) => track.isTracking);
  const label = t(`drives.record.${!isOpen ? 'open' : isTracking ? 'openRunning' : 'openPaused'}`);
  return (
    <Button
      kind={isOpen ? 'primary' : undefined}
      icon={CircleDot}
      label={label}
      onPress={() => navigation.navigate('Record')}
    />
  );
}
