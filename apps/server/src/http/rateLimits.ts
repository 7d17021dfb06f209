import { Refusal } from '@scenic/core/api/errors';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import type { Settings } from '../settings';

export interface RateLimit {
  points: number;
  perS: number;
}

/** Twenty people on one Wi-Fi share an address, and must trip none of these. */
export const GUEST_LIMITS = {
  api: { points: 6000, perS: 60 },
  files: { points: 30_000, perS: 60 },
} satisfies Record<string, RateLimit>;

export interface RateLimits {
  /** Refuses with TOO_MANY_REQUESTS once `key` has spent the limit's points. Each limit object counts apart. */
  spend(limit: RateLimit, key: string, points?: number): Promise<void>;
}

export function tooManyRequests(waitMs: number): Refusal {
  const retryAfterS = Math.ceil(waitMs / 1000);
  return new Refusal('TOO_MANY_REQUESTS', `Too many requests. Try again in ${retryAfterS} s.`, { retryAfterS });
}

/** Counts in this process's memory, to protect its capacity. Limits on guessing belong in the database. */
export function createRateLimits(settings: Settings): RateLimits {
  const limiters = new Map<RateLimit, RateLimiterMemory>();
  return {
    async spend(limit, key, points = 1) {
      if (settings.SCENIC_RATE_LIMITS === 'off') return;
      const limiter = limiters.get(limit) ?? new RateLimiterMemory({ points: limit.points, duration: limit.perS });
      limiters.set(limit, limiter);
      try {
        await limiter.consume(key, points);
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        throw tooManyRequests(outcome.msBeforeNext);
      }
    },
  };
}

/** Who a guest is, for limits: an IPv4 address, or the /64 network that one IPv6 customer has. */
export function guestKey(ip = ''): string {
  if (!ip.includes(':') || ip.includes('.')) return ip.replace(/^::ffff:/i, '');
  const [head, tail = []] = ip.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array<string>(Math.max(0, 8 - head.length - tail.length)).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}
