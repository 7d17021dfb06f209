import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { Text } from './Text';

/** A road number or a country code, as on a map. */
export function Shield({ text, large }: { text: string; large?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.shield}>
      <Text variant={large ? 'heading' : 'legend'} face="bold" numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  shield: {
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: colors.ink,
    borderRadius: radius.plate,
    backgroundColor: colors.sheet,
  },
}));
