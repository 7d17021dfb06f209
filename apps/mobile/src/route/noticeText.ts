import type { Notice } from '@scenic/core/routing/directions';
import type { TFunction } from 'i18next';
import type { Format } from '../i18n/format';

type Closure = Extract<Notice, { reason: unknown }>;

/** Says what is usual. The map cannot know whether a road is open today. */
function closureReason({ reason, until }: Closure, t: TFunction, format: Format): string {
  if (reason === 'vehicle' || !until) return t(`route.closure.${reason}`);
  // `until` has no offset, so it reads and prints as the same wall-clock time in any zone.
  const opens = new Date(until);
  return reason === 'hours'
    ? t('route.closure.untilTime', { time: format.time(opens) })
    : t('route.closure.untilDate', { date: format.dayAndMonth(opens) });
}

export function noticeText(notice: Notice, t: TFunction, format: Format): string {
  switch (notice.type) {
    case 'unavoidable':
      return t(`route.unavoidable.${notice.what}`);
    case 'fuelGap':
      return t('route.notice.fuelGap', {
        distance: format.distance(notice.toM - notice.fromM),
        from: format.distance(notice.fromM),
      });
    case 'closureAvoided':
    case 'closureOnRoute':
      return t(`route.notice.${notice.type}`, {
        road: notice.road ?? t('route.closure.unnamed'),
        reason: closureReason(notice, t, format),
      });
    default:
      return t(`route.notice.${notice.type}`, { distance: format.distance(notice.lengthM) });
  }
}
