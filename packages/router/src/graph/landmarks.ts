import type { LatLng } from '@scenic/core/geo/latLng';
import { E7, NO_HEIGHT, type RoadGraph } from './roadGraph';
import { textAt } from './texts';

export const LANDMARK_KINDS = ['pass', 'viewpoint', 'fuel', 'city', 'town', 'village', 'hamlet'] as const;
export type LandmarkKind = (typeof LANDMARK_KINDS)[number];

/** Something that a segment passes. Each segment near it lists it, with the same position. */
export interface Landmark extends LatLng {
  readonly kind: LandmarkKind;
  readonly name: string | undefined;
  /** As stated on the map. */
  readonly heightM: number | undefined;
  /** The nearest place on the segment, from its first point, and how far from it the landmark lies. */
  readonly alongM: number;
  readonly offM: number;
}

/** Rows of a segment run from `segmentFirstLandmark[segment]` to just before that of the next. */
export const landmarkAt = (graph: RoadGraph, row: number): Landmark => ({
  kind: LANDMARK_KINDS[graph.landmarkKind[row]],
  name: textAt(graph, graph.landmarkName[row]),
  lat: graph.landmarkLatE7[row] / E7,
  lng: graph.landmarkLngE7[row] / E7,
  heightM: graph.landmarkHeightM[row] === NO_HEIGHT ? undefined : graph.landmarkHeightM[row],
  alongM: graph.landmarkAlongM[row],
  offM: graph.landmarkOffM[row],
});
