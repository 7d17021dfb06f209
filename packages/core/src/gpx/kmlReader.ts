import type { Waypoint } from '../routing/directions';
import { type FilePoint, type FormatReader, isLine, parseDecimal, parsePoint, parseTimeMs } from './routeFile';

/** KML writes a height of 0 for a line that lies on the ground. */
const toPoint = ([lng, lat, height]: string[]): FilePoint => ({
  ...parsePoint(lat, lng),
  heightM: parseDecimal(height) || undefined,
});

const parseCoordinates = (text: string): FilePoint[] =>
  text
    .replace(/\s+/g, ' ')
    .replace(/ ?, ?/g, ',')
    .split(' ')
    .filter(Boolean)
    .map((tuple) => toPoint(tuple.split(',')));

export function createKmlReader(): FormatReader {
  const segments: FilePoint[][] = [];
  const waypoints: Waypoint[] = [];
  const lineNames: (string | undefined)[] = [];
  let fileName: string | undefined;
  let placemark: { name?: string; point?: FilePoint; hasLine?: boolean } = {};
  let track: FilePoint[] = [];
  let timesMs: (number | undefined)[] = [];

  function addSegment(points: FilePoint[]) {
    if (!isLine(points)) return;
    segments.push(points);
    placemark.hasLine = true;
  }

  return {
    open(name) {
      if (name === 'placemark') placemark = {};
      else if (name === 'track') [track, timesMs] = [[], []];
    },

    close(name, parent, text) {
      if (name === 'name' && text) {
        if (parent === 'placemark') placemark.name = text;
        else if (parent === 'document' || parent === 'folder') fileName ??= text;
      } else if (name === 'coordinates') {
        if (parent === 'linestring') addSegment(parseCoordinates(text));
        else if (parent === 'point') placemark.point = parseCoordinates(text).at(0);
      } else if (name === 'coord' && text) track.push(toPoint(text.split(/\s+/)));
      else if (name === 'when' && parent === 'track') timesMs.push(parseTimeMs(text));
      else if (name === 'track') addSegment(track.map((point, i) => ({ ...point, atMs: timesMs[i] })));
      else if (name === 'placemark') {
        const { point, hasLine } = placemark;
        if (hasLine) lineNames.push(placemark.name);
        else if (point) waypoints.push({ lat: point.lat, lng: point.lng, name: placemark.name });
      }
    },

    finish: () => ({
      name: lineNames.length > 1 ? (fileName ?? lineNames[0]) : (lineNames[0] ?? fileName),
      segments,
      waypoints,
    }),
  };
}
