import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { type ColorName, radius, space } from '../theme/tokens';
import { type Glyph, Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface BannerProps {
  icon: Glyph;
  color?: ColorName;
  title?: string;
  text: string;
  onDismiss?: () => void;
  children?: ReactNode;
}

/** A remark beside content that is still usable. */
export function Banner({ icon, color = 'caution', title, text, onDismiss, children }: BannerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="status" style={styles.banner}>
      <Icon icon={icon} color={color} />
      <View style={styles.words}>
        {title !== undefined && (
          <Text variant="small" face="bold">
            {title}
          </Text>
        )}
        <Text variant="small">{text}</Text>
        {children}
      </View>
      {onDismiss && <IconButton icon={X} label={t('common.close')} onPress={onDismiss} style={styles.dismiss} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: space.md,
    borderRadius: radius.plate,
    backgroundColor: colors.wash,
  },
  dismiss: { alignSelf: 'flex-start', margin: -space.md, marginLeft: 0 },
  words: { flex: 1, alignItems: 'flex-start', gap: 2 },
}));
