import { useNavigation } from '@react-navigation/native';
import type { Post } from '@scenic/core/feed/contract';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../account/accountStore';
import { api, queries } from '../api/client';
import { useChange } from '../api/useChange';
import { useFormat } from '../i18n/i18n';
import { ReportMenu } from '../moderation/ReportMenu';
import { makeStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { DeleteButton } from '../ui/DeleteButton';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function PostHeading({ post, onDeleted }: { post: Post; onDeleted?: () => void }): ReactNode {
  const { id, author, clubName, createdAt } = post;
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useNavigation();
  const isMine = useProfile()?.id === author.id;
  const [today] = useState(() => new Date().toDateString());
  const remove = useChange({
    send: () => api.feed.delete({ id }),
    outdates: [queries.feed.list.key()],
    onDone: onDeleted,
  });
  const postedAt = new Date(createdAt);
  return (
    <View style={styles.row}>
      <Touchable
        role="link"
        feedback="dim"
        style={styles.author}
        onPress={() => navigation.navigate('Driver', { userId: author.id })}
      >
        <View aria-hidden style={styles.initial}>
          <Text variant="heading">{[...author.displayName][0].toUpperCase()}</Text>
        </View>
        <View style={styles.words}>
          <Text face="semibold" numberOfLines={1}>
            {author.displayName}
          </Text>
          <View style={styles.about}>
            <Text variant="small" color="inkSoft">
              {postedAt.toDateString() === today
                ? t('feed.today', { time: format.time(postedAt) })
                : format.date(postedAt)}
            </Text>
            {clubName !== null && (
              <>
                <Icon icon={Lock} color="inkSoft" size={13} />
                <Text variant="small" face="italic" color="inkSoft" numberOfLines={1} style={styles.words}>
                  {clubName}
                </Text>
              </>
            )}
          </View>
        </View>
      </Touchable>
      <ReportMenu targetType="post" targetId={id} author={author} />
      {isMine && <DeleteButton title={t('feed.delete.title')} text={t('feed.delete.text')} change={remove} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  author: { flex: 1, minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  initial: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.plate,
    backgroundColor: colors.sheet,
  },
  words: { flex: 1 },
  about: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
