import { setBackgroundColorAsync } from 'expo-system-ui';
import type { Theme } from './theme';

/** Colours what lies behind the app, which shows while the screen turns or a page is swiped away. */
export function tintSystem({ colors }: Theme): void {
  void setBackgroundColorAsync(colors.paper);
}
