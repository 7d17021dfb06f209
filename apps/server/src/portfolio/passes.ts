import { iso1A2Code } from '@rapideditor/country-coder';
import { type MeasuredLine, projectOntoSegment } from '@scenic/core/geo/line';
import { boundsOf, isInBounds } from '@scenic/core/geo/latLng';
import { M_PER_DEG_LAT } from '@scenic/core/geo/measure';
import type { CollectedPass, Pass } from '@scenic/core/portfolio/contract';
import type { MapBuild } from '../maps/builds';
import type { Services } from '../services';

/** The map may put a pass 60 m from its road, and a fix has its own error. */
const CROSSED_WITHIN_M = 90;
/** A longer step between fixes is likely the tunnel under the pass. */
const MAX_STEP_M = 1000;

type MapServices = Pick<Services, 'map' | 'routing'>;

const passesByBuild = new WeakMap<MapBuild, Pass[]>();

export async function passesOnMap({ map, routing }: MapServices): Promise<Pass[]> {
  const build = map.current();
  if (!build) return [];
  if (!passesByBuild.has(build)) {
    const passes = (await routing.run('passes', 'roadPasses')).map(({ name, lat, lng, heightM }): Pass => {
      // Names repeat across a mountain range, and a newer map may move a pass by a few metres.
      const key = `${name} ${lat.toFixed(1)} ${lng.toFixed(1)}`;
      return { key, name, lat, lng, country: iso1A2Code([lng, lat]), elevationM: heightM ?? null };
    });
    passesByBuild.set(build, [...new Map(passes.map((pass) => [pass.key, pass])).values()]);
  }
  return passesByBuild.get(build)!;
}

export function passesCrossed(passes: Pass[], track: MeasuredLine): Pass[] {
  const marginDeg = MAX_STEP_M / M_PER_DEG_LAT;
  const [west, south, east, north] = boundsOf(track.points);
  const isCrossed = (pass: Pass) =>
    track.points.some(
      ({ lat }, i) =>
        Math.abs(lat - pass.lat) < marginDeg &&
        track.pointAtM[i + 1] - track.pointAtM[i] <= MAX_STEP_M &&
        projectOntoSegment(track, i, pass).offM <= CROSSED_WITHIN_M,
    );
  return passes
    .filter((pass) => isInBounds(pass, [west - marginDeg, south - marginDeg, east + marginDeg, north + marginDeg]))
    .filter(isCrossed);
}

export const PASS_COLUMNS = ['key', 'drivePasses.name', 'country', 'lat', 'lng', 'elevationM'] as const;

/** Highest first. */
export async function readPassCollection(services: Services, userId: string): Promise<CollectedPass[]> {
  const crossed = await services.db
    .selectFrom('drivePasses')
    .innerJoin('drives', 'drives.id', 'drivePasses.driveId')
    .select([...PASS_COLUMNS, 'startedAt'])
    .distinctOn('key')
    .where('userId', '=', userId)
    .orderBy('key')
    .orderBy('startedAt')
    .execute();
  const all = new Map<string, CollectedPass>();
  for (const pass of await passesOnMap(services)) all.set(pass.key, { ...pass, crossedAt: null });
  for (const { startedAt, ...pass } of crossed) all.set(pass.key, { ...pass, crossedAt: startedAt.toISOString() });
  return [...all.values()].sort((a, b) => (b.elevationM ?? 0) - (a.elevationM ?? 0) || a.name.localeCompare(b.name));
}
