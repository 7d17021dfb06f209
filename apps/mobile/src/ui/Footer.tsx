import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useIsWide } from '../theme/theme';
import { space } from '../theme/tokens';

/** The room to leave for the home bar, unless the tab bar below already does. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  const areTabsBeside = useIsWide();
  return isInTabs && !areTabsBeside ? 0 : bottom;
}

/** The row of main actions that stays in reach below what scrolls. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.footer, { paddingBottom: Math.max(space.sm, useBottomInset()) }]}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
