import { forgetUnsentMessagesOf } from '../chat/unsent';
import { forgetHuntsOf } from '../compete/hunts/hunting';
import { forgetDrivesOf } from '../drives/driveQueue';
import { finishRecording, useRecording } from '../drives/record/recording';
import { outbox } from '../outbox/appOutbox';

/** Signing out keeps what an account has yet to send, for when it signs in again. Deleting it must not. */
export async function forgetUnsentOf(accountId: string): Promise<void> {
  if (useRecording.getState().recording?.accountId === accountId) await finishRecording();
  forgetUnsentMessagesOf(accountId);
  await Promise.all([outbox.removeAllOf(accountId), forgetDrivesOf(accountId), forgetHuntsOf(accountId)]);
}
