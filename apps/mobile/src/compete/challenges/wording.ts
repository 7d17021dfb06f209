import type { Challenge } from '@scenic/core/compete/challenges';
import type { TFunction } from 'i18next';
import type { Format } from '../../i18n/format';

const DAY_MS = 86_400_000;

/** A challenge's target or progress, in its own unit. */
export const amountOf = (type: Challenge['type'], value: number, format: Format): string =>
  type === 'distance' ? format.distance(value * 1000) : format.number(value);

export function goalOf({ type, target }: Pick<Challenge, 'type' | 'target'>, t: TFunction, format: Format): string {
  if (type === 'distance') return t('compete.goal.distance', { distance: amountOf(type, target, format) });
  return t(`compete.goal.${type}`, { count: target });
}

export const challengeTitle = (
  challenge: Pick<Challenge, 'title' | 'type' | 'target'>,
  t: TFunction,
  format: Format,
): string => challenge.title ?? goalOf(challenge, t, format);

/** A date, never a countdown: nothing here should hurry a driver. */
export function endOf({ endsAt }: { endsAt: string }, t: TFunction, format: Format): string {
  const endMs = Date.parse(endsAt);
  if (endMs <= Date.now()) return t('compete.ended');
  // The last day that is mostly inside the window.
  return t('compete.until', { date: format.dayAndMonth(endMs - DAY_MS / 2) });
}
