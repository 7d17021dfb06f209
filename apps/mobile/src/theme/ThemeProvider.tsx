import { isNight } from '@scenic/core/night';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { useSettings } from '../settings/settingsStore';
import { tintSystem } from './tintSystem';
import { useSunPosition } from './sunPosition';
import { ThemeContext, THEMES } from './theme';
import type { Scheme } from './tokens';

const SUN_CHECK_MS = 20_000;

function onTimePassing(check: () => void) {
  const timer = setInterval(check, SUN_CHECK_MS);
  const waking = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** Auto follows the sun where the driver last was, and the system until that is known. */
function useScheme(): Scheme {
  const mode = useSettings((settings) => settings.themeMode);
  const position = useSunPosition((sun) => sun.position);
  const isSystemDark = useColorScheme() === 'dark';
  const isDark = useSyncExternalStore(onTimePassing, () => (position ? isNight(position, Date.now()) : isSystemDark));
  if (mode !== 'auto') return mode;
  return isDark ? 'dark' : 'light';
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = THEMES[useScheme()];
  useEffect(() => tintSystem(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
