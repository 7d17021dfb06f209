import { RoadClass, SegmentFlag } from '@scenic/router';
import type { Tags } from '../../osm/types';
import { surfaceOf } from './surface';

const isYes = (value: string | undefined): boolean => value !== undefined && value !== 'no';
const TOWN_LIMIT_KMH = 50;

function isBuiltUp(tags: Tags, roadClass: RoadClass, limitKmh: number): boolean {
  if (roadClass === RoadClass.residential || roadClass === RoadClass.livingStreet) return true;
  if (limitKmh > 0) return limitKmh <= TOWN_LIMIT_KMH;
  return (tags.lit === 'yes' && !isYes(tags.tunnel)) || /^(both|left|right|yes)$/.test(tags.sidewalk ?? '');
}

export function segmentFlagsOf(tags: Tags, roadClass: RoadClass, limitKmh: number): number {
  const isFerry = roadClass === RoadClass.ferry;
  const surface = isFerry ? 'smooth' : surfaceOf(tags);
  const holds: Record<Exclude<keyof typeof SegmentFlag, 'island' | 'trafficLights'>, boolean> = {
    link: tags.highway?.endsWith('_link') ?? false,
    roundabout: tags.junction === 'roundabout' || tags.junction === 'circular',
    tunnel: isYes(tags.tunnel) && tags.tunnel !== 'building_passage',
    bridge: isYes(tags.bridge),
    toll: isYes(tags['toll:motorcar'] ?? tags['toll:motor_vehicle'] ?? tags.toll),
    unpaved: surface === 'unpaved',
    rough: surface === 'rough',
    driveway: /^(driveway|parking_aisle|drive-through)$/.test(tags.service ?? ''),
    motorway: roadClass === RoadClass.motorway || tags.motorroad === 'yes',
    builtUp: isBuiltUp(tags, roadClass, limitKmh),
    ferry: isFerry,
  };
  let flags = 0;
  for (const name in holds) if (holds[name as keyof typeof holds]) flags |= SegmentFlag[name as keyof typeof holds];
  return flags;
}
