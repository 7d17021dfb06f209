import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queries } from '../api/client';
import { Unreachable } from '../clubs/Unreachable';
import { useSettings } from '../settings/settingsStore';
import type { StackParams } from '../shell/screens';
import { DriveForm } from './DriveForm';

export function DriveFormScreen({
  route: { params },
}: NativeStackScreenProps<StackParams, 'GroupDriveForm'>): ReactNode {
  const { t } = useTranslation();
  const { clubId, id, routeId } = params;
  const language = useSettings((settings) => settings.language);
  const drive = useQuery(queries.groupDrives.get.queryOptions({ input: id ? { id } : skipToken }));
  const route = useQuery(queries.routes.get.queryOptions({ input: routeId ? { id: routeId, language } : skipToken }));
  const awaited = [drive, route].find(({ isEnabled, data }) => isEnabled && !data);
  if (awaited) return <Unreachable title={t('groupDrives.title')} error={awaited.error} onRetry={awaited.refetch} />;
  return <DriveForm clubId={clubId} drive={drive.data} initialRoute={route.data} />;
}
