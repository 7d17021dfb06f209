import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';
import { usePosts } from './usePosts';

/** Those of a driver's posts that the viewer may see, for a screen that scrolls. */
export function PostsBy({ authorId }: { authorId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: posts, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = usePosts({ authorId });
  if (!posts) return error ? <FailureNotice error={error} onRetry={refetch} /> : <PostSkeleton />;
  return (
    <View>
      {posts.length === 0 && (
        <Text variant="small" face="italic" color="inkSoft">
          {t('feed.empty.title')}
        </Text>
      )}
      {posts.map((post) => (
        <PostCard key={post.id} post={post} />
      ))}
      {hasNextPage && <Button label={t('common.showMore')} busy={isFetchingNextPage} onPress={fetchNextPage} />}
    </View>
  );
}
