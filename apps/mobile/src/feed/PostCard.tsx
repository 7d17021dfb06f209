import { useNavigation } from '@react-navigation/native';
import type { Post } from '@scenic/core/feed/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RouteCard } from '../discover/RouteCard';
import { PhotoMosaic } from '../media/PhotoMosaic';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Text } from '../ui/Text';
import { CountButton } from './CountButton';
import { LikeButton } from './LikeButton';
import { PostHeading } from './PostHeading';
import { RoutePlate } from './RoutePlate';

/** `isAlone` is for the post's own screen, where its comments follow. It has no side margins of its own. */
export const PostCard = memo(function PostCard({ post, isAlone }: { post: Post; isAlone?: boolean }) {
  const { id, caption, photoKeys, photoAspect, route } = post;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasPhotos = photoAspect !== null;
  return (
    <View role="article" style={[styles.card, !isAlone && styles.inList]}>
      <PostHeading post={post} onDeleted={isAlone ? navigation.goBack : undefined} />
      {caption !== '' && <Text selectable>{caption}</Text>}
      {hasPhotos && <PhotoMosaic photoKeys={photoKeys} aspect={photoAspect} />}
      {route && !hasPhotos && <RoutePlate route={route} />}
      {route && hasPhotos && (
        <View style={styles.route}>
          <RouteCard route={route} />
        </View>
      )}
      {!route && !hasPhotos && (
        <Text variant="small" face="italic" color="inkSoft">
          {t('feed.routeGone')}
        </Text>
      )}
      <View style={styles.actions}>
        <LikeButton post={post} />
        {!isAlone && (
          <CountButton
            icon={MessageCircle}
            label={t('comments.title')}
            count={post.commentCount}
            onPress={() => navigation.navigate('Post', { id })}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  card: { gap: space.md },
  inList: { paddingTop: space.lg, paddingBottom: space.sm, borderTopWidth: 1, borderColor: colors.rule },
  route: { marginHorizontal: -space.lg, marginVertical: -space.sm },
  actions: { flexDirection: 'row', gap: space.md, marginLeft: -space.sm, marginTop: -space.xs },
}));
