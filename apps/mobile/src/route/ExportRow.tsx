import { GPX_MEDIA_TYPE, toGpx } from '@scenic/core/gpx/write';
import type { Directions } from '@scenic/core/routing/directions';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { handOverFile } from '../device/files';
import { fileNameOf } from '../device/fileTypes';
import { ListRow } from '../ui/ListRow';
import { toast } from '../ui/toast';

export function ExportRow({ name, directions }: { name: string; directions: Directions }): ReactNode {
  const { t } = useTranslation();
  const exportGpx = () =>
    handOverFile({ name: fileNameOf(name, 'gpx'), mimeType: GPX_MEDIA_TYPE, text: toGpx(directions, name) }).catch(() =>
      toast(t('route.exportFailed')),
    );
  return <ListRow icon={FileDown} title={t('route.export')} subtitle={t('route.exportHint')} onPress={exportGpx} />;
}
