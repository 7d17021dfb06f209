import { measureLine } from '@scenic/core/geo/line';
import { decodePolyline } from '@scenic/core/geo/polyline';
import type { AlongRequest } from '@scenic/core/places/contract';
import { FUEL_GAP_M } from '@scenic/core/places/place';
import { refuelGaps } from '@scenic/core/places/refuelGaps';
import type { PoisAlong } from '../../places/usePoisAlong';
import { downloadCovering, downloaded } from '../download/downloads';
import { placesOnLine } from './placesOnLine';

/** A long way back to the line may lie outside the download. */
const LEAST_SHARE = 0.8;

/** What the server would list, from a download of the line. Undefined if there is none. */
export async function downloadedPlaces(request: AlongRequest): Promise<PoisAlong | undefined> {
  const { polyline, fromM, toM = Infinity, refuel, vehicle } = request;
  const id = downloadCovering(polyline, LEAST_SHARE)?.id;
  const [route, places] = id ? await Promise.all([downloaded.routes.get(id), downloaded.places.get(id)]) : [];
  if (!route || !places) return undefined;

  const [listedFor, line] = [route.directions.polyline, polyline].map((text) => measureLine(decodePolyline(text)));
  const ahead = placesOnLine(places, listedFor, line).filter(({ alongM }) => alongM >= fromM);
  const stations = ahead.filter(({ category }) => category === refuel);
  // With no station at all, the map may have none or the download was for another fuel.
  const knowsStations = places.some(({ category }) => category === refuel);
  return {
    results: ahead.filter(({ alongM }) => alongM <= toM),
    gaps: knowsStations ? refuelGaps(stations, { fromM, toM: line.lengthM }, FUEL_GAP_M[vehicle]) : [],
    isDownloaded: true,
  };
}
