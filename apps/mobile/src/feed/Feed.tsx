import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useUnsent } from '../outbox/appOutbox';
import { UnsentCard } from '../outbox/UnsentCard';
import { space } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { useBottomInset } from '../ui/Footer';
import { FailureNotice, Notice } from '../ui/Notice';
import { openComposer } from './openComposer';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';
import { usePosts } from './usePosts';

/** The public posts, or a club's. It scrolls by itself, with `header` on top. */
export function Feed({ clubId, header }: { clubId?: string; header?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const bottom = useBottomInset();
  const { data: posts, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = usePosts({ clubId });
  const [isPulled, setPulled] = useState(false);
  // The public feed shows all that waits, since the club or the post that it was meant for may be gone.
  const unsent = useUnsent().filter(
    (entry) =>
      (!clubId || (entry.type === 'post' && entry.clubId === clubId)) && !posts?.some(({ id }) => id === entry.id),
  );
  const loadMore = () => void (hasNextPage && fetchNextPage({ cancelRefetch: false }));

  const empty = posts ? (
    unsent.length === 0 && (
      <Notice icon={Images} title={t('feed.empty.title')} text={t(clubId ? 'feed.empty.club' : 'feed.empty.public')} />
    )
  ) : error ? (
    <FailureNotice error={error} onRetry={refetch} />
  ) : (
    <PostSkeleton />
  );
  return (
    <FlatList
      data={posts}
      renderItem={({ item }) => <PostCard post={item} />}
      initialNumToRender={4}
      windowSize={7}
      refreshing={isPulled}
      onRefresh={() => {
        setPulled(true);
        void refetch().finally(() => setPulled(false));
      }}
      onEndReached={loadMore}
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: space.lg + bottom }}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <Button
            kind="primary"
            icon={Camera}
            label={t('feed.compose.title')}
            onPress={() => openComposer({ clubId })}
          />
          {unsent.map((entry) => (
            <UnsentCard key={entry.id} entry={entry} />
          ))}
          {posts && error && <Banner icon={CloudOff} text={t('feed.outOfDate')} />}
        </View>
      }
      ListEmptyComponent={<>{empty}</>}
      ListFooterComponent={
        hasNextPage ? <Button label={t('common.showMore')} busy={isFetchingNextPage} onPress={loadMore} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.md, paddingTop: space.md, paddingBottom: space.lg } });
