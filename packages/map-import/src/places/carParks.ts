import { distanceM } from '@scenic/core/geo/measure';
import type { OsmWay, Tags } from '../osm/types';
import { type Disc, indexDiscs } from './discs';
import { isClosedToPublic } from './kinds';
import { clusterByCell, discAround, nearestTo, pointsOf } from './shapes';

/** About 60 m: aisles this close belong to one car park. */
const AISLE_CELL_DEG = 0.0006;
const MIN_AISLES = 3;

export interface CarPark extends Disc {
  readonly capacity?: number;
  readonly isFree?: boolean;
}

export const isAisle = (tags: Tags): boolean => tags.service === 'parking_aisle' && !isClosedToPublic(tags);

/** The car parks that the map draws, or, on a map of roads alone, those that its aisles imply. */
export class CarParks {
  readonly mapped: CarPark[] = [];
  private readonly aisles: (Disc & { wayId: number })[] = [];

  add(disc: Disc, { capacity = '', fee }: Tags): void {
    this.mapped.push({
      ...disc,
      capacity: /^\d{1,5}$/.test(capacity) ? Number(capacity) : undefined,
      isFree: fee === 'no',
    });
  }

  addAisle({ id, parts }: OsmWay): void {
    this.aisles.push({ ...discAround(parts.flatMap(pointsOf)), wayId: id });
  }

  /** Where car parks are mapped, aisles without one are mostly private yards. */
  implied(): (Disc & { wayId: number })[] {
    if (this.mapped.length * 100 > this.aisles.length) return [];
    const mappedAround = indexDiscs(this.mapped);
    return clusterByCell(this.aisles, AISLE_CELL_DEG)
      .filter((aisles) => aisles.length >= MIN_AISLES)
      .map((aisles) => ({
        ...nearestTo(discAround(aisles), aisles),
        wayId: aisles.reduce((lowest, { wayId }) => Math.min(lowest, wayId), Infinity),
      }))
      .filter((park) => !mappedAround(park, 100).some((other) => distanceM(park, other) < other.radiusM + 100));
  }
}
