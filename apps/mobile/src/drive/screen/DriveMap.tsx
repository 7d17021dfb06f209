import { type MeasuredLine, measureLine, sliceLine } from '@scenic/core/geo/line';
import {
  hasSignal,
  type NavState,
  nextManoeuvre,
  placeOf,
  remainingM,
  type Route,
  shownAlongM,
  stopsAhead,
} from '@scenic/navigation';
import Flag from 'lucide-react-native/icons/flag';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { useConvoyMarkers } from '../../convoy/useConvoyMarkers';
import { boundsAround } from '../../map/geometry';
import type { MapLine, MapMarker } from '../../map/mapProps';
import { MapView } from '../../map/MapView';
import { useNav, useSession } from '../session/context';

export type CameraMode = 'follow' | 'overview' | 'free';

/** Close in at walking pace, and far enough out at speed to show the next half minute. */
const ZOOM = { still: 16.6, perMps: 0.065, least: 14.2, nearTurn: 16, turnWithinM: 250 };
const PITCH_DEG = 48;
const FIX_INTERVAL_MS = 1000;
const OVERVIEW_STEP_M = 2000;
const OFFER_HEIGHT = 100;

function zoomFor(nav: NavState): number {
  const speeds = nav.motion.speedsMps;
  const zoom = Math.max(ZOOM.least, ZOOM.still - ZOOM.perMps * Math.max(0, ...speeds));
  const isNearTurn = remainingM(nav, nextManoeuvre(nav).atM) < ZOOM.turnWithinM;
  return isNearTurn ? Math.max(zoom, (zoom + ZOOM.nearTurn) / 2) : zoom;
}

function partAndRest({ line, gaps }: Route, fromM: number): { part: MeasuredLine; lines: MapLine[] } {
  const ahead = gaps.filter((gap) => gap.fromM >= fromM);
  return {
    part: gaps.length === 0 ? line : measureLine(sliceLine(line, fromM, ahead.at(0)?.fromM ?? line.lengthM)),
    lines: ahead.flatMap((gap, i): MapLine[] => [
      { id: `gap ${i}`, kind: 'gap', points: sliceLine(line, gap.fromM, gap.toM) },
      { id: `part ${i}`, kind: 'route', points: sliceLine(line, gap.toM, ahead.at(i + 1)?.fromM ?? line.lengthM) },
    ]),
  };
}

interface DriveMapProps {
  camera: CameraMode;
  insets: EdgeInsets;
  onPan: () => void;
}

export const DriveMap = memo(function DriveMap({ camera, insets, onPan }: DriveMapProps) {
  const { t } = useTranslation();
  const { preview, store } = useSession();
  const stops = useNav(stopsAhead);
  const { route, atM, isLocated, isFar, isEstimated, zoom, lat, lng, headingDeg } = useNav((nav) => ({
    ...placeOf(nav),
    route: nav.route,
    atM: shownAlongM(nav),
    zoom: zoomFor(nav),
    isLocated: nav.motion.fix !== null,
    isFar: nav.deviation?.kind === 'far',
    isEstimated: !hasSignal(nav) && nav.estimatedM !== null,
  }));

  // Until there is a way to follow, the driver is best served by seeing themselves and the route together.
  const showsAll = camera === 'overview' || (camera === 'follow' && (isFar || !isLocated));
  const fromM = Math.floor(atM / OVERVIEW_STEP_M) * OVERVIEW_STEP_M;
  const fit = useMemo(() => {
    if (!showsAll) return undefined;
    const { fix } = store.getState().nav.motion;
    return boundsAround([...sliceLine(route.line, fromM, route.line.lengthM), ...(fix && isLocated ? [fix] : [])]);
  }, [showsAll, route, fromM, store, isLocated]);

  const convoy = useConvoyMarkers();
  const markers = useMemo(
    (): MapMarker[] => [
      ...stops.map((stop, i): MapMarker => {
        const label = stop.name ?? t('drive.stops.unnamed');
        return { id: `stop ${i}`, at: stop, kind: 'stop', text: String(i + 1), label };
      }),
      { id: 'end', at: route.end, kind: 'end', icon: Flag, label: route.end.name ?? t('drive.stops.end') },
      ...convoy,
    ],
    [stops, route, convoy, t],
  );

  // The jumps of an imported track are no road, so only the part between two of them is drawn as the route.
  const partFromM = route.gaps.findLast(({ toM }) => toM <= atM)?.toM ?? 0;
  const { part, lines } = useMemo(() => partAndRest(route, partFromM), [route, partFromM]);

  const durationMs = preview?.stepMs ?? FIX_INTERVAL_MS;
  return (
    <MapView
      insets={isFar ? { ...insets, top: insets.top + OFFER_HEIGHT } : insets}
      fit={fit}
      follow={
        camera === 'follow' && !showsAll ? { lat, lng, headingDeg, zoom, pitch: PITCH_DEG, durationMs } : undefined
      }
      driver={isLocated ? { lat, lng, headingDeg, isEstimated } : undefined}
      lines={lines}
      progress={{ line: part, atM: Math.min(part.lengthM, atM - partFromM) }}
      markers={markers}
      onUserPan={onPan}
    />
  );
});
