import { totalmem } from 'node:os';
import { Worker } from 'node:worker_threads';
import { Refusal } from '@scenic/core/api/errors';
import { type Outcome, valueOf } from '../outcome';
import { workerEntry } from '../packageFiles';
import type { Progress } from '../progress';
import type { ImportJob, ImportMessage, ImportResult } from './import.worker';

/** In a thread of its own, which keeps this one answering, and gives all its memory back when it ends. */
export async function runImport(job: ImportJob, progress: Progress): Promise<ImportResult> {
  const { filename, execArgv } = workerEntry('maps/import');
  const resourceLimits = { maxOldGenerationSizeMb: Math.round(totalmem() / 2 ** 21) };
  const worker = new Worker(filename, { execArgv, resourceLimits, workerData: job });
  const outcome = new Promise<Outcome<ImportResult>>((resolve, reject) => {
    worker.on('message', (message: ImportMessage) =>
      'step' in message ? progress(message.step, message.share) : resolve(message),
    );
    worker.on('error', (error: NodeJS.ErrnoException) => {
      const isOutOfMemory = error.code === 'ERR_WORKER_OUT_OF_MEMORY' || /allocation failed/.test(error.message);
      reject(
        isOutOfMemory ? new Refusal('PAYLOAD_TOO_LARGE', 'The import ran out of memory. Try smaller regions.') : error,
      );
    });
  });
  return valueOf(await outcome.finally(() => worker.terminate()));
}
