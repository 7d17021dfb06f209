import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../account/accountStore';
import { GuestInvitation } from '../account/GuestInvitation';
import { queries } from '../api/client';
import { failureOf } from '../api/failure';
import { Comments } from '../comments/Comments';
import { useSettings } from '../settings/settingsStore';
import type { StackParams } from '../shell/screens';
import { FailureNotice, Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';

export function PostScreen({ route: { params } }: NativeStackScreenProps<StackParams, 'Post'>): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t('feed.post')}>{useProfile() ? <PostBody id={params.id} /> : <GuestInvitation />}</Screen>;
}

function PostBody({ id }: { id: string }) {
  const { t } = useTranslation();
  const language = useSettings((settings) => settings.language);
  const {
    data: post,
    error,
    refetch,
  } = useQuery(queries.feed.get.queryOptions({ input: { id, language }, staleTime: 0 }));
  if (error && ['NOT_FOUND', 'BAD_REQUEST'].includes(failureOf(error))) {
    return <Notice icon={ImageOff} title={t('feed.missing.title')} text={t('feed.missing.text')} />;
  }
  // A comment can be queued even while the post cannot be fetched.
  return (
    <>
      {post ? (
        <PostCard isAlone post={post} />
      ) : error ? (
        <FailureNotice error={error} onRetry={refetch} />
      ) : (
        <PostSkeleton />
      )}
      <Comments target={{ targetType: 'post', targetId: id }} />
    </>
  );
}
