import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { type ColorName, radius, space } from '../theme/tokens';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: Glyph;
  color?: ColorName;
  title?: string;
  text: string;
  children?: ReactNode;
}

/** A remark beside content that is still usable. */
export function Banner({ icon, color = 'caution', title, text, children }: BannerProps): ReactNode {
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
  words: { flex: 1, alignItems: 'flex-start', gap: 2 },
}));
