import type { Waypoint } from '@scenic/core/routing/directions';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queries } from '../api/client';
import { useSettings } from '../settings/settingsStore';
import type { Plan } from './plan';

/** A point that was searched for has its name. One that was tapped is named after what lies there. */
function usePlaceAt(point: Waypoint | null): { name: string | null; town: string | null } {
  const language = useSettings((settings) => settings.language);
  const input = point && !point.name ? { lat: point.lat, lng: point.lng, language } : skipToken;
  const { data } = useQuery(queries.places.nameAt.queryOptions({ input, staleTime: Infinity }));
  return data ?? { name: point?.name ?? null, town: null };
}

export function usePointName(point: Waypoint | null): string | null {
  const { t } = useTranslation();
  const { name, town } = usePlaceAt(point);
  if (!point) return null;
  if (name) return town && town !== name ? `${name}, ${town}` : name;
  return town ? t('planner.point.near', { name: town }) : t('planner.point.onMap');
}

export function usePlanName({ mode, start, end }: Plan): string {
  const { t } = useTranslation();
  const [from, to] = [usePlaceAt(start), usePlaceAt(end)].map(({ name, town }) => town ?? name);
  if (from && mode === 'loop') return t('planner.name.loop', { from });
  return from && to ? t('planner.name.trip', { from, to }) : t('planner.name.plain');
}
