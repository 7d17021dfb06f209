import { useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFocused } from '@react-navigation/native';
import { useFormat } from '../../i18n/i18n';
import { DriveButtons } from '../../route/DriveButtons';
import { routingOptionsOf } from '../../route/routingOptions';
import { useSettings } from '../../settings/settingsStore';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { View } from 'react-native';
import { type Download, downloaded, useDownloads } from './downloads';
import { DownloadSheet } from './DownloadSheet';
import { useLineStatus } from './useLineStatus';

function DownloadItem({ download: { id, lineKey, name, lengthKm } }: { download: Download }) {
  const format = useFormat();
  const settings = useSettings();
  const { whole, text } = useLineStatus(lineKey);
  const [isOpen, setOpen] = useState(false);
  // A sheet would lie over the drive that it started.
  const isFocused = useIsFocused();
  if (isOpen && !isFocused) setOpen(false);
  const { data: route } = useQuery({
    queryKey: ['downloadedRoute', lineKey],
    queryFn: async () => (await downloaded.routes.get(id)) ?? null,
    enabled: isOpen,
  });
  return (
    <>
      <ListRow
        opens
        icon={whole ? CircleCheck : CloudDownload}
        iconColor={whole ? 'scenic' : 'inkSoft'}
        title={name}
        subtitle={text}
        value={format.distance(lengthKm * 1000)}
        onPress={() => setOpen(true)}
      />
      {isOpen && route && (
        <DownloadSheet route={route} onClose={() => setOpen(false)}>
          <DriveButtons {...route} options={routingOptionsOf(settings)} busy={false} />
        </DownloadSheet>
      )}
    </>
  );
}

export function DownloadsScreen(): ReactNode {
  const { t } = useTranslation();
  const all = useDownloads((downloads) => downloads.all);
  const oneOfEachLine = all.filter((download) => all.find(({ lineKey }) => lineKey === download.lineKey) === download);
  return (
    <Screen title={t('offline.list.title')}>
      {all.length === 0 && <Notice icon={CloudDownload} title={t('offline.list.none')} text={t('offline.list.how')} />}
      <View>
        {oneOfEachLine.map((download) => (
          <DownloadItem key={download.lineKey} download={download} />
        ))}
      </View>
    </Screen>
  );
}
