import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';
import { api } from '../api/client';
import { failureOf } from '../api/failure';
import { isSignedInAs, keepSending } from '../api/keepSending';
import { createKeptStore } from '../storage/keptStore';
import { receive } from './history';

const UnsentSchema = v.object({
  id: v.string(),
  accountId: v.string(),
  clubId: v.string(),
  text: v.string(),
  hasFailed: v.boolean(),
});
export type Unsent = v.InferOutput<typeof UnsentSchema>;

export const useUnsentMessages = createKeptStore<{ messages: Unsent[] }>({
  name: 'unsentMessages',
  version: 1,
  schema: v.object({ messages: v.array(UnsentSchema) }),
  initial: { messages: [] },
});

const change = (edit: (messages: Unsent[]) => Unsent[]) =>
  useUnsentMessages.setState(({ messages }) => ({ messages: edit(messages) }));
const markAll = (hasFailed: boolean) => change((all) => all.map((message) => ({ ...message, hasFailed })));

export const discard = (id: string): void => change((all) => all.filter((message) => message.id !== id));

export const messageSender = keepSending(async (accountId) => {
  const waiting = useUnsentMessages.getState().messages.filter((message) => message.accountId === accountId);
  if (waiting.length > 0) markAll(false);
  for (const { id, clubId, text } of waiting) {
    if (!isSignedInAs(accountId)) return;
    try {
      await receive(await api.chat.send({ id, clubId, text }));
    } catch (error) {
      // What was meant for a club that they have lost must not hold up the rest.
      if (failureOf(error) !== 'NOT_FOUND') {
        markAll(true);
        throw error;
      }
    }
    discard(id);
  }
});

export function sendMessage(message: Omit<Unsent, 'id' | 'hasFailed'>): void {
  change((all) => [...all, { ...message, id: randomUUID(), hasFailed: false }]);
  void messageSender.send();
}

export const forgetUnsentMessagesOf = (accountId: string): void =>
  change((all) => all.filter((message) => message.accountId !== accountId));
