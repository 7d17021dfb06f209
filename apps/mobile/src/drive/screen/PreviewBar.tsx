import CirclePlay from 'lucide-react-native/icons/circle-play';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Split from 'lucide-react-native/icons/split';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { floatingShadow, radius, size, space } from '../../theme/tokens';
import { type Glyph, Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { PreviewSource } from '../session/sources';

const SPEED_UPS = [1, 4, 16, 64];

export const PreviewBar = memo(function PreviewBar({ preview }: { preview: PreviewSource }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [speedUp, setSpeedUp] = useState(preview.speedUp);

  function speedUpMore() {
    const next = SPEED_UPS[(SPEED_UPS.indexOf(speedUp) + 1) % SPEED_UPS.length];
    preview.setSpeedUp(next);
    setSpeedUp(next);
  }
  const action = (icon: Glyph, text: string, label: string, onPress: () => void) => (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <Icon icon={icon} />
      <Text variant="small" face="semibold" centered style={styles.label}>
        {text}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.bar}>
      <Icon icon={CirclePlay} color="caution" />
      <Text variant="legend" color="caution" style={styles.title}>
        {t('drive.preview.title')}
      </Text>
      {action(FastForward, `${speedUp}×`, t('drive.preview.speedUp'), speedUpMore)}
      {action(Split, t('drive.preview.offCourse'), t('drive.preview.offCourse'), () => preview.goOffCourse())}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.plate,
    backgroundColor: colors.sheet,
    ...floatingShadow,
  },
  title: { flex: 1, paddingHorizontal: space.sm },
  action: {
    minWidth: 72,
    maxWidth: '42%',
    minHeight: size.driveTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderLeftWidth: 1,
    borderColor: colors.rule,
  },
  label: { flexShrink: 1 },
}));
