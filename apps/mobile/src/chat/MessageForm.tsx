import { MESSAGE_LENGTH, MessageTextSchema } from '@scenic/core/chat/contract';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { create } from 'zustand';
import { useProfile } from '../account/accountStore';
import { space } from '../theme/tokens';
import { Footer } from '../ui/Footer';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { sendMessage } from './unsent';

/** By driver and club, so that a look at another tab loses nothing. */
const useDrafts = create<Partial<Record<string, string>>>(() => ({}));

export function MessageForm({ clubId }: { clubId: string }): ReactNode {
  const { t } = useTranslation();
  const accountId = useProfile()?.id;
  const key = `${accountId} ${clubId}`;
  const draft = useDrafts((drafts) => drafts[key] ?? '');
  const setDraft = (text: string) => useDrafts.setState({ [key]: text });
  const parsed = v.safeParse(MessageTextSchema, draft);

  function send() {
    if (!parsed.success || !accountId) return;
    sendMessage({ accountId, clubId, text: parsed.output });
    setDraft('');
  }

  return (
    <Footer>
      <View style={styles.row}>
        <View style={styles.field}>
          <Input
            label={t('chat.message')}
            placeholder={t('chat.message')}
            enterKeyHint="send"
            submitBehavior="submit"
            // react-native-web knows only the older name.
            blurOnSubmit={false}
            maxLength={MESSAGE_LENGTH.max}
            value={draft}
            onChangeText={setDraft}
            onSubmitEditing={send}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          color="accent"
          label={t('chat.send')}
          disabled={!parsed.success}
          onPress={send}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  field: { flex: 1 },
});
