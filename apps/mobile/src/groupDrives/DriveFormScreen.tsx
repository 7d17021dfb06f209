import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queries } from '../api/client';
import { Unreachable } from '../clubs/Unreachable';
import type { StackParams } from '../shell/screens';
import { DriveForm } from './DriveForm';

export function DriveFormScreen({ route }: NativeStackScreenProps<StackParams, 'GroupDriveForm'>): ReactNode {
  const { t } = useTranslation();
  const { clubId, id } = route.params;
  const { data, error, refetch } = useQuery(queries.groupDrives.get.queryOptions({ input: id ? { id } : skipToken }));
  if (id && !data) return <Unreachable title={t('groupDrives.form.edit')} error={error} onRetry={refetch} />;
  return <DriveForm clubId={clubId} drive={data} />;
}
