import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useIsWide, useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A bar along the bottom, or a rail on a wide screen. The open tab is marked like a ribbon in a book. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isWide = useIsWide();
  return (
    <View
      role="tablist"
      style={
        isWide
          ? [styles.rail, { paddingTop: insets.top + space.md, paddingLeft: insets.left }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {state.routes.map(({ key, name }, index) => {
        const { title, tabBarIcon } = descriptors[key].options;
        const focused = index === state.index;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={focused}
            aria-label={title}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isWide ? styles.railTab : styles.barTab]}
          >
            {focused && <View style={[styles.ribbon, isWide ? styles.railRibbon : styles.barRibbon]} />}
            {tabBarIcon?.({ focused, color: colors.ink, size: space.xl })}
            <Text
              variant="small"
              face={focused ? 'bold' : 'regular'}
              color={focused ? 'ink' : 'inkSoft'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.paper },
  rail: { borderRightWidth: 1, borderColor: colors.rule, backgroundColor: colors.paper },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  barTab: { flex: 1, minHeight: 56, paddingTop: space.xs },
  railTab: { width: 92, minHeight: 72 },
  ribbon: { position: 'absolute', backgroundColor: colors.accent },
  barRibbon: { top: -1, width: 36, height: 3 },
  railRibbon: { right: -1, width: 3, height: 44 },
  label: { fontSize: 12, lineHeight: 16, letterSpacing: -0.15 },
}));
