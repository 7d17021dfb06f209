import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { size, space } from '../theme/tokens';
import { type Glyph, Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { OpenMark } from './OpenMark';

interface PlaceRowProps {
  icon: Glyph;
  name: string;
  facts: string;
  distance?: string;
  openNow: boolean | null;
  /** Glove-sized, for use while driving. */
  large?: boolean;
  onPress: () => void;
  children?: ReactNode;
}

export function PlaceRow({ icon, name, facts, distance, openNow, large, onPress, children }: PlaceRowProps): ReactNode {
  const styles = useStyles();
  const detail = large ? 'body' : 'small';
  return (
    <Touchable onPress={() => onPress()} style={[styles.row, large && styles.large]}>
      <Icon icon={icon} color={large ? 'ink' : 'inkSoft'} size={large ? 28 : 20} />
      <View style={styles.words}>
        <Text variant={large ? 'heading' : 'body'} face="semibold" numberOfLines={2}>
          {name}
        </Text>
        <Text variant={detail} color="inkSoft">
          {facts}
        </Text>
        {children}
      </View>
      <View style={styles.aside}>
        {distance !== undefined && <Text variant={large ? 'title' : 'body'}>{distance}</Text>}
        <OpenMark openNow={openNow} variant="small" />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: size.target + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  large: { minHeight: size.driveTarget + space.lg },
  words: { flex: 1 },
  aside: { maxWidth: '40%', alignItems: 'flex-end' },
}));
