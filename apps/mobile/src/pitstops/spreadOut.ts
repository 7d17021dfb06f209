import { type Bounds, isInBounds, type LatLng } from '@scenic/core/geo/latLng';
import { distanceM } from '@scenic/core/geo/measure';

/** About this many markers fit side by side across a map. */
const MARKERS_ACROSS = 12;
/** Each marker is a view of its own. */
const MAX_MARKERS = 80;

/** The places that get a marker: earlier ones win over those that they would cover, until the driver zooms in. */
export function spreadOut<Place extends LatLng>(places: readonly Place[], view: Bounds): Place[] {
  const [west, south, east, north] = view;
  const apartM = distanceM({ lat: south, lng: west }, { lat: north, lng: east }) / MARKERS_ACROSS;
  const inViewFirst = [true, false].flatMap((isIn) => places.filter((place) => isInBounds(place, view) === isIn));
  const kept: Place[] = [];
  for (const place of inViewFirst) {
    if (kept.length < MAX_MARKERS && kept.every((other) => distanceM(place, other) >= apartM)) kept.push(place);
  }
  return kept;
}
