import { RoadClass, SegmentFlag } from '@scenic/router';
import type { Tags } from '../../osm/types';

/** Cruising speeds on a straight, level road, by class. */
const CRUISE_KMH: Record<RoadClass, { usual: number; builtUp: number; link: number; most: number }> = {
  [RoadClass.motorway]: { usual: 108, builtUp: 100, link: 55, most: 118 },
  [RoadClass.trunk]: { usual: 88, builtUp: 65, link: 50, most: 105 },
  [RoadClass.primary]: { usual: 70, builtUp: 48, link: 40, most: 88 },
  [RoadClass.secondary]: { usual: 59, builtUp: 43, link: 35, most: 78 },
  [RoadClass.tertiary]: { usual: 47, builtUp: 38, link: 30, most: 64 },
  [RoadClass.unclassified]: { usual: 35, builtUp: 30, link: 30, most: 44 },
  [RoadClass.residential]: { usual: 27, builtUp: 27, link: 27, most: 31 },
  [RoadClass.livingStreet]: { usual: 10, builtUp: 10, link: 10, most: 15 },
  [RoadClass.service]: { usual: 16, builtUp: 16, link: 16, most: 22 },
  [RoadClass.track]: { usual: 18, builtUp: 18, link: 18, most: 22 },
  [RoadClass.ferry]: { usual: 18, builtUp: 18, link: 18, most: 18 },
};

/** Traffic, crossings and side roads keep the average below the limit, the more so on lesser roads. */
const SHARE_OF_LIMIT = [0.92, 0.92, 0.9, 0.86, 0.8, 0.74, 0.74, 0.74, 0.74, 0.74, 1];
const CAP_KMH = { unpaved: 25, rough: 32, singleTrack: 40, roundabout: 40 };
const SLOWEST_KMH = 5;

/** The speed before bends, gradient and junctions take their share. It never exceeds a stated limit. */
export function cruiseKmh(tags: Tags, roadClass: RoadClass, flags: number, limitKmh: number): number {
  const { usual, builtUp, link, most } = CRUISE_KMH[roadClass];
  const isLink = flags & SegmentFlag.link;
  let kmh = isLink ? link : flags & SegmentFlag.builtUp ? builtUp : usual;
  if (limitKmh > 0) kmh = Math.min(limitKmh * SHARE_OF_LIMIT[roadClass], isLink ? 1.4 * link : most);
  else if (tags.maxspeed === 'none' && !isLink) kmh = most;

  if (flags & SegmentFlag.unpaved) kmh = Math.min(kmh, CAP_KMH.unpaved);
  if (flags & SegmentFlag.rough) kmh = Math.min(kmh, CAP_KMH.rough);
  if (flags & SegmentFlag.roundabout) kmh = Math.min(kmh, CAP_KMH.roundabout);
  if (tags.lanes === '1' && (tags.oneway ?? 'no') === 'no' && !isLink) kmh = Math.min(kmh, CAP_KMH.singleTrack);
  return Math.max(SLOWEST_KMH, Math.round(kmh));
}

/** A ferry's `duration`: `45`, `1:30`, `01:30:00` or `PT1H30M`. */
export function crossingS({ duration = '' }: Tags): number | undefined {
  const [, hours = '0', minutes = '0', seconds = '0'] =
    /^(?:(\d+):)?(\d+)(?::(\d+))?$/.exec(duration) ?? /^PT(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?$/.exec(duration) ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds) || undefined;
}
