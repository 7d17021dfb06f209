import { getActionFromState, getStateFromPath } from '@react-navigation/native';
import { linking } from './linking';
import { navigationRef } from './navigationRef';

/** Opens a screen by the path of its link, such as `routes/furka-pass`, on top of the present one. */
export function openPath(path: string): void {
  if (!navigationRef.isReady()) {
    const stopWaiting = navigationRef.addListener('state', () => {
      stopWaiting();
      openPath(path);
    });
    return;
  }
  const config = { screens: linking.config!.screens };
  const state = getStateFromPath(path, config);
  const action = state && getActionFromState(state, config);
  if (action) navigationRef.dispatch(action);
}
