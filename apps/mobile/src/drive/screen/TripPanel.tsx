import { remainingM, remainingS, stopsAhead } from '@scenic/navigation';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useFormat } from '../../i18n/i18n';
import { makeStyles } from '../../theme/theme';
import { floatingShadow, space } from '../../theme/tokens';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useNav } from '../session/context';
import { ElevationBar } from './ElevationBar';

function Remaining(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { duration, distance, arrival } = useNav((nav) => ({
    duration: format.duration(remainingS(nav)),
    distance: format.distance(remainingM(nav)),
    arrival: format.time(Date.now() + remainingS(nav) * 1000),
  }));
  return (
    <View
      accessible
      role="group"
      aria-label={t('drive.remaining', { duration, distance, arrival })}
      style={styles.figures}
    >
      <Text variant="display" numberOfLines={1}>
        {duration}
      </Text>
      <Text variant="heading" color="inkSoft" numberOfLines={1}>
        {`${distance} · ${arrival}`}
      </Text>
    </View>
  );
}

function StopCount(): ReactNode {
  const styles = useStyles();
  const count = useNav((nav) => stopsAhead(nav).length);
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="small" face="bold" color="paper" allowFontScaling={false}>
        {count}
      </Text>
    </View>
  );
}

interface TripPanelProps {
  onEnd: () => void;
  onStops: () => void;
  style: StyleProp<ViewStyle>;
}

export const TripPanel = memo(function TripPanel({ onEnd, onStops, style }: TripPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]}>
      <ElevationBar />
      <View style={styles.row}>
        <IconButton icon={X} label={t('drive.end')} kind="outlined" color="accent" large onPress={onEnd} />
        <Remaining />
        <View>
          <IconButton icon={ListChecks} label={t('drive.stops.title')} kind="outlined" large onPress={onStops} />
          <StopCount />
        </View>
      </View>
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  panel: { backgroundColor: colors.sheet, ...floatingShadow },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  figures: { flex: 1, alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
}));
