import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queries } from '../api/client';
import type { Option } from '../ui/option';
import type { ComposerStart } from './openComposer';

export const EVERYONE = 'everyone';

/** The club that a post began in is always among them, so that it never turns public by itself. */
export function useAudiences({ clubId, draft }: ComposerStart): Option<string>[] {
  const { t } = useTranslation();
  const clubs = useQuery(queries.clubs.list.queryOptions()).data?.items ?? [];
  const options = [
    { value: EVERYONE, label: t('feed.compose.everyone') },
    ...clubs.map(({ id, name }) => ({ value: id, label: name })),
  ];
  if (!clubId || clubs.some(({ id }) => id === clubId)) return options;
  return [...options, { value: clubId, label: draft?.labels.club ?? t('feed.compose.thisClub') }];
}
