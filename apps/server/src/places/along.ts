import { Refusal } from '@scenic/core/api/errors';
import { measureLine, type MeasuredLine, pointAt } from '@scenic/core/geo/line';
import { distanceM } from '@scenic/core/geo/measure';
import { decodePolyline } from '@scenic/core/geo/polyline';
import type { AlongRequest } from '@scenic/core/places/contract';
import { FUEL_GAP_M, type PoiAlong, type PoiCategory, type RefuelGap } from '@scenic/core/places/place';
import { refuelGaps } from '@scenic/core/places/refuelGaps';
import type { Span } from '@scenic/core/routing/directions';
import { type Detour, type DetoursRequest, LineIndex } from '@scenic/router';
import type { Db } from '../db/schema';
import { withOpenNow } from './openingHours';
import { type Circle, type PoiRow, selectPoisInCircles } from './queries';

const MAX_LINE_KM = 5000;
const CIRCLE_EVERY_M = 1500;

/** How far from the line, as the crow flies, a place is worth it. By road it may be twice that. */
const CORRIDOR_M: Record<PoiCategory, number> = {
  fuel: 2000,
  charger: 2000,
  cafe: 800,
  restaurant: 800,
  viewpoint: 800,
  parking: 300,
};

/** A town has hundreds of restaurants. Each stretch offers only its few nearest of a kind, so that none crowds the list. */
const THINNING = { stretches: 60, minStretchM: 500, keptPerStretch: 3, maxRefuelStretchM: 5000 };

/** What a missing name counts as when choosing them. */
const NAMELESS_M = 100;
/** Maps often hold a station both as a point and as its roof. */
const SAME_PLACE_M = 60;
const OUTDONE = { fromDetourM: 800, withinM: 4000 };

export interface PlacesAlong {
  results: PoiAlong[];
  gaps: RefuelGap[];
}

function circlesOver(line: MeasuredLine, { fromM, toM }: Span, corridorM: number): Circle[] {
  return Array.from({ length: Math.max(1, Math.ceil((toM - fromM) / CIRCLE_EVERY_M)) }, (_, i) => ({
    ...pointAt(line, fromM + (i + 0.5) * CIRCLE_EVERY_M),
    radiusM: corridorM + CIRCLE_EVERY_M / 2,
  }));
}

const isMappedTwice = (poi: PoiRow, other: PoiRow) =>
  (!poi.name || poi.name === other.name) && distanceM(poi, other) < SAME_PLACE_M;

function thinned(pois: readonly PoiRow[], index: LineIndex, stretchM: number): PoiRow[] {
  const stretches = new Map<string, PoiRow[]>();
  const nearestFirst = pois
    .map((poi) => ({ poi, ...index.nearest(poi) }))
    .filter(({ poi, offM }) => offM <= CORRIDOR_M[poi.category])
    .sort((a, b) => a.offM + (a.poi.name ? 0 : NAMELESS_M) - (b.offM + (b.poi.name ? 0 : NAMELESS_M)));
  for (const { poi, alongM } of nearestFirst) {
    const key = `${poi.category} ${Math.floor(alongM / stretchM)}`;
    const kept = stretches.get(key) ?? [];
    if (kept.length < THINNING.keptPerStretch && !kept.some((other) => isMappedTwice(poi, other))) {
      stretches.set(key, [...kept, poi]);
    }
  }
  return [...stretches.values()].flat();
}

/** Nobody drives far for fuel or parking when the same lies beside the road a little further on. */
function isOutdone(poi: PoiRow & Detour, ahead: readonly (PoiRow & Detour)[], position: number): boolean {
  if (poi.detourM < OUTDONE.fromDetourM || !['fuel', 'parking'].includes(poi.category)) return false;
  for (let i = position + 1; i < ahead.length && ahead[i].alongM - poi.alongM < OUTDONE.withinM; i++) {
    if (ahead[i].category === poi.category && ahead[i].detourM < poi.detourM / 3) return true;
  }
  return false;
}

export async function findPlacesAlong(
  db: Db,
  buildId: number,
  request: AlongRequest,
  findDetours: (request: DetoursRequest) => Promise<Detour[][]>,
): Promise<PlacesAlong> {
  const { polyline, vehicle, refuel } = request;
  const line = measureLine(decodePolyline(polyline));
  if (line.lengthM > MAX_LINE_KM * 1000) throw new Refusal('BAD_REQUEST', `The line is longer than ${MAX_LINE_KM} km.`);
  const rest = { fromM: Math.floor(Math.min(request.fromM, line.lengthM)), toM: Math.ceil(line.lengthM) };
  const listed = { fromM: rest.fromM, toM: Math.min(request.toM ?? Infinity, rest.toM) };

  const index = new LineIndex(line);
  const stretchM = Math.max(THINNING.minStretchM, (listed.toM - listed.fromM) / THINNING.stretches);
  const stations = await selectPoisInCircles(db, buildId, circlesOver(line, rest, CORRIDOR_M[refuel]), [refuel]);
  const others = await selectPoisInCircles(db, buildId, circlesOver(line, listed, CORRIDOR_M.cafe), [
    'cafe',
    'restaurant',
    'viewpoint',
    'parking',
  ]);
  const pois = [
    ...thinned(stations, index, Math.min(stretchM, THINNING.maxRefuelStretchM)),
    ...thinned(others, index, stretchM),
  ];

  const places = pois.map(({ lat, lng, category }) => ({ lat, lng, reachM: 2 * CORRIDOR_M[category] }));
  const detours = await findDetours({ polyline, vehicle, places });
  const ahead = pois
    .flatMap((poi, i) =>
      detours[i].map((detour) => ({
        ...poi,
        ...detour,
        alongM: Math.round(detour.alongM),
        detourM: Math.round(detour.detourM),
      })),
    )
    .filter(({ alongM }) => alongM >= rest.fromM)
    .sort((a, b) => a.alongM - b.alongM || a.detourM - b.detourM)
    .filter((poi, i, all) => !isOutdone(poi, all, i));

  // Where the map shows nothing at all beside the line, it is the map that is empty, and not the land.
  const isSurveyed = stations.length + others.filter(({ category }) => category !== 'parking').length > 0;
  return {
    results: ahead.filter(({ alongM }) => alongM <= listed.toM).map(withOpenNow),
    gaps: isSurveyed
      ? refuelGaps(
          ahead.filter(({ category }) => category === refuel),
          rest,
          FUEL_GAP_M[vehicle],
        )
      : [],
  };
}
