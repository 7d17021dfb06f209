import { navigationRef } from '../shell/navigationRef';
import { useAccount } from './accountStore';

/** Welcome lies on top of the screen that it interrupts, so all that was typed or planned there stays. */
let afterSignIn: (() => void) | undefined;

/** Does `action` now for a driver who is signed in, and for a guest as soon as they are. */
export function whenSignedIn(action: () => void): void {
  if (useAccount.getState().profile) return action();
  afterSignIn = action;
  useAccount.setState({ welcomeFor: null });
  navigationRef.navigate('Welcome');
}

/** Takes the action that was waiting, if any. Welcome calls this however it is left. */
export function takeWaitingAction(): (() => void) | undefined {
  const action = afterSignIn;
  afterSignIn = undefined;
  return action;
}

/**
 * Shows Welcome if it is due. It waits for the tabs: a link opens straight on its route, and no drive is interrupted.
 * Call it whenever the screen or the account changes.
 */
export function showWelcomeIfDue(): void {
  const { welcomeFor, profile } = useAccount.getState();
  if (!navigationRef.isReady() || navigationRef.getRootState()?.routes.at(-1)?.name !== 'Tabs') return;
  if (welcomeFor || profile?.onboarded === false) navigationRef.navigate('Welcome');
}
