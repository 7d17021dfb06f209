import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { StyleSpecification } from 'maplibre-gl';
import { useMemo } from 'react';
import * as v from 'valibot';
import { useIsOnline } from '../api/connection';
import { send } from '../api/send';
import { serverUrl } from '../api/serverUrl';
import { useDownloadedStyle } from '../offline/download/useDownloadedStyle';
import { useSettings } from '../settings/settingsStore';
import { useTheme } from '../theme/theme';
import { LABELS_START } from './overlays';

/** MapLibre checks the rest. */
const StyleSchema = v.looseObject({ layers: v.array(v.looseObject({ id: v.string() })) });

async function fetchStyle(url: string, signal: AbortSignal): Promise<StyleSpecification> {
  return v.parse(StyleSchema, JSON.parse(await send(url, { signal }))) as StyleSpecification;
}

/** Bare paper, on which a route and the driver can still be seen. */
const blankStyle = (color: string): StyleSpecification => ({
  version: 8,
  sources: {},
  layers: [
    { id: 'paper', type: 'background', paint: { 'background-color': color } },
    { id: LABELS_START, type: 'background', layout: { visibility: 'none' } },
  ],
});

/** The server's map in the present theme and language. Undefined until the server has answered or failed to. */
export function useBaseStyle(showBestRoads: boolean): StyleSpecification | undefined {
  const { scheme, colors } = useTheme();
  const language = useSettings((settings) => settings.language);
  const url = `${serverUrl}/map/style.json?scheme=${scheme}&language=${language}`;
  const { data: served, errorUpdateCount } = useQuery({
    queryKey: ['mapStyle', url],
    queryFn: ({ signal }) => fetchStyle(url, signal),
    placeholderData: keepPreviousData,
    gcTime: Infinity,
  });
  const style = useDownloadedStyle(!useIsOnline() || (!served && errorUpdateCount > 0)) ?? served;
  const hasFailed = !style && errorUpdateCount > 0;

  return useMemo(() => {
    if (!style) return hasFailed ? blankStyle(colors.wash) : undefined;
    return showBestRoads ? style : { ...style, layers: style.layers.filter(({ id }) => !id.startsWith('best-roads')) };
  }, [style, hasFailed, showBestRoads, colors]);
}
