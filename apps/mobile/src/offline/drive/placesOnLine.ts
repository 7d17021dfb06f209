import type { LatLng } from '@scenic/core/geo/latLng';
import { type MeasuredLine, segmentAt } from '@scenic/core/geo/line';
import type { PoiAlong } from '@scenic/core/places/place';

const keyOf = ({ lat, lng }: LatLng) => `${lat} ${lng}`;

function nearestPoint(line: MeasuredLine, atM: number): LatLng {
  const i = segmentAt(line, atM);
  return line.points[atM - line.pointAtM[i] <= line.pointAtM[i + 1] - atM ? i : i + 1];
}

/**
 * Carries places over from the line they were listed for to one that shares roads with it, such as a reroute. Lines
 * keep their roads' nodes, so a place is listed wherever the new line has the node at which one leaves for it.
 */
export function placesOnLine(places: readonly PoiAlong[], listedFor: MeasuredLine, line: MeasuredLine): PoiAlong[] {
  const leftAt = new Map<string, Map<string, PoiAlong>>();
  for (const place of places) {
    const key = keyOf(nearestPoint(listedFor, place.alongM));
    leftAt.set(key, (leftAt.get(key) ?? new Map<string, PoiAlong>()).set(place.placeId, place));
  }
  return line.points.flatMap((point, i) =>
    [...(leftAt.get(keyOf(point))?.values() ?? [])].map((place) => ({
      ...place,
      alongM: Math.round(line.pointAtM[i]),
      // That was at the time of the download.
      openNow: null,
    })),
  );
}
