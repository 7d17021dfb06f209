import { useIsFocused } from '@react-navigation/native';
import type { FeedQuery, Post } from '@scenic/core/feed/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { queries } from '../api/client';
import { byCursor } from '../api/paging';
import { useSettings } from '../settings/settingsStore';

export function usePosts(whose: Pick<FeedQuery, 'clubId' | 'authorId'>): UseInfiniteQueryResult<Post[]> {
  const language = useSettings((settings) => settings.language);
  return useInfiniteQuery(
    queries.feed.list.infiniteOptions({
      input: (cursor: string | undefined) => ({ ...whose, language, cursor }),
      ...byCursor,
      // Coming back to a feed fetches it again.
      subscribed: useIsFocused(),
      staleTime: 0,
      select: ({ pages }) => pages.flatMap(({ items }) => items),
    }),
  );
}
