import type { Page } from '@scenic/core/api/paging';
import type { Message } from '@scenic/core/chat/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { queries } from '../api/client';
import { queryClient } from '../api/connection';
import { byCursor } from '../api/paging';

export const historyOf = (clubId: string) =>
  queries.chat.history.infiniteOptions({ input: (cursor: string | undefined) => ({ clubId, cursor }), ...byCursor });

/** Only the very next message is added as it is. After a gap, or out of order, the server's history is fetched. */
export async function receive(message: Message): Promise<void> {
  const { queryKey } = historyOf(message.clubId);
  const history = queryClient.getQueryData<InfiniteData<Page<Message>>>(queryKey);
  if (!history) return queryClient.resetQueries({ queryKey });
  const [latest, ...older] = history.pages;
  if (latest.items.some(({ id }) => id === message.id)) return;
  const { fetchStatus, isInvalidated } = queryClient.getQueryState(queryKey)!;
  const isNext = message.number === (latest.items.at(0)?.number ?? 0) + 1;
  // A fetch that is under way would overwrite it.
  if (!isNext || isInvalidated || fetchStatus !== 'idle') return queryClient.invalidateQueries({ queryKey });
  const pages = [{ ...latest, items: [message, ...latest.items] }, ...older];
  queryClient.setQueryData<InfiniteData<Page<Message>>>(queryKey, { ...history, pages });
}
