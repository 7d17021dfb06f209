import { useNavigation } from '@react-navigation/native';
import type { Bounds, LatLng } from '@scenic/core/geo/latLng';
import { decodePolyline } from '@scenic/core/geo/polyline';
import type { RouteSummary } from '@scenic/core/routes/route';
import { type ReactNode, useMemo } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { boundsAround, LANDMARK_SPAN_M } from '../map/geometry';
import type { MapLine, MapMarker } from '../map/mapProps';
import { MapView } from '../map/MapView';
import type { RouteFilters } from './filters';

/** With "near me", the map frames the driver and this many of the nearest routes. */
const NEAREST_FRAMED = 3;

interface Shape {
  route: RouteSummary;
  points: LatLng[];
}

/** What can be driven comes first: a far pass without a map must not shrink the region to a dot. */
function frameOf(shapes: Shape[], near: LatLng | null): Bounds | undefined {
  const navigable = shapes.filter(({ route }) => route.navigable);
  if (navigable.length === 0)
    return boundsAround(
      shapes.flatMap(({ points }) => points),
      LANDMARK_SPAN_M,
    );
  const points = navigable.slice(0, near ? NEAREST_FRAMED : undefined).flatMap((shape) => shape.points);
  return boundsAround(near ? [near, ...points] : points);
}

interface DiscoverMapProps {
  routes: RouteSummary[] | undefined;
  filters: RouteFilters;
  highlightedId: string | null;
  insets: EdgeInsets;
  onPanned: (view: Bounds) => void;
}

export function DiscoverMap({
  routes,
  filters: { near, area },
  highlightedId,
  insets,
  onPanned,
}: DiscoverMapProps): ReactNode {
  const navigation = useNavigation();
  const open = (id: string) => navigation.navigate('Route', { id });

  const shapes = useMemo(
    () =>
      (routes ?? []).map((route) => ({
        route,
        points: route.overviewPolyline === null ? route.markers : decodePolyline(route.overviewPolyline),
      })),
    [routes],
  );
  const lines = useMemo(
    () =>
      shapes
        .filter(({ route }) => route.overviewPolyline !== null)
        .map(({ route: { id, source }, points }): MapLine => ({
          id,
          points,
          kind: id === highlightedId ? 'route' : source === 'found' ? 'quiet' : 'overview',
        })),
    [shapes, highlightedId],
  );
  const markers = shapes
    .filter(({ points }) => points.length > 0)
    .map(({ route: { id, name }, points }): MapMarker => ({
      id,
      at: points[points.length >> 1],
      kind: 'dot',
      label: name,
      selected: id === highlightedId,
      onPress: () => open(id),
    }));
  const fit = useMemo(() => (area ? undefined : frameOf(shapes, near)), [shapes, near, area]);

  return (
    <MapView
      {...{ insets, fit, lines, markers }}
      driver={near ? { ...near, headingDeg: null } : undefined}
      onPress={(_at, line) => line && open(line.id)}
      onUserView={onPanned}
    />
  );
}
