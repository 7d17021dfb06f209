import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const TAG = 'drive';

/** A browser may refuse, as in battery saving. The drive goes on either way. */
const hold = () => void activateKeepAwakeAsync(TAG).catch(() => undefined);

/** Keeps the screen on. A browser lets go whenever its tab is hidden, so it is asked again on each return. */
export function useScreenAwake(): void {
  useEffect(() => {
    hold();
    const waking = AppState.addEventListener('change', (state) => state === 'active' && hold());
    return () => {
      waking.remove();
      deactivateKeepAwake(TAG).catch(() => undefined);
    };
  }, []);
}
