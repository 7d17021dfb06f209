import type { Message } from '@scenic/core/chat/contract';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '../account/accountStore';
import { api, queries } from '../api/client';
import { ConfirmedRow } from '../clubs/ConfirmedRow';
import { ReportSheet } from '../moderation/ReportMenu';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface MessageSheetProps {
  message: Message;
  isOwner: boolean;
  onClose: () => void;
}

export function MessageSheet({
  message: { id, clubId, author, text },
  isOwner,
  onClose,
}: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const isMine = useProfile()?.id === author.id;
  const [isReporting, setReporting] = useState(false);
  if (isReporting) return <ReportSheet targetType="message" targetId={id} author={author} onClose={onClose} />;
  return (
    <Sheet title={author.displayName} onClose={onClose}>
      <Text selectable>{text}</Text>
      <View>
        <ListRow icon={Copy} title={t('chat.copy')} onPress={() => void setStringAsync(text).then(onClose)} />
        {(isMine || isOwner) && (
          <ConfirmedRow
            icon={Trash2}
            words={{ title: t('chat.delete.title'), text: t('chat.delete.text'), action: t('common.delete') }}
            send={() => api.chat.delete({ clubId, id })}
            outdates={[queries.chat.key()]}
            onDone={onClose}
          />
        )}
        {!isMine && <ListRow opens icon={Flag} title={t('clubs.report')} onPress={() => setReporting(true)} />}
      </View>
    </Sheet>
  );
}
