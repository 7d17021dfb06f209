import { LatitudeSchema, LongitudeSchema } from '@scenic/core/geo/latLng';
import { decodeBuffer } from 'encoding-sniffer';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { badFile } from './badFile';
import { memorySource, type OsmData } from './memorySource';
import { E7, type OsmSource, type Tags } from './types';

/** JSON is parsed whole, at about ten times its size in memory. */
const MAX_GEOJSON_MB = 200;

const Position = v.looseTuple([LongitudeSchema, LatitudeSchema]);
const Line = v.array(Position);
const FeatureSchema = v.object({
  id: v.optional(v.unknown()),
  properties: v.nullish(v.record(v.string(), v.unknown()), {}),
  geometry: v.nullable(
    v.variant('type', [
      v.object({ type: v.literal('Point'), coordinates: Position }),
      v.object({ type: v.literal('LineString'), coordinates: Line }),
      v.object({ type: v.picklist(['MultiLineString', 'Polygon']), coordinates: v.array(Line) }),
      v.object({ type: v.literal('MultiPolygon'), coordinates: v.array(v.array(Line)) }),
      v.object({ type: v.picklist(['MultiPoint', 'GeometryCollection']) }),
    ]),
  ),
});
const CollectionSchema = v.object({ timestamp: v.fallback(v.string(), ''), features: v.array(FeatureSchema) });

type Feature = v.InferOutput<typeof FeatureSchema>;
type Position = v.InferOutput<typeof Position>;

function parse(file: string): v.InferOutput<typeof CollectionSchema> {
  let json: unknown;
  try {
    json = JSON.parse(decodeBuffer(readFileSync(file), { defaultEncoding: 'utf-8' }));
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw badFile(file, `is not complete JSON (${error.message.replace(/\s+/g, ' ')}).`);
  }
  const result = v.safeParse(CollectionSchema, json, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const where = v.getDotPath(issue) ?? 'the top';
  throw badFile(file, `is not a GeoJSON FeatureCollection in longitude and latitude. At ${where}: ${issue.message}.`);
}

/**
 * GeoJSON has no node ids, so a position is its own id: the low 26 bits of each coordinate, negated to stay clear of
 * OSM's. Two places share one only if they lie a multiple of 6.7° apart, to the centimetre, on both axes.
 */
function nodeIdAt([lng, lat]: Position): number {
  const lowBits = (degrees: number) => Math.round(degrees * E7) & (2 ** 26 - 1);
  return -1 - (lowBits(lat) * 2 ** 26 + lowBits(lng));
}

function tagsOf({ properties }: Feature): Tags {
  const plain = Object.entries(properties).filter(([key, value]) => key[0] !== '@' && typeof value !== 'object');
  return Object.fromEntries(
    plain.map(([key, value]) => [key, typeof value === 'boolean' ? (value ? 'yes' : 'no') : String(value)]),
  );
}

function linesOf({ geometry }: Feature): Position[][] {
  if (geometry?.type === 'LineString') return [geometry.coordinates];
  if (geometry?.type === 'MultiLineString') return geometry.coordinates;
  if (geometry?.type === 'Polygon') return geometry.coordinates.slice(0, 1);
  if (geometry?.type === 'MultiPolygon') return geometry.coordinates.flatMap((rings) => rings.slice(0, 1));
  return [];
}

const osmWayId = ({ id, properties }: Feature) =>
  Number(/^w(?:ay\/)?(\d+)$/.exec(String(properties['@id'] ?? id))?.[1]);
const madeUpWayId = (nodeIds: number[]) => -1 - createHash('sha1').update(nodeIds.join()).digest().readUIntBE(0, 6);

/** Roads with OSM tags as their properties, as Overpass exports them. They join wherever they share a position. */
export function geoJsonSource(file: string, sizeBytes: number): OsmSource {
  if (sizeBytes > MAX_GEOJSON_MB * 1e6)
    throw badFile(file, `is over ${MAX_GEOJSON_MB} MB. Import an .osm.pbf instead.`);
  const { features, timestamp } = parse(file);
  const nodes = new Map<number, OsmData['nodes'][number]>();
  const addNode = (position: Position, tags?: Tags) => {
    const id = nodeIdAt(position);
    if (tags || !nodes.has(id)) nodes.set(id, { id, lat: position[1], lng: position[0], tags });
    return id;
  };
  const ways = features.flatMap((feature) => {
    const tags = tagsOf(feature);
    if (feature.geometry?.type === 'Point') addNode(feature.geometry.coordinates, tags);
    return linesOf(feature).map((line, part) => {
      const nodeIds = line.map((position) => addNode(position));
      return { id: (part === 0 && osmWayId(feature)) || madeUpWayId(nodeIds), nodeIds, tags };
    });
  });
  if (!ways.some(({ tags }) => tags.highway)) throw badFile(file, 'holds no roads: no line has a "highway" property.');
  return memorySource({ nodes: [...nodes.values()], ways, editedAtS: Date.parse(timestamp) / 1000 || 0 });
}
