import { ERROR_STATUS } from '@scenic/core/api/errors';
import { createStore } from 'zustand/vanilla';
import { failureOf, NoReply } from '../api/failure';
import type { Table } from '../storage/table';
import { type Entry, type NewEntry, photoIdsOf } from './entry';

const UPLOAD_RETRY_MS = [1000, 2000, 4000];
const NEXT_ROUND_MS = 60_000;
/** Well within the day for which the server keeps a photo that is in no post. */
const UPLOAD_GOOD_FOR_MS = 3_600_000;

export interface OutboxPorts {
  table: Table<Entry>;
  /** Who is signed in. */
  userId(): string | undefined;
  isOnline(): boolean;
  /** Gives the photo's key. */
  upload(photoId: string): Promise<string>;
  deliver(entry: Entry, photoKeys: string[]): Promise<void>;
  forgetPhoto(photoId: string): Promise<void>;
  onDraft(): void;
}

export interface OutboxState {
  /** Of every account on this device, oldest first. */
  entries: Entry[];
  sendingId: string | null;
}

/** Trying again would change nothing. An ended session and a busy server both pass. */
function isFinal(error: unknown): boolean {
  const failure = failureOf(error);
  if (failure === 'offline' || failure === 'timeout') return false;
  return ERROR_STATUS[failure] < 500 && failure !== 'UNAUTHORIZED' && failure !== 'TOO_MANY_REQUESTS';
}

/** Posts and comments are written to the device first, and go out from there in order. */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({ entries: [], sendingId: null }));
  private readonly uploaded = new Map<string, { key: string; atMs: number }>();
  private rounds = Promise.resolve();
  private nextRound: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly ports: OutboxPorts) {}

  async load(): Promise<void> {
    const entries = await this.ports.table.list();
    this.store.setState({ entries: entries.sort((a, b) => a.queuedAtMs - b.queuedAtMs) });
  }

  /** Done once it is safe on the device. It takes the place of a draft with the same id. */
  async add(entry: NewEntry): Promise<void> {
    const ownerId = this.ports.userId();
    if (!ownerId) throw new Error('Nobody is signed in');
    const dropped = photoIdsOf(this.find(entry.id)).filter((id) => !photoIdsOf(entry).includes(id));
    const queuedAtMs = Math.max(Date.now(), (this.store.getState().entries.at(-1)?.queuedAtMs ?? 0) + 1);
    await this.put({ ...entry, ownerId, queuedAtMs, isDraft: false });
    await Promise.all(dropped.map((id) => this.ports.forgetPhoto(id)));
    void this.flush();
  }

  async remove(entry: Entry): Promise<void> {
    await this.ports.table.remove(entry.id);
    await this.load();
    await Promise.all(photoIdsOf(entry).map((id) => this.ports.forgetPhoto(id)));
  }

  async removeAllOf(ownerId: string): Promise<void> {
    for (const entry of this.store.getState().entries) if (entry.ownerId === ownerId) await this.remove(entry);
  }

  /** Sends what is queued, after any round that is under way. */
  flush(): Promise<void> {
    // If the device's storage fails, the entry is still there for the next round.
    this.rounds = this.rounds.then(() => this.round()).catch(() => this.planNextRound());
    return this.rounds;
  }

  private find(id: string): Entry | undefined {
    return this.store.getState().entries.find((entry) => entry.id === id);
  }

  private async put(entry: Entry): Promise<void> {
    await this.ports.table.put(entry.id, entry);
    await this.load();
  }

  private planNextRound(): void {
    clearTimeout(this.nextRound);
    this.nextRound = setTimeout(() => void this.flush(), NEXT_ROUND_MS);
  }

  private canSend({ ownerId, isDraft }: Entry): boolean {
    return !isDraft && ownerId === this.ports.userId() && this.ports.isOnline();
  }

  private async round(): Promise<void> {
    for (const { id } of this.store.getState().entries) {
      const entry = this.find(id);
      if (!entry || !this.canSend(entry)) continue;
      this.store.setState({ sendingId: id });
      try {
        await this.send(entry);
        await this.remove(entry);
      } catch (error) {
        await this.holdBack(entry, error);
        // Only a fault of its own lets later ones overtake it.
        if (error instanceof NoReply) return;
      } finally {
        this.store.setState({ sendingId: null });
      }
    }
  }

  private async holdBack(entry: Entry, error: unknown): Promise<void> {
    if (!isFinal(error)) return this.planNextRound();
    await this.put({ ...entry, isDraft: true });
    this.ports.onDraft();
  }

  private async send(entry: Entry): Promise<void> {
    const photoKeys: string[] = [];
    for (const photoId of photoIdsOf(entry)) photoKeys.push(await this.upload(entry, photoId));
    await this.asOwnerOf(entry, () => this.ports.deliver(entry, photoKeys));
  }

  /** Asked before each request, since another account may have signed in since the last. */
  private asOwnerOf<Result>(entry: Entry, request: () => Promise<Result>): Promise<Result> {
    return this.canSend(entry) ? request() : Promise.reject(new NoReply('offline'));
  }

  private async upload(entry: Entry, photoId: string, retries = 0): Promise<string> {
    const earlier = this.uploaded.get(photoId);
    if (earlier && Date.now() - earlier.atMs < UPLOAD_GOOD_FOR_MS) return earlier.key;
    try {
      const key = await this.asOwnerOf(entry, () => this.ports.upload(photoId));
      this.uploaded.set(photoId, { key, atMs: Date.now() });
      return key;
    } catch (error) {
      if (isFinal(error) || !this.canSend(entry) || retries === UPLOAD_RETRY_MS.length) throw error;
      await new Promise((resolve) => setTimeout(resolve, UPLOAD_RETRY_MS[retries]));
      return this.upload(entry, photoId, retries + 1);
    }
  }
}
