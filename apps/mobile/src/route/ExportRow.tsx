import { GPX_MEDIA_TYPE, toGpx } from '@scenic/core/gpx/write';
import type { Directions } from '@scenic/core/routing/directions';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { handOverFile } from '../device/files';
import { ListRow } from '../ui/ListRow';
import { toast } from '../ui/toast';

/** Letters and digits only, so that no name can leave its folder or upset a satnav. */
const fileNameOf = (name: string) =>
  `${
    name
      .match(/[\p{L}\p{N}]+/gu)
      ?.join('-')
      .slice(0, 80) ?? 'route'
  }.gpx`;

export function ExportRow({ name, directions }: { name: string; directions: Directions }): ReactNode {
  const { t } = useTranslation();
  const exportGpx = () =>
    handOverFile({ name: fileNameOf(name), mimeType: GPX_MEDIA_TYPE, text: toGpx(directions, name) }).catch(() =>
      toast(t('route.exportFailed')),
    );
  return <ListRow icon={FileDown} title={t('route.export')} subtitle={t('route.exportHint')} onPress={exportGpx} />;
}
