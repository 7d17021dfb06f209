import { UploadedSchema } from '@scenic/core/media/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { useAccount, useProfile } from '../account/accountStore';
import { api, queries } from '../api/client';
import { isOnline, queryClient } from '../api/connection';
import { send } from '../api/send';
import { serverUrl } from '../api/serverUrl';
import { i18n } from '../i18n/i18n';
import { photoFiles } from '../media/photoFiles';
import { defineTable } from '../storage/table';
import { toast } from '../ui/toast';
import { type Entry, EntrySchema } from './entry';
import { Outbox } from './Outbox';

const UPLOAD_TIMEOUT_MS = 90_000;

async function upload(photoId: string): Promise<string> {
  const reply = await send(`${serverUrl}/media?id=${photoId}`, {
    method: 'PUT',
    headers: { 'Content-Type': 'image/jpeg' },
    body: await photoFiles.read(photoId),
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
  return v.parse(UploadedSchema, JSON.parse(reply)).key;
}

async function deliver(entry: Entry, photoKeys: string[]): Promise<void> {
  if (entry.type === 'post') {
    const { id, caption, clubId, routeId, line, keepStart, keepEnd, routeName } = entry;
    await api.feed.create({ id, caption, photoKeys, clubId, routeId, line, keepStart, keepEnd, routeName });
  } else {
    await api.comments.add({ id: entry.id, ...entry.target, text: entry.text });
  }
  // Before it leaves the queue, so that it is never missing from the screen.
  const outdated = [queries.feed.list.key(), queries.feed.get.key(), queries.comments.key()];
  await Promise.all(outdated.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export const outbox = new Outbox({
  table: defineTable({ name: 'outbox', version: 1, schema: EntrySchema }),
  userId: () => useAccount.getState().profile?.id,
  isOnline,
  upload,
  deliver,
  forgetPhoto: photoFiles.forget,
  onDraft: () => toast(i18n.t('outbox.becameDraft')),
});

export async function startOutbox(): Promise<void> {
  const flush = () => void outbox.flush();
  onlineManager.subscribe(flush);
  focusManager.subscribe(flush);
  useAccount.subscribe(flush);
  await outbox.load();
  flush();
}

/** What the driver who is signed in has yet to send, newest first. */
export function useUnsent(): Entry[] {
  const userId = useProfile()?.id;
  return useStore(outbox.store, ({ entries }) => entries)
    .filter(({ ownerId }) => ownerId === userId)
    .reverse();
}
