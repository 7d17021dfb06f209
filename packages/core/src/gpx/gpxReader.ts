import type { Waypoint } from '../routing/directions';
import { MAX_STOPS } from '../routing/requests';
import { type FilePoint, type FormatReader, isLine, parseDecimal, parsePoint, parseTimeMs } from './routeFile';

interface Line {
  name?: string;
  readonly segments: FilePoint[][];
}

interface RoutePoint extends Waypoint {
  isVia?: boolean;
}

/** Planners list every turn as a named route point, so only marked ones, or those of a short list, are stops. */
function stopsAmong(points: readonly RoutePoint[]): Waypoint[] {
  const isShort = points.length <= MAX_STOPS + 2;
  return points
    .filter(({ isVia, shaping, name }) => isVia || (isShort && name && !shaping))
    .map(({ lat, lng, name }) => ({ lat, lng, name }));
}

const withLines = (lines: readonly Line[]): Line[] =>
  lines.map((line) => ({ ...line, segments: line.segments.filter(isLine) })).filter(({ segments }) => segments.length);

export function createGpxReader(): FormatReader {
  const tracks: Line[] = [];
  const routes: Line[] = [];
  const waypoints: Waypoint[] = [];
  const routePoints: RoutePoint[] = [];
  let fileName: string | undefined;
  let line: Line = { segments: [] };
  let segment: FilePoint[] = [];
  let point: FilePoint | undefined;
  let named: RoutePoint | undefined;

  return {
    open(name, _parent, { lat, lon }) {
      if (name === 'trk' || name === 'rte') {
        segment = [];
        line = { segments: [segment] };
        (name === 'trk' ? tracks : routes).push(line);
      } else if (name === 'trkseg') {
        segment = [];
        line.segments.push(segment);
      } else if (name === 'trkpt') {
        point = parsePoint(lat, lon);
        segment.push(point);
      } else if (name === 'rtept') {
        point = parsePoint(lat, lon);
        segment.push(point);
        named = { ...point };
        routePoints.push(named);
      } else if (name === 'rpt') {
        // Garmin keeps a route's shape in extensions, after the point that each stretch starts from.
        segment.push(parsePoint(lat, lon));
      } else if (name === 'wpt') {
        named = parsePoint(lat, lon);
        waypoints.push(named);
      } else if (name === 'viapoint' && named) named.isVia = true;
      else if (name === 'shapingpoint' && named) named.shaping = true;
    },

    close(name, parent, text) {
      if (name === 'name' && text) {
        if (parent === 'trk' || parent === 'rte') line.name = text;
        else if (parent === 'gpx' || parent === 'metadata') fileName = text;
        else if (named && (parent === 'wpt' || parent === 'rtept')) named.name = text;
      } else if (point && (parent === 'trkpt' || parent === 'rtept')) {
        if (name === 'ele') point.heightM = parseDecimal(text);
        else if (name === 'time') point.atMs = parseTimeMs(text);
      }
    },

    finish() {
      // A file with both holds the same drive twice, and the track is the more exact.
      const recorded = withLines(tracks);
      const lines = recorded.length > 0 ? recorded : withLines(routes);
      const lineName = lines.find(({ name }) => name)?.name;
      return {
        name: lines.length > 1 ? (fileName ?? lineName) : (lineName ?? fileName),
        segments: lines.flatMap(({ segments }) => segments),
        waypoints: [...stopsAmong(routePoints), ...waypoints],
      };
    },
  };
}
