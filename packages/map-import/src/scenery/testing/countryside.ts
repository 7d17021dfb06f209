import type { LatLng } from '@scenic/core/geo/latLng';
import { measureLine, nearestOnLine } from '@scenic/core/geo/line';
import { distanceM, M_PER_DEG_LAT, mPerDegLng, offsetByM } from '@scenic/core/geo/measure';
import { decodePolyline } from '@scenic/core/geo/polyline';
import type { Directions } from '@scenic/core/routing/directions';
import { createRouter, type RoadGraph, type Router, SegmentIndex } from '@scenic/router';
import { memorySource } from '../../osm/memorySource';
import type { Tags } from '../../osm/types';
import { IN_GERMANY, type TripOptions } from '../../testing/importDrawing';
import { importRoads } from '../../testing/importRoads';

/** Metres east and north. */
export type Spot = readonly [eastM: number, northM: number];

export interface Feature {
  readonly tags: Tags;
  /** One spot for a node. Features that share a spot meet there. */
  readonly line: readonly Spot[];
}

export interface Countryside {
  readonly graph: RoadGraph;
  readonly router: Router;
  /** Scenic, unless the options say otherwise. */
  directions(through: readonly Spot[], options?: TripOptions): Directions;
  /** The features whose middles the route passes. */
  roadsOf(route: Directions): string[];
  /** The segment in the middle of a feature. */
  segmentOf(name: string): number;
}

export const place = ([eastM, northM]: Spot): LatLng => offsetByM(IN_GERMANY, eastM, northM);

const STEP_M = 20;
const WAVE_M = 400;

/** A line with real curves, which letters on a grid cannot draw: it bows out to the left and winds about its course. */
export function curve(from: Spot, to: Spot, { bowM = 0, windM = 0 } = {}): Spot[] {
  const [east, north] = [to[0] - from[0], to[1] - from[1]];
  const lengthM = Math.hypot(east, north);
  const steps = Math.ceil(lengthM / STEP_M);
  const waves = Math.round(lengthM / WAVE_M);
  return Array.from({ length: steps + 1 }, (_, i): Spot => {
    const share = i / steps;
    const left = (bowM * Math.sin(Math.PI * share) + windM * Math.sin(Math.PI * waves * share) ** 2) / lengthM;
    return [from[0] + east * share - north * left, from[1] + north * share + east * left];
  });
}

export function importCountryside(
  features: Record<string, Feature>,
  terrain?: (eastM: number, northM: number) => number,
): Countryside {
  const nodes = new Map<string, LatLng & { id: number; tags?: Tags }>();
  const nodeAt = (spot: Spot) => {
    const key = spot.map((metres) => Math.round(metres) + 0).join();
    return nodes.get(key) ?? nodes.set(key, { id: nodes.size + 1, ...place(spot) }).get(key)!;
  };
  const ways = Object.values(features).flatMap(({ tags, line }, i) => {
    if (line.length > 1) return { id: i + 1, tags, nodeIds: line.map((spot) => nodeAt(spot).id) };
    nodeAt(line[0]).tags = tags;
    return [];
  });
  const graph = importRoads(
    [memorySource({ nodes: [...nodes.values()], ways, relations: [] })],
    (lat, lng) =>
      terrain?.((lng - IN_GERMANY.lng) * mPerDegLng(IN_GERMANY.lat), (lat - IN_GERMANY.lat) * M_PER_DEG_LAT) ?? null,
  );
  const router = createRouter(graph);
  const middleOf = (name: string) => place(features[name].line[features[name].line.length >> 1]);
  return {
    graph,
    router,
    directions: (through, options) => router.directions({ style: 'scenic', ...options, waypoints: through.map(place) }),
    roadsOf({ polyline }) {
      const line = measureLine(decodePolyline(polyline));
      return Object.keys(features).filter(
        (name) =>
          features[name].tags.highway && features[name].line.length > 2 && nearestOnLine(line, middleOf(name)).offM < 2,
      );
    },
    segmentOf: (name) => new SegmentIndex(graph).near(middleOf(name), STEP_M)[0].segment,
  };
}

/** The metres of a route on road that it has already driven, either way. */
export function repeatedM({ polyline }: Directions): number {
  const points = decodePolyline(polyline);
  const driven = new Set<string>();
  return points.slice(1).reduce((sumM, to, i) => {
    const key = [points[i], to]
      .map(({ lat, lng }) => `${lat},${lng}`)
      .sort()
      .join();
    const isRepeat = driven.has(key);
    driven.add(key);
    return isRepeat ? sumM + distanceM(points[i], to) : sumM;
  }, 0);
}
