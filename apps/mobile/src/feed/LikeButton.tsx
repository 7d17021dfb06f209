import type { Page } from '@scenic/core/api/paging';
import type { Post } from '@scenic/core/feed/contract';
import { type InfiniteData, useMutation, useQueryClient } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queries } from '../api/client';
import { toastFailure } from '../api/toastFailure';
import { CountButton } from './CountButton';

/** Shows a tap at once. Taps reach the server in their order, and a failed one is taken back. */
export function LikeButton({ post: { id, ...stored } }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const like = useMutation({
    scope: { id: `like-${id}` },
    mutationFn: (isLiked: boolean) => (isLiked ? api.feed.like({ id }) : api.feed.unlike({ id })),
    onError: toastFailure,
    onSuccess(likes) {
      const update = (post: Post) => (post.id === id ? { ...post, ...likes } : post);
      queryClient.setQueriesData<Post>({ queryKey: queries.feed.get.key() }, (post) => post && update(post));
      queryClient.setQueriesData<InfiniteData<Page<Post>>>(
        { queryKey: queries.feed.list.key() },
        (list) => list && { ...list, pages: list.pages.map((page) => ({ ...page, items: page.items.map(update) })) },
      );
    },
  });
  const isLiked = like.isPending ? like.variables : stored.isLiked;
  return (
    <CountButton
      icon={Heart}
      label={t('feed.like')}
      count={stored.likeCount + Number(isLiked) - Number(stored.isLiked)}
      isOn={isLiked}
      onPress={() => like.mutate(!isLiked)}
    />
  );
}
