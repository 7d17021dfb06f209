import type { LatLng } from '@scenic/core/geo/latLng';
import { nearestOnLine } from '@scenic/core/geo/line';
import { decodePolyline } from '@scenic/core/geo/polyline';
import type { ImportedRoute } from '@scenic/core/gpx/schema';
import { MAX_SHAPING_POINTS } from '@scenic/core/routing/requests';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { boundsAround } from '../map/geometry';
import type { MapLine, MapMarker, MapViewProps } from '../map/mapProps';
import { MapView } from '../map/MapView';
import { lineOf, routeLines } from '../map/routeShapes';
import type { Cursor } from '../route/cursor';
import { stopMarkers, useCursorPlace } from '../route/RouteMap';
import { toast } from '../ui/toast';
import { listedPoints, type Plan, shapingCount, type Slot, withPoint, withShapingPoint } from './plan';
import { chooseRoute, editPlan, usePlan } from './planStore';
import type { Tapped } from './TapMenu';
import type { PlannedRoutes } from './usePlannedRoutes';

/** Around a lone point, enough of the country to choose the next one in. */
const LONE_POINT_SPAN_M = 20_000;

interface PlanMapProps {
  planned: PlannedRoutes;
  tapped: Tapped | null;
  onTap: (tapped: Tapped) => void;
}

type Drawing = Omit<MapViewProps, 'insets'>;

export function PlannerMap({
  imported,
  cursor,
  insets,
  ...props
}: PlanMapProps & { imported: ImportedRoute | null; cursor: Cursor; insets: EdgeInsets }): ReactNode {
  const planDrawing = usePlanDrawing(props);
  const fileDrawing = useFileDrawing(imported);
  const cursorPlace = useCursorPlace(cursor, imported?.directions ?? props.planned.chosen);
  return <MapView {...(fileDrawing ?? planDrawing)} showBestRoads insets={insets} cursor={cursorPlace} />;
}

function useFileDrawing(imported: ImportedRoute | null): Drawing | null {
  const { t } = useTranslation();
  return useMemo(() => {
    if (!imported) return null;
    const { directions, differences } = imported;
    const original = differences.map((polyline, i): MapLine => ({
      id: `original-${i}`,
      kind: 'original',
      points: decodePolyline(polyline),
    }));
    return {
      lines: [...original, ...routeLines(directions)],
      markers: stopMarkers(directions, t),
      fit: boundsAround(lineOf(directions).points),
    };
  }, [imported, t]);
}

function usePlanDrawing({ planned: { routes, chosen, isOutdated }, tapped, onTap }: PlanMapProps): Drawing {
  const { t } = useTranslation();
  const plan = usePlan();
  const { mode, start, via, end } = plan;
  const isTrip = mode === 'trip';
  // After an edit by hand the driver is looking at the right place already, so the map holds still.
  const [editedByHand, setEditedByHand] = useState<Plan>();

  function editByHand(edit: (plan: Plan) => Partial<Plan>) {
    editPlan(edit);
    setEditedByHand(usePlan.getState());
  }

  function press(at: LatLng, line: MapLine | undefined) {
    if (line?.kind === 'alternative') chooseRoute(Number(line.id));
    else if (!start && isTrip && !end) editByHand(() => ({ start: at }));
    else if (!start) editPlan(() => ({ start: at }));
    else if (isTrip && !end) editPlan(() => ({ end: at }));
    else onTap({ at });
  }

  function dragLine(from: LatLng, to: LatLng) {
    if (!chosen) return;
    if (shapingCount(plan) >= MAX_SHAPING_POINTS) return toast(t('planner.shapingLimit', { max: MAX_SHAPING_POINTS }));
    editByHand((before) => withShapingPoint(before, chosen.waypoints, nearestOnLine(lineOf(chosen), from).alongM, to));
  }

  const markerFor = (slot: Slot, at: LatLng, face: Pick<MapMarker, 'kind' | 'text' | 'label'>): MapMarker => ({
    ...face,
    id: String(slot),
    at,
    selected: tapped !== null && 'slot' in tapped && tapped.slot === slot,
    onPress: () => onTap({ slot }),
    onDrop: (to) => editByHand((before) => withPoint(before, slot, to)),
  });
  const shapingMarkers = via.flatMap((at, slot) =>
    at.shaping && isTrip ? markerFor(slot, at, { kind: 'dot', label: t('planner.point.shaping') }) : [],
  );
  const listedMarkers = listedPoints(plan)
    .slice(0, isTrip ? undefined : 1)
    .flatMap(({ slot, mark, point }) =>
      point ? markerFor(slot, point, { kind: typeof slot === 'number' ? 'stop' : 'end', text: mark, label: mark }) : [],
    );
  const pins: MapMarker[] =
    tapped && 'at' in tapped ? [{ id: 'tapped', at: tapped.at, kind: 'pin', label: t('planner.point.onMap') }] : [];

  const lines = useMemo(
    () =>
      routes.flatMap((route, i): MapLine[] =>
        route === chosen ? routeLines(route) : [{ id: String(i), kind: 'alternative', points: lineOf(route).points }],
      ),
    [routes, chosen],
  );
  const linesFrame = useMemo(() => boundsAround(lines.flatMap(({ points }) => points)), [lines]);
  const frame =
    linesFrame ??
    boundsAround(
      listedMarkers.map(({ at }) => at),
      LONE_POINT_SPAN_M,
    );

  return {
    lines,
    markers: [...shapingMarkers, ...listedMarkers, ...pins],
    fit: plan === editedByHand ? undefined : frame,
    onPress: press,
    onDragLine: isTrip && !isOutdated ? dragLine : undefined,
  };
}
