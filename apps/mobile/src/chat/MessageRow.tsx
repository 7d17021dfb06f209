import type { Message } from '@scenic/core/chat/contract';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../i18n/i18n';
import { makeStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { discard, messageSender, type Unsent } from './unsent';

interface MessageRowProps {
  message: Message;
  /** The one above it. */
  before: Message | undefined;
  isMine: boolean;
  onPress: (message: Message) => void;
}

export const MessageRow = memo(function MessageRow({ message, before, isMine, onPress }: MessageRowProps) {
  const format = useFormat();
  const styles = useStyles();
  const sentAt = new Date(message.createdAt);
  const day = format.date(sentAt);
  const startsDay = !before || format.date(new Date(before.createdAt)) !== day;
  const startsRun = startsDay || before.author.id !== message.author.id;
  return (
    <View style={startsRun && styles.run}>
      {startsDay && (
        <Text variant="legend" color="inkSoft" centered style={styles.day}>
          {day}
        </Text>
      )}
      <Touchable role="button" onPress={() => onPress(message)} style={[styles.slip, isMine && styles.mine]}>
        {startsRun && !isMine && (
          <Text variant="small" face="semibold" color="water">
            {message.author.displayName}
          </Text>
        )}
        <View style={styles.words}>
          <Text style={styles.text}>{message.text}</Text>
          <Text variant="small" color="inkSoft">
            {format.time(sentAt)}
          </Text>
        </View>
      </Touchable>
    </View>
  );
});

export function UnsentRow({ message: { id, text, hasFailed } }: { message: Unsent }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.unsent}>
      {hasFailed && <IconButton icon={Trash2} color="inkSoft" label={t('common.delete')} onPress={() => discard(id)} />}
      {hasFailed && <IconButton icon={RefreshCw} label={t('common.retry')} onPress={messageSender.send} />}
      <View style={[styles.slip, styles.mine, styles.text]}>
        <Text>{text}</Text>
        <Text variant="small" face="italic" color={hasFailed ? 'caution' : 'inkSoft'}>
          {t(hasFailed ? 'chat.notSent' : 'chat.sending')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  run: { marginTop: space.sm },
  day: { paddingVertical: space.sm },
  slip: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '85%',
    minHeight: size.target,
    marginTop: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.plate,
    backgroundColor: colors.sheet,
  },
  mine: { alignSelf: 'flex-end', backgroundColor: colors.wash },
  words: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', gap: space.md },
  text: { flexShrink: 1 },
  unsent: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
}));
