import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../account/accountStore';
import { sessionHeaders } from '../api/send';
import { serverUrl } from '../api/serverUrl';
import { handOverDownload } from '../device/files';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { toast } from '../ui/toast';

const EXPORT = { name: 'scenic-data.zip', mimeType: 'application/zip', url: `${serverUrl}/me/export` };

export function PrivacySettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useProfile() !== null;
  const download = useMutation({
    mutationFn: () => handOverDownload({ ...EXPORT, headers: sessionHeaders() }),
    onError: () => toast(t('settings.export.failed')),
  });
  return (
    <Section title={t('settings.sections.privacy')}>
      {isSignedIn && (
        <>
          <ListRow
            opens
            icon={Ban}
            title={t('moderation.blocked.title')}
            onPress={() => navigation.navigate('Blocked')}
          />
          <ListRow
            icon={Download}
            title={t('settings.export.title')}
            subtitle={t(download.isPending ? 'settings.export.busy' : 'settings.export.hint')}
            onPress={() => download.isPending || download.mutate()}
          />
        </>
      )}
      <ListRow
        opens
        icon={ScrollText}
        title={t('moderation.terms.title')}
        onPress={() => navigation.navigate('Terms')}
      />
    </Section>
  );
}
