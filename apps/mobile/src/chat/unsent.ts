import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';
import { api } from '../api/client';
import { failureOf } from '../api/failure';
import { createKeptStore } from '../storage/keptStore';
import { receive } from './history';

const UnsentSchema = v.object({ id: v.string(), clubId: v.string(), text: v.string(), hasFailed: v.boolean() });
export type Unsent = v.InferOutput<typeof UnsentSchema>;

export const useUnsent = createKeptStore<{ messages: Unsent[] }>({
  name: 'unsentMessages',
  version: 1,
  schema: v.object({ messages: v.array(UnsentSchema) }),
  initial: { messages: [] },
});

const change = (edit: (messages: Unsent[]) => Unsent[]) =>
  useUnsent.setState(({ messages }) => ({ messages: edit(messages) }));
const markAll = (hasFailed: boolean) => change((all) => all.map((message) => ({ ...message, hasFailed })));

export const discard = (id: string): void => change((all) => all.filter((message) => message.id !== id));

async function sendInOrder(): Promise<void> {
  if (useUnsent.getState().messages.length === 0) return;
  markAll(false);
  for (const { id, clubId, text } of useUnsent.getState().messages) {
    try {
      await receive(await api.chat.send({ id, clubId, text }));
    } catch (error) {
      // What was meant for a club that they have lost must not hold up the rest.
      if (failureOf(error) !== 'NOT_FOUND') return markAll(true);
    }
    discard(id);
  }
}

let sending = Promise.resolve();

export function sendUnsent(): void {
  sending = sending.then(sendInOrder);
}

export function sendMessage(clubId: string, text: string): void {
  change((all) => [...all, { id: randomUUID(), clubId, text, hasFailed: false }]);
  sendUnsent();
}
