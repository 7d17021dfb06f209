import { DONE } from '@scenic/core/api/done';
import { api } from '../http/context';
import type { RateLimit } from '../http/rateLimits';

const REPORTS: RateLimit = { points: 60, perS: 60 };
const TIMEOUT_MS = 5000;

/** Reports go by way of this server, so that the reporter never learns a driver's address. */
export const crashesHandler = api.crashes.handler(async ({ input, context: { settings, limits, guest, log } }) => {
  if (!settings.SCENIC_CRASH_URL) return DONE;
  await limits.spend(REPORTS, guest);
  try {
    const reply = await fetch(settings.SCENIC_CRASH_URL, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(input),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await reply.body?.cancel();
    if (!reply.ok) log.warn({ status: reply.status }, 'The crash reporter refused a report');
  } catch (err) {
    log.warn({ err }, 'The crash reporter does not answer');
  }
  return DONE;
});
