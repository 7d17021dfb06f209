import type { Club } from '@scenic/core/clubs/contract';
import { spellInviteCode } from '@scenic/core/clubs/inviteCode';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { api, queries } from '../api/client';
import { webAppUrl } from '../api/serverUrl';
import { useChange } from '../api/useChange';
import { shareLink } from '../device/shareLink';
import { space } from '../theme/tokens';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { FailureBanner } from '../ui/FailureBanner';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { QrCode } from './QrCode';

export function InviteSheet({ club, code, onClose }: { club: Club; code: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  // A toast would lie under this sheet.
  const [outcome, setOutcome] = useState<'route.linkCopied' | 'route.shareFailed'>();
  const renew = useChange({
    send: () => api.clubs.regenerateCode({ clubId: club.id }),
    outdates: [queries.clubs.key()],
    showsFailure: true,
    onDone: () => setOutcome(undefined),
  });
  const link = `${webAppUrl}/join/${code}`;
  const share = () =>
    shareLink(club.name, link).then(
      (how) => setOutcome(how === 'copied' ? 'route.linkCopied' : undefined),
      () => setOutcome('route.shareFailed'),
    );

  return (
    <Sheet
      title={t('clubs.invite.title')}
      onClose={onClose}
      footer={<Button kind="primary" icon={Share2} label={t('clubs.invite.share')} onPress={share} />}
    >
      <View style={styles.code}>
        <QrCode text={link} label={t('clubs.invite.qr')} />
        <Text selectable variant="display" style={styles.letters}>
          {spellInviteCode(code)}
        </Text>
        <Text role="status" variant="small" color="inkSoft" centered>
          {t(outcome ?? 'clubs.invite.text')}
        </Text>
      </View>
      <ListRow icon={RefreshCw} title={t('clubs.renew.title')} onPress={() => setAsking(true)} />
      <FailureBanner error={renew.error} />
      {isAsking && (
        <ConfirmDialog
          title={t('clubs.renew.title')}
          text={t('clubs.renew.text')}
          action={t('clubs.renew.action')}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            renew.mutate();
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ code: { alignItems: 'center', gap: space.md }, letters: { letterSpacing: 3 } });
