import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { StyleSpecification } from 'maplibre-gl';
import { useTheme } from '../../theme/theme';
import { downloaded, useDownloads } from './downloads';
import { files } from './files/files';

const fromDevice = (_key: string, value: unknown) =>
  typeof value === 'string' && value.startsWith('/map/') ? files.urlOf(value) : value;

/** A style that draws every download from the device. Undefined unless it is needed and there is one. */
export function useDownloadedStyle(isNeeded: boolean): StyleSpecification | undefined {
  const { scheme } = useTheme();
  const newestId = useDownloads(({ all }) => all.find(({ isWhole }) => isWhole)?.id);
  const enabled = isNeeded && newestId !== undefined;
  const { data } = useQuery({
    queryKey: ['downloadedStyle', newestId, scheme],
    async queryFn() {
      const plan = await downloaded.plans.get(newestId!);
      return plan ? (JSON.parse(plan.styles[scheme], fromDevice) as StyleSpecification) : null;
    },
    enabled,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  return (enabled && data) || undefined;
}
