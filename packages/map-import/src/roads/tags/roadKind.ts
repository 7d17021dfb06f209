import { Access, CLOSED_TO_ALL, RoadClass, SegmentFlag } from '@scenic/router';
import type { Tags } from '../../osm/types';
import { accessRules, bestAccess, type Direction } from './access';
import { segmentFlagsOf } from './flags';
import { onewayRules } from './oneway';
import { isPath, roadClassOf } from './roadClass';
import { cruiseKmh } from './speed';
import { speedLimitKmh } from './speedLimit';
import { type Permission, permissionOf } from './timetable';

export interface RoadDirection extends Permission {
  readonly isWrongWay: boolean;
  readonly limitKmh: number;
  readonly cruiseKmh: number;
}

/** All that a way's tags say about driving on it. Thousands of ways share each kind. */
export interface RoadKind {
  readonly roadClass: RoadClass;
  readonly flags: number;
  /** Along the way, then against it. */
  readonly directions: readonly RoadDirection[];
}

const DIRECTIONS: Direction[] = ['forward', 'backward'];

function usualAccess(tags: Tags, roadClass: RoadClass, flags: number): Access {
  // Most ferries on the map carry only people, and those for vehicles say so or name the road that they continue.
  if (roadClass === RoadClass.ferry) {
    const continuesRoad = roadClassOf({ highway: tags.ferry }) !== undefined;
    return continuesRoad || tags.route === 'shuttle_train' ? Access.open : Access.closed;
  }
  if (isPath(tags) || tags.service === 'emergency_access' || tags.smoothness === 'impassable') return Access.closed;
  // A paved farm track is no through road either.
  return roadClass === RoadClass.track && !(flags & SegmentFlag.unpaved) ? Access.destinationOnly : Access.open;
}

/** Undefined if the way has no place in the graph. A closed street has one, since drivers see it at junctions. */
export function roadKindOf(tags: Tags): RoadKind | undefined {
  const roadClass = roadClassOf(tags);
  if (roadClass === undefined) return undefined;
  const limitsKmh = DIRECTIONS.map((direction) => speedLimitKmh(tags, direction));
  const flags = segmentFlagsOf(tags, roadClass, Math.max(...limitsKmh));
  const usual = usualAccess(tags, roadClass, flags);
  const needsVehicleTag = isPath(tags) || (roadClass === RoadClass.ferry && usual === Access.closed);

  const directions = DIRECTIONS.map((direction, i) => ({
    ...permissionOf((vehicle) => [
      ...accessRules(tags, { vehicle, usual, direction, needsVehicleTag }),
      ...onewayRules(tags, vehicle, direction),
    ]),
    isWrongWay: bestAccess([{ access: Access.open }, ...onewayRules(tags, 'car', direction)]) === Access.closed,
    limitKmh: limitsKmh[i],
    cruiseKmh: cruiseKmh(tags, roadClass, flags, limitsKmh[i]),
  }));
  if (roadClass >= RoadClass.service && directions.every(({ atBest }) => atBest === CLOSED_TO_ALL)) return undefined;
  return { roadClass, flags, directions };
}

const DRIVING_KEY =
  /^(highway|route|ferry|area|junction|service|access|vehicle|motor|oneway|seasonal|surface|smoothness|tracktype|maxspeed|zone:|source:maxspeed|lanes$|lit$|sidewalk$|tunnel$|bridge$|toll)/;

/** The tags that `roadKindOf` reads. Ways that agree in these are parsed once. */
export const isDrivingKey = (key: string): boolean => DRIVING_KEY.test(key);
