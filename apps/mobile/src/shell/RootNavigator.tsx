import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { CreditsScreen } from '../settings/CreditsScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { useTheme } from '../theme/theme';
import { ErrorBoundary } from '../ui/ErrorBoundary';
import { linking } from './linking';
import type { StackParams } from './screens';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const PRODUCT = 'Scenic Driving Route';

function useNavigationTheme(): NavigationTheme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({ ...DefaultTheme, dark: scheme === 'dark', colors: { ...DefaultTheme.colors, background: colors.paper } }),
    [scheme, colors],
  );
}

export function RootNavigator(): ReactNode {
  return (
    <NavigationContainer
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{ formatter: (options) => (options?.title ? `${options.title} · ${PRODUCT}` : PRODUCT) }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
