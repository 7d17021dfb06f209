import type { LatLng } from '@scenic/core/geo/latLng';
import { measureLine, nearestOnLine } from '@scenic/core/geo/line';
import { distanceM, interpolate, M_PER_DEG_LAT, mPerDegLng, offsetByM } from '@scenic/core/geo/measure';
import { decodePolyline } from '@scenic/core/geo/polyline';
import type { Directions } from '@scenic/core/routing/directions';
import type { DirectionsRequest } from '@scenic/core/routing/requests';
import { createRouter, type RoadGraph, type Router } from '@scenic/router';
import { memorySource, type OsmData } from '../osm/memorySource';
import type { OsmMember, Tags } from '../osm/types';
import { importRoads } from './importRoads';

export const IN_GERMANY: LatLng = { lat: 49.5, lng: 9 };
export const IN_ENGLAND: LatLng = { lat: 52.6, lng: -0.7 };

export interface DrawnRelation {
  readonly tags: Tags;
  /** By role: a node's letter, a way's name, or several. */
  readonly members: Record<string, string | string[]>;
}

export interface DrawingOptions {
  /** The width and height of one character. */
  readonly cellM: number;
  /** Named by their nodes, in order. One that ends where it began can be an area. */
  readonly ways: Record<string, Tags>;
  readonly nodes?: Record<string, Tags>;
  readonly relations?: readonly DrawnRelation[];
  /** The height by metres east and south of the first character; null for a void. */
  readonly terrain?: (eastM: number, southM: number) => number | null;
  /** Where the first character lies, which settles the country, time zone and driving side. */
  readonly origin?: LatLng;
}

export type TripOptions = Partial<Omit<DirectionsRequest, 'waypoints'>>;

export interface DrawnMap {
  readonly graph: RoadGraph;
  readonly router: Router;
  at(mark: string): LatLng;
  /** Through marks in order: `directions('132')`. Fastest, unless the options say otherwise. */
  directions(marks: string, options?: TripOptions): Directions;
  waysDriven(from: string, to: string, options?: TripOptions): string[];
  /** The ways that a line follows, in order. */
  waysOf(route: { polyline: string }): string[];
}

const SHORTEST_STEP_M = 0.5;

/** `restriction('no_left_turn', 'AB', 'B', 'BC')`; a list of ways may stand for the via node. */
export const restriction = (what: string | Tags, from: string, via: string | string[], to: string): DrawnRelation => ({
  tags: { type: 'restriction', ...(typeof what === 'string' ? { restriction: what } : what) },
  members: { from, via, to },
});

/** Letters are road nodes, and digits are places to start or stop. Other characters only help the eye. */
export function importDrawing(drawing: string, options: DrawingOptions): DrawnMap {
  const { cellM, ways, nodes = {}, relations = [], terrain, origin = IN_GERMANY } = options;
  const rows = drawing.split('\n').filter((row, i) => i > 0 || row.trim());
  const indent = Math.min(...rows.filter((row) => row.trim()).map((row) => row.search(/\S/)));
  const marks = new Map<string, LatLng>();
  rows.forEach((row, y) => {
    for (const { 0: mark, index } of row.matchAll(/[\p{L}\d]/gu)) {
      if (marks.has(mark)) throw new Error(`The drawing has two marks called ${mark}`);
      marks.set(mark, offsetByM(origin, (index - indent) * cellM, -y * cellM));
    }
  });
  const at = (mark: string): LatLng => {
    const place = marks.get(mark);
    if (!place) throw new Error(`The drawing has no mark called ${mark}`);
    return place;
  };

  const wayNames = Object.keys(ways);
  const nodeId = (mark: string) => at(mark) && [...marks.keys()].indexOf(mark) + 1;
  const wayId = (name: string) => wayNames.indexOf(name) + 1;
  const member = (role: string, name: string): OsmMember =>
    name.length === 1 ? { type: 'node', ref: nodeId(name), role } : { type: 'way', ref: wayId(name), role };
  const data: OsmData = {
    nodes: [...marks].map(([mark, place]) => ({ id: nodeId(mark), ...place, tags: nodes[mark] })),
    ways: wayNames.map((name) => ({ id: wayId(name), nodeIds: [...name].map(nodeId), tags: ways[name] })),
    relations: relations.map(({ tags, members }, i) => ({
      id: i + 1,
      tags,
      members: Object.entries(members).flatMap(([role, names]) => [names].flat().map((name) => member(role, name))),
    })),
  };
  const graph = importRoads(
    [memorySource(data)],
    (lat, lng) => terrain?.((lng - origin.lng) * mPerDegLng(origin.lat), (origin.lat - lat) * M_PER_DEG_LAT) ?? null,
  );
  const router = createRouter(graph);

  const roads = wayNames
    .filter((name) => ways[name].highway ?? ways[name].route)
    .map((name) => ({ name, line: measureLine([...name].map(at)) }));
  const wayAt = (place: LatLng) =>
    roads.reduce((a, b) => (nearestOnLine(b.line, place).offM < nearestOnLine(a.line, place).offM ? b : a)).name;
  const waysOf: DrawnMap['waysOf'] = ({ polyline }) =>
    decodePolyline(polyline)
      .flatMap((point, i, line) =>
        i > 0 && distanceM(line[i - 1], point) > SHORTEST_STEP_M ? wayAt(interpolate(line[i - 1], point, 0.37)) : [],
      )
      .filter((name, i, names) => name !== names[i - 1]);
  const directions: DrawnMap['directions'] = (through, trip) =>
    router.directions({ style: 'fastest', ...trip, waypoints: [...through].map(at) });

  return { graph, router, at, directions, waysOf, waysDriven: (from, to, trip) => waysOf(directions(from + to, trip)) };
}
