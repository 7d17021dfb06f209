import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/ListRow';
import { digest } from '../digest';
import type { DownloadedRoute } from './downloads';
import { DownloadSheet } from './DownloadSheet';
import { useLineStatus } from './useLineStatus';

/** Offers a line for offline use and shows how its download stands. */
export function DownloadRow(route: DownloadedRoute): ReactNode {
  const { t } = useTranslation();
  const { polyline } = route.directions;
  const { whole, setback, text } = useLineStatus(useMemo(() => digest(polyline), [polyline]));
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        opens
        icon={setback ? TriangleAlert : whole ? CircleCheck : CloudDownload}
        iconColor={setback ? 'caution' : whole ? 'scenic' : 'inkSoft'}
        title={t(whole ? 'offline.available' : 'offline.title')}
        subtitle={text ?? t('offline.hint')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <DownloadSheet route={route} onClose={() => setOpen(false)} />}
    </>
  );
}
