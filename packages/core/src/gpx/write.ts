import type { FeatureCollection } from 'geojson';
import type { LatLng } from '../geo/latLng';
import { measureLine } from '../geo/line';
import { decodePolyline } from '../geo/polyline';
import { type Directions, ELEVATION_STEP_M } from '../routing/directions';
import type { FilePoint } from './routeFile';

export const GPX_MEDIA_TYPE = 'application/gpx+xml';

const CREDIT = { author: 'OpenStreetMap contributors', licence: 'https://www.openstreetmap.org/copyright' };

/** XML has no way to write most control characters, or half a surrogate pair. */
const escapeXml = (text: string): string =>
  text.replace(/[\p{Cc}\p{Cs}\ufffe\uffff]/gu, ' ').replace(/[<>&"']/g, (char) => `&#${char.charCodeAt(0)};`);

function heightAt({ elevation }: Directions, atM: number): number | undefined {
  const sample = atM / ELEVATION_STEP_M;
  const i = Math.min(Math.floor(sample), elevation.length - 1);
  const before = elevation[i] ?? undefined;
  return before === undefined
    ? undefined
    : Math.round((before + ((elevation[i + 1] ?? before) - before) * (sample - i)) * 10) / 10;
}

/** The line with its heights, cut where an imported track jumps. */
function segmentsOf(directions: Directions): FilePoint[][] {
  const { points, pointAtM } = measureLine(decodePolyline(directions.polyline));
  const cutsM = (directions.gaps ?? []).map(({ fromM, toM }) => (fromM + toM) / 2);
  const segments: FilePoint[][] = [[]];
  points.forEach((point, i) => {
    if (pointAtM[i] > cutsM[segments.length - 1]) segments.push([]);
    segments[segments.length - 1].push({ ...point, heightM: heightAt(directions, pointAtM[i]) });
  });
  return segments;
}

const stopsOf = ({ waypoints }: Directions) => waypoints.filter(({ shaping }) => !shaping);
const position = ({ lat, lng }: LatLng) => `lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"`;
const element = (tag: string, value: string | number | undefined) =>
  value === undefined ? '' : `<${tag}>${escapeXml(String(value))}</${tag}>`;

/** GPX 1.1: a track, which no device recalculates, and the start, stops and end as waypoints. */
export function toGpx(directions: Directions, name: string): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Scenic Driving Route" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${element('name', name)}<copyright author="${CREDIT.author}">${element('license', CREDIT.licence)}</copyright></metadata>`,
    ...stopsOf(directions).map((stop) => `<wpt ${position(stop)}>${element('name', stop.name)}</wpt>`),
    `<trk>${element('name', name)}`,
    ...segmentsOf(directions).flatMap((points) => [
      '<trkseg>',
      ...points.map((point) => `<trkpt ${position(point)}>${element('ele', point.heightM)}</trkpt>`),
      '</trkseg>',
    ]),
    '</trk>',
    '</gpx>\n',
  ].join('\n');
}

/** The line with its figures, then a point for the start, each stop and the end. */
export function toGeoJson(directions: Directions, name: string): FeatureCollection {
  const { lengthKm, durationS, ascentM, difficulty, roadTypes } = directions;
  const lines = segmentsOf(directions).map((points) => points.map(({ lat, lng }) => [lng, lat]));
  return {
    type: 'FeatureCollection',
    features: [
      {
        type: 'Feature',
        properties: { name, lengthKm, durationS, ascentM, difficulty, roadTypes, attribution: `© ${CREDIT.author}` },
        geometry:
          lines.length > 1
            ? { type: 'MultiLineString', coordinates: lines }
            : { type: 'LineString', coordinates: lines[0] },
      },
      ...stopsOf(directions).map(({ lat, lng, name: stopName, atM }) => ({
        type: 'Feature' as const,
        properties: { name: stopName ?? null, atM },
        geometry: { type: 'Point' as const, coordinates: [lng, lat] },
      })),
    ],
  };
}
