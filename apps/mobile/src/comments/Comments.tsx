import type { Comment, CommentTarget } from '@scenic/core/comments/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../account/accountStore';
import { api, queries } from '../api/client';
import { byCursor } from '../api/paging';
import { useChange } from '../api/useChange';
import { useFormat } from '../i18n/i18n';
import { ReportMenu } from '../moderation/ReportMenu';
import { useUnsent } from '../outbox/appOutbox';
import { UnsentCard } from '../outbox/UnsentCard';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Button } from '../ui/Button';
import { DeleteButton } from '../ui/DeleteButton';
import { FailureNotice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { CommentForm } from './CommentForm';

export function Comments({ target }: { target: CommentTarget }): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = useInfiniteQuery(
    queries.comments.list.infiniteOptions({
      input: (cursor: string | undefined) => ({ ...target, cursor }),
      ...byCursor,
    }),
  );
  const comments = data?.pages.flatMap(({ items }) => items);
  const unsent = useUnsent().filter(
    (entry) =>
      entry.type === 'comment' &&
      entry.target.targetId === target.targetId &&
      !comments?.some(({ id }) => id === entry.id),
  );
  return (
    <Section title={t('comments.title')} gap={space.md}>
      <CommentForm target={target} />
      {unsent.map((entry) => (
        <UnsentCard key={entry.id} entry={entry} />
      ))}
      {!comments && error && <FailureNotice error={error} onRetry={refetch} />}
      {comments?.length === 0 && unsent.length === 0 && (
        <Text variant="small" face="italic" color="inkSoft">
          {t('comments.none')}
        </Text>
      )}
      {comments?.map((comment) => (
        <CommentRow key={comment.id} comment={comment} />
      ))}
      {hasNextPage && <Button label={t('common.showMore')} busy={isFetchingNextPage} onPress={fetchNextPage} />}
    </Section>
  );
}

function CommentRow({ comment: { id, author, text, createdAt } }: { comment: Comment }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const isMine = useProfile()?.id === author.id;
  const remove = useChange({
    send: () => api.comments.delete({ id }),
    outdates: [queries.comments.key(), queries.feed.list.key()],
  });
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="small" color="inkSoft">
          <Text variant="small" face="semibold">
            {author.displayName}
          </Text>
          {` · ${format.date(new Date(createdAt))}`}
        </Text>
        <Text selectable>{text}</Text>
      </View>
      <ReportMenu targetType="comment" targetId={id} author={author} />
      {isMine && <DeleteButton title={t('comments.delete.title')} text={t('comments.delete.text')} change={remove} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  words: { flex: 1, gap: 2 },
}));
