import { useIsFocused } from '@react-navigation/native';
import type { Message } from '@scenic/core/chat/contract';
import type { Club } from '@scenic/core/clubs/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useProfile } from '../account/accountStore';
import { api, queries } from '../api/client';
import { queryClient } from '../api/connection';
import { size, space } from '../theme/tokens';
import { Banner } from '../ui/Banner';
import { FailureNotice, Notice } from '../ui/Notice';
import { ListSkeleton } from '../ui/Skeleton';
import { historyOf } from './history';
import { MessageForm } from './MessageForm';
import { MessageRow, UnsentRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import { useSocket } from './socket';
import { useUnsentMessages } from './unsent';

function useMarkRead({ id: clubId, unreadCount }: Club, number: number | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || number === undefined || unreadCount === 0) return;
    api.chat.markRead({ clubId, number }).then(
      () => queryClient.invalidateQueries({ queryKey: queries.clubs.key() }),
      // They then count as unread until the chat is next opened.
      () => {},
    );
  }, [clubId, number, unreadCount, isFocused]);
}

export function Chat({ club }: { club: Club }): ReactNode {
  const { t } = useTranslation();
  const myId = useProfile()?.id;
  const isDown = useSocket((socket) => socket.isDown);
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetching } = useInfiniteQuery(historyOf(club.id));
  const messages = data?.pages.flatMap(({ items }) => items) ?? [];
  const unsent = useUnsentMessages((all) => all.messages).filter(
    ({ id, clubId, accountId }) =>
      accountId === myId && clubId === club.id && !messages.some((message) => message.id === id),
  );
  const [chosen, setChosen] = useState<Message>();
  useMarkRead(club, messages.at(0)?.number);

  function emptyState() {
    if (data) return <Notice icon={MessagesSquare} title={t('chat.empty.title')} text={t('chat.empty.text')} />;
    return error ? !isDown && <FailureNotice error={error} onRetry={refetch} /> : <ListSkeleton />;
  }

  return (
    <View style={styles.chat}>
      <View style={styles.status}>
        {isDown && <Banner icon={CloudOff} title={t('chat.unavailable.title')} text={t('chat.unavailable.text')} />}
        {messages.length + unsent.length === 0 && emptyState()}
      </View>
      <FlatList
        inverted
        data={messages}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View>
            {unsent.map((message) => (
              <UnsentRow key={message.id} message={message} />
            ))}
          </View>
        }
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            before={messages.at(index + 1)}
            isMine={item.author.id === myId}
            onPress={setChosen}
          />
        )}
        onEndReached={() => hasNextPage && !isFetching && void fetchNextPage()}
      />
      <MessageForm clubId={club.id} />
      {chosen && <MessageSheet message={chosen} isOwner={club.ownerId === myId} onClose={() => setChosen(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chat: { flex: 1, width: '100%', maxWidth: size.page, alignSelf: 'center' },
  status: { paddingHorizontal: space.lg },
  list: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
