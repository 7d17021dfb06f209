import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useIsOnline } from '../api/connection';
import { editDraft } from '../feed/openComposer';
import { photoFiles } from '../media/photoFiles';
import { makeStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { outbox } from './appOutbox';
import type { Entry, PostEntry } from './entry';

const LOOKS = {
  sending: { icon: CloudUpload, color: 'water' },
  queued: { icon: Hourglass, color: 'caution' },
  draft: { icon: TriangleAlert, color: 'accent' },
} as const;

/** A post or comment that has not gone out yet. */
export function UnsentCard({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isSending = useStore(outbox.store, ({ sendingId }) => sendingId === entry.id);
  const [isAsking, setAsking] = useState(false);
  const state = isSending ? 'sending' : entry.isDraft ? 'draft' : 'queued';
  return (
    <View style={styles.card}>
      <View role="status" style={styles.head}>
        <Icon {...LOOKS[state]} size={16} />
        <Text variant="legend" color={LOOKS[state].color} style={styles.state}>
          {t(`outbox.${state}`)}
        </Text>
        {!isSending && (
          <IconButton icon={Trash2} color="inkSoft" label={t('outbox.discard')} onPress={() => setAsking(true)} />
        )}
      </View>
      {entry.type === 'post' ? <UnsentPost post={entry} /> : <Text selectable>{entry.text}</Text>}
      {!isSending && (
        <Text variant="small" face="italic" color="inkSoft">
          {t(entry.isDraft ? `outbox.refused.${entry.type}` : isOnline ? 'outbox.willRetry' : 'outbox.whenOnline')}
        </Text>
      )}
      {state === 'draft' && entry.type === 'post' ? (
        <Button label={t('outbox.edit')} onPress={() => void editDraft(entry)} />
      ) : (
        !isSending && isOnline && <Button label={t('common.retry')} onPress={() => void outbox.add(entry)} />
      )}
      {isAsking && (
        <ConfirmDialog
          title={t('outbox.discardTitle')}
          text={t('outbox.discardText')}
          action={t('outbox.discard')}
          onCancel={() => setAsking(false)}
          onConfirm={() => void outbox.remove(entry)}
        />
      )}
    </View>
  );
}

function UnsentPost({ post: { photoIds, caption, labels } }: { post: PostEntry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: uris = [] } = useQuery({
    queryKey: ['unsentPhotos', photoIds],
    queryFn: () => Promise.all(photoIds.map(photoFiles.uriOf)),
    gcTime: 0,
  });
  return (
    <>
      {photoIds.length > 0 && (
        <View style={styles.photos}>
          {photoIds.map((id, index) => (
            <Image key={id} source={uris[index]} alt="" style={styles.photo} />
          ))}
        </View>
      )}
      {caption !== '' && <Text selectable>{caption}</Text>}
      <Text variant="small" color="inkSoft">
        {[labels.club ?? t('feed.compose.everyone'), labels.route].filter(Boolean).join(' · ')}
      </Text>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    gap: space.sm,
    padding: space.md,
    paddingTop: 0,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.plate,
  },
  head: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginRight: -space.md,
    marginBottom: -space.sm,
  },
  state: { flex: 1 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  photo: { width: 72, height: 72, borderRadius: radius.plate, backgroundColor: colors.wash },
}));
