import { measureLine } from '@scenic/core/geo/line';
import { decodePolyline } from '@scenic/core/geo/polyline';
import type { Directions } from '@scenic/core/routing/directions';
import { sliceDirections } from '@scenic/core/routing/slice';
import type { DriveRequest } from './useStartDrive';

/** The whole line, or what a resumed drive has left of it, without the stops that are done or skipped. */
export function stillToDrive({ plan: { directions }, resumes }: DriveRequest): Directions {
  if (!resumes) return directions;
  const { alongM, doneStopsAtM } = resumes.snapshot;
  const line = measureLine(decodePolyline(directions.polyline));
  const waypoints = directions.waypoints.filter(({ atM }) => !doneStopsAtM.includes(atM));
  return sliceDirections({ ...directions, waypoints }, line, { fromM: alongM ?? 0, toM: line.lengthM });
}

/** A detour replaces what is still to drive, so a resumed drive stands at its start, and keeps its record. */
export function onDetour({ plan, mode, resumes }: DriveRequest, directions: Directions): DriveRequest {
  const alongM = resumes?.snapshot.alongM == null ? null : 0;
  return {
    plan: { ...plan, directions },
    mode,
    resumes: resumes && { ...resumes, snapshot: { ...resumes.snapshot, alongM, doneStopsAtM: [] } },
  };
}
