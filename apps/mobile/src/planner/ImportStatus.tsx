import { MAX_IMPORT_KM, MAX_ROUTE_FILE_BYTES } from '@scenic/core/gpx/schema';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failureOf } from '../api/failure';
import { useFormat } from '../i18n/i18n';
import { Banner } from '../ui/Banner';
import { failureKind } from '../ui/Notice';
import { fileFaultOf, type FileImport } from './importedFile';

const BYTES_PER_MB = 1024 * 1024;

export function ImportStatus({ fileImport }: { fileImport: FileImport }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (fileImport.isPending)
    return (
      <Banner icon={FileUp} color="inkSoft" text={t('planner.import.working', { name: fileImport.variables.name })} />
    );
  if (!fileImport.isError) return null;

  const fault = fileFaultOf(fileImport.error);
  const limits = { megabytes: MAX_ROUTE_FILE_BYTES / BYTES_PER_MB, distance: format.distance(MAX_IMPORT_KM * 1000) };
  return (
    <Banner
      icon={FileX}
      color="accent"
      title={t('planner.import.failed', { name: fileImport.variables.name })}
      text={
        fault
          ? t(`planner.import.fault.${fault}`, limits)
          : t(`common.failure.${failureKind(failureOf(fileImport.error))}.text`)
      }
      onDismiss={fileImport.reset}
    />
  );
}
