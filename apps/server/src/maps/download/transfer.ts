import { createWriteStream } from 'node:fs';
import { readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@scenic/core/api/errors';

const SILENCE_LIMIT_MS = 30_000;
const TRIES_WITHOUT_HEADWAY = 3;
const RETRY_AFTER_MS = 500;

export type OnBytes = (doneBytes: number, totalBytes: number | undefined) => void;

function failed(url: string, error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { cause, message } = error as Error & { cause?: NodeJS.ErrnoException };
  return new Refusal('DOWNLOAD_FAILED', `${url} could not be fetched: ${cause?.message || cause?.code || message}`);
}

function checkStatus(url: string, { ok, status }: Response): void {
  if (!ok) throw new Refusal(status === 404 ? 'NOT_FOUND' : 'DOWNLOAD_FAILED', `${url} answered with status ${status}`);
}

export async function fetchText(url: string): Promise<string> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(4 * SILENCE_LIMIT_MS) });
    checkStatus(url, response);
    return await response.text();
  } catch (error) {
    throw failed(url, error);
  }
}

/** Undefined where the server does not say. */
export async function fetchSize(url: string): Promise<number | undefined> {
  try {
    const headers = { 'accept-encoding': 'identity' };
    const response = await fetch(url, { method: 'HEAD', headers, signal: AbortSignal.timeout(SILENCE_LIMIT_MS) });
    checkStatus(url, response);
    return Number(response.headers.get('content-length')) || undefined;
  } catch (error) {
    throw failed(url, error);
  }
}

const sizeOf = async (file: string) => (await stat(file).catch(() => undefined))?.size ?? 0;

/** Carries on where the part ends, unless the server says that the file has changed since, or cannot. */
async function fetchRest(url: string, part: string, onBytes: OnBytes): Promise<void> {
  const fromByte = await sizeOf(part);
  const version = await readFile(`${part}.version`, 'utf8').catch(() => '');
  const headers = new Headers({ 'accept-encoding': 'identity' });
  if (fromByte > 0) headers.set('range', `bytes=${fromByte}-`);
  if (fromByte > 0 && version) headers.set('if-range', version);

  const silence = new AbortController();
  const timer = setTimeout(() => silence.abort(new Error('the server fell silent')), SILENCE_LIMIT_MS);
  try {
    const response = await fetch(url, { headers, signal: silence.signal });
    if (response.status === 416) await rm(part, { force: true });
    checkStatus(url, response);
    await writeFile(`${part}.version`, response.headers.get('etag') ?? response.headers.get('last-modified') ?? '');

    const isResumed = response.status === 206;
    let doneBytes = isResumed ? fromByte : 0;
    const restBytes = Number(response.headers.get('content-length'));
    const totalBytes = restBytes > 0 ? doneBytes + restBytes : undefined;
    let interruption: unknown;
    async function* arriving() {
      try {
        for await (const chunk of response.body!) {
          timer.refresh();
          onBytes((doneBytes += chunk.length), totalBytes);
          yield chunk;
        }
      } catch (error) {
        // Thrown once what did arrive has been written.
        interruption = error;
      }
    }
    await pipeline(arriving, createWriteStream(part, { flags: isResumed ? 'a' : 'w' }));
    if (interruption) throw interruption;
  } finally {
    clearTimeout(timer);
  }
}

/** Downloads to `file`, which exists only once it is whole. A cut is resumed: at once, or by a later call. */
export async function downloadFile(url: string, file: string, onBytes: OnBytes): Promise<void> {
  const part = `${file}.part`;
  let furthestBytes = 0;
  for (let triesLeft = TRIES_WITHOUT_HEADWAY; ;) {
    try {
      await fetchRest(url, part, onBytes);
      break;
    } catch (error) {
      const refusal = failed(url, error);
      const bytes = await sizeOf(part);
      if (refusal.code === 'NOT_FOUND' || (bytes <= furthestBytes && --triesLeft === 0)) throw refusal;
      furthestBytes = Math.max(furthestBytes, bytes);
      await sleep(RETRY_AFTER_MS);
    }
  }
  await rename(part, file);
  await rm(`${part}.version`);
}
