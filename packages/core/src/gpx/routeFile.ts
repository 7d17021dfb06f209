import type { LatLng } from '../geo/latLng';
import type { Waypoint } from '../routing/directions';
import { badFile } from './schema';

export interface FilePoint extends LatLng {
  heightM?: number;
  atMs?: number;
}

/** What a GPX or KML file says about one drive. */
export interface RouteFile {
  readonly name: string | undefined;
  /** Each has two or more points. Nothing is known of the way from one segment to the next. */
  readonly segments: readonly FilePoint[][];
  readonly waypoints: readonly Waypoint[];
}

/** Reads one format from a stream of elements. Names are in lower case and have no namespace prefix. */
export interface FormatReader {
  open(name: string, parent: string, attributes: Record<string, string>): void;
  close(name: string, parent: string, text: string): void;
  finish(): RouteFile;
}

export const isLine = (points: readonly LatLng[]): boolean =>
  points.some(({ lat, lng }) => lat !== points[0].lat || lng !== points[0].lng);

/** Programs in many locales write a decimal comma. A blank is not zero. */
export function parseDecimal(text: string | undefined): number | undefined {
  const value = text?.trim() ? Number(text.replace(',', '.')) : NaN;
  return Number.isFinite(value) ? value : undefined;
}

export function parsePoint(latText: string | undefined, lngText: string | undefined): FilePoint {
  const [lat, lng] = [parseDecimal(latText), parseDecimal(lngText)];
  if (lat === undefined || lng === undefined || Math.abs(lat) > 90 || Math.abs(lng) > 180) {
    const show = (text = '') => JSON.stringify(text.slice(0, 30));
    throw badFile(
      'badPoint',
      `A point has latitude ${show(latText)} and longitude ${show(lngText)}, which is no place`,
    );
  }
  return { lat, lng };
}

export function parseTimeMs(text: string): number | undefined {
  // GPX times are UTC even where the Z is left off.
  const atMs = Date.parse(/T[\d:.]+$/.test(text) ? `${text}Z` : text);
  return Number.isNaN(atMs) ? undefined : atMs;
}
