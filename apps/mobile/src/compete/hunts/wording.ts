import type { Clue, Hunt } from '@scenic/core/compete/hunts';
import type { TFunction } from 'i18next';
import type { Format } from '../../i18n/format';

export const huntTitle = ({ title, start }: Hunt, t: TFunction): string =>
  title ?? (start.name ? t('compete.hunt.around', { town: start.name }) : t('compete.hunt.title'));

/** `index` is that of its checkpoint: the first clue counts from the start. */
export function clueText(clue: Clue, index: number, t: TFunction, format: Format): string {
  if (clue.type === 'text') return clue.text;
  const { kind, direction, distanceM, town, road, letters } = clue;
  const whereabouts = [road, town].filter(Boolean).join(', ');
  const way = { distance: format.distance(distanceM), direction: t(`compete.compass.${direction}`) };
  return [
    t(`compete.clue.${kind}`),
    t(index === 0 ? 'compete.clue.fromStart' : 'compete.clue.fromLast', way),
    whereabouts && t('compete.clue.near', { whereabouts }),
    letters && t('compete.clue.letters', { letters }),
  ]
    .filter(Boolean)
    .join(' ');
}
