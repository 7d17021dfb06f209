import {
  boxAround,
  FeatureWriter,
  MAX_ZOOM,
  pixelAt,
  type Point,
  type Properties,
  ringArea,
  wound,
} from '@scenic/basemap';
import { toMercator } from '@scenic/core/geo/mercator';
import { LANGUAGES } from '@scenic/core/profile/settings';
import type { RoadGraph } from '@scenic/router';
import { E7, type OsmArea, type OsmConsumer, type OsmLine, type OsmNode, type OsmWay, type Tags } from '../osm/types';
import { bestRoads } from '../scenery/bestRoads';
import { areaDrawn, isSet, lineDrawn, pointDrawn } from './kinds';

/** A lake is named once it covers this many pixels. */
const NAMED_WATER_PX2 = 900;
/** By grade. */
const BEST_ROAD_ZOOMS = [MAX_ZOOM, 9, 8, 6];

const project = (latE7: number, lngE7: number): Point => toMercator({ lat: latE7 / E7, lng: lngE7 / E7 });
const projectLine = ({ latE7, lngE7 }: Pick<OsmLine, 'latE7' | 'lngE7'>): Point[] =>
  latE7.map((lat, i) => project(lat, lngE7[i]));

function namesOf(tags: Tags): Properties {
  const names: Properties = { name: tags.name };
  for (const key of LANGUAGES.map((language) => `name:${language}`))
    if (tags[key] !== tags.name) names[key] = tags[key];
  return names;
}

function encloses(ring: Point[], [x, y]: Point): boolean {
  return crossingsAt(ring, y).filter((crossing) => crossing < x).length % 2 === 1;
}

function crossingsAt(ring: Point[], y: number): number[] {
  const crossings: number[] = [];
  for (let i = 1; i < ring.length; i++) {
    const [[x0, y0], [x1, y1]] = [ring[i - 1], ring[i]];
    if (y0 > y !== y1 > y) crossings.push(x0 + ((y - y0) * (x1 - x0)) / (y1 - y0));
  }
  return crossings;
}

/** The middle of the widest stretch across the shape's middle, which unlike its centroid lies inside it. */
function labelPoint(ring: Point[]): Point | undefined {
  const [, minY, , maxY] = boxAround(ring);
  const y = (minY + maxY) / 2;
  const xs = crossingsAt(ring, y).sort((a, b) => a - b);
  const [widest] = xs.flatMap((x, i) => (i % 2 ? [[xs[i - 1], x]] : [])).sort((a, b) => b[1] - b[0] - (a[1] - a[0]));
  return widest && [(widest[0] + widest[1]) / 2, y];
}

/** Each outer ring with the holes that lie in it. */
function polygonsOf({ rings }: OsmArea): Point[][][] {
  const shapes = (isHole: boolean) =>
    rings.filter((ring) => ring.isHole === isHole).map((ring) => wound(projectLine(ring), isHole));
  const polygons = shapes(false).map((outer) => [outer]);
  polygons.sort((a, b) => ringArea(a[0]) - ringArea(b[0]));
  for (const hole of shapes(true)) {
    (polygons.length === 1 ? polygons[0] : polygons.find(([outer]) => encloses(outer, hole[0])))?.push(hole);
  }
  return polygons;
}

export class BasemapBuilder implements OsmConsumer {
  private readonly writer = new FeatureWriter();

  node({ tags, index, latE7, lngE7 }: OsmNode): void {
    const drawn = tags.name ? pointDrawn(tags, index >= 0) : undefined;
    if (!drawn) return;
    const rank = parseInt(tags.population ?? tags.ele ?? '') || undefined;
    const properties = { kind: drawn.kind, rank, ...namesOf(tags) };
    this.writer.add({ layer: 'label', properties, parts: [[project(latE7, lngE7)]] }, drawn.minZoom);
  }

  wantsWay = (tags: Tags): boolean => lineDrawn(tags) !== undefined;

  way({ tags, parts }: OsmWay): void {
    const { layer, kind, minZoom } = lineDrawn(tags)!;
    const properties: Properties = { kind };
    if (layer === 'waterway') Object.assign(properties, namesOf(tags));
    if (layer === 'road' && kind !== 'rail') {
      properties.name = tags.name;
      properties.ref = tags.ref?.split(';')[0];
    }
    if (layer === 'road') properties.level = isSet(tags.tunnel) ? 'tunnel' : isSet(tags.bridge) ? 'bridge' : undefined;
    this.writer.add({ layer, properties, parts: parts.map(projectLine) }, minZoom);
  }

  wantsArea = (tags: Tags): boolean => areaDrawn(tags) !== undefined;

  area(area: OsmArea): void {
    const { layer, kind, minZoom } = areaDrawn(area.tags)!;
    const polygons = polygonsOf(area);
    for (const parts of polygons) this.writer.add({ layer, properties: { kind }, parts }, minZoom);

    const isLake = layer === 'water' && area.tags.name && !area.tags.waterway && area.tags.water !== 'river';
    const largest = polygons.at(-1)?.[0];
    const point = isLake && largest && labelPoint(largest);
    if (!point) return;
    const zoom = Math.ceil(Math.log2(pixelAt(0) * Math.sqrt(NAMED_WATER_PX2 / ringArea(largest))));
    const properties = { kind: 'water', ...namesOf(area.tags) };
    this.writer.add({ layer: 'label', properties, parts: [[point]] }, Math.max(7, Math.min(MAX_ZOOM, zoom)));
  }

  /** The pieces of the basemap's file, with the graph's best roads among its features. */
  finish(graph: RoadGraph): Uint8Array[] {
    for (const road of bestRoads(graph)) {
      this.writer.add(
        { layer: 'best', properties: { grade: road.grade }, parts: [projectLine(road)] },
        BEST_ROAD_ZOOMS[road.grade],
      );
    }
    return this.writer.finish();
  }
}
