import type { LatLng } from '@scenic/core/geo/latLng';
import { pointAt } from '@scenic/core/geo/line';
import { distanceM } from '@scenic/core/geo/measure';
import type { Directions } from '@scenic/core/routing/directions';
import type { TFunction } from 'i18next';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { boundsAround, LANDMARK_SPAN_M } from '../map/geometry';
import type { MapMarker } from '../map/mapProps';
import { MapView } from '../map/MapView';
import { lineOf, routeLines } from '../map/routeShapes';
import type { Cursor } from './cursor';

/** A line that ends this close to its start is a loop, and has one marker for both. */
const LOOP_GAP_M = 100;

/** Where the chart's cursor is on the map. */
export function useCursorPlace(cursor: Cursor, directions: Directions | null | undefined): LatLng | undefined {
  const atM = useStore(cursor, (state) => state.atM);
  return useMemo(() => (directions && atM !== null ? pointAt(lineOf(directions), atM) : undefined), [directions, atM]);
}

/** The ends and stops of a frozen line. */
export function stopMarkers(directions: Directions, t: TFunction): MapMarker[] {
  const { points } = lineOf(directions);
  const [start, end] = [points[0], points[points.length - 1]];
  const stops = directions.waypoints.slice(1, -1).filter(({ shaping }) => !shaping);
  const markers: MapMarker[] = [
    { id: 'start', at: start, kind: 'end', text: 'A', label: t('planner.point.start') },
    ...stops.map((at, i): MapMarker => ({
      id: `stop-${i}`,
      at,
      kind: 'stop',
      text: String(i + 1),
      label: at.name ?? t('planner.point.stop', { number: i + 1 }),
    })),
  ];
  return distanceM(start, end) < LOOP_GAP_M
    ? markers
    : [...markers, { id: 'end', at: end, kind: 'end', text: 'B', label: t('planner.point.end') }];
}

interface RouteMapProps {
  directions: Directions | null;
  /** Drawn instead when there is no line. */
  landmarks: LatLng[];
  cursor: Cursor;
  insets: EdgeInsets;
}

export function RouteMap({ directions, landmarks, cursor, insets }: RouteMapProps): ReactNode {
  const { t } = useTranslation();
  const drawing = useMemo(() => {
    if (directions)
      return {
        lines: routeLines(directions),
        markers: stopMarkers(directions, t),
        fit: boundsAround(lineOf(directions).points),
      };
    const markers = landmarks.map((at, i): MapMarker => ({
      id: String(i),
      at,
      kind: 'dot',
      label: t('route.landmark'),
    }));
    return { markers, fit: boundsAround(landmarks, LANDMARK_SPAN_M) };
  }, [directions, landmarks, t]);
  return <MapView {...drawing} insets={insets} cursor={useCursorPlace(cursor, directions)} />;
}
