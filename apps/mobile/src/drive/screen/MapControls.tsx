import Fuel from 'lucide-react-native/icons/fuel';
import Navigation from 'lucide-react-native/icons/navigation-2';
import Route from 'lucide-react-native/icons/route';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { useDrivePrefs } from '../drivePrefs';
import type { CameraMode } from './DriveMap';
import { Speedometer } from './Speedometer';

interface MapControlsProps {
  camera: CameraMode;
  onCamera: (camera: CameraMode) => void;
  onPlaces: () => void;
  /** On a low screen the buttons lie in a row. */
  isLow: boolean;
}

export const MapControls = memo(function MapControls({ camera, onCamera, onPlaces, isLow }: MapControlsProps) {
  const { t } = useTranslation();
  const isMuted = useDrivePrefs((prefs) => prefs.isMuted);
  const button = { kind: 'floating', large: true } as const;
  return (
    <View style={styles.controls}>
      <Speedometer />
      <View style={[styles.buttons, isLow && styles.inRow]}>
        <IconButton
          {...button}
          icon={isMuted ? VolumeOff : Volume2}
          color={isMuted ? 'accent' : 'ink'}
          label={t(isMuted ? 'drive.unmute' : 'drive.mute')}
          onPress={() => useDrivePrefs.setState({ isMuted: !isMuted })}
        />
        <IconButton {...button} icon={Fuel} label={t('drive.places')} onPress={onPlaces} />
        {camera === 'follow' ? (
          <IconButton {...button} icon={Route} label={t('drive.overview')} onPress={() => onCamera('overview')} />
        ) : (
          <IconButton
            {...button}
            icon={Navigation}
            color="water"
            label={t('drive.recentre')}
            onPress={() => onCamera('follow')}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  // Clear of the map's credit.
  buttons: { gap: space.sm, marginBottom: space.lg + 2 },
  inRow: { flexDirection: 'row' },
});
