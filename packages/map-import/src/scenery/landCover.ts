import { haversineM } from '@scenic/core/geo/measure';
import { E7, type OsmArea, type OsmConsumer, type OsmWay, type Tags } from '../osm/types';
import { type LineE7, Raster } from './raster';

export const Cover = { woods: 1, freshWater: 2, coast: 4, works: 8 } as const;

/** From how many raster cells away each is part of the view. */
const SEEN_FROM = { river: 1, lake: 2, coast: 4 };
/** Anything with a shorter shore is a pond. */
const LAKE_SHORE_M = 900;

const isWoods = (tags: Tags): boolean => tags.natural === 'wood' || tags.landuse === 'forest';
const isWorks = (tags: Tags): boolean =>
  /^(industrial|commercial|retail|quarry|landfill|port)$/.test(tags.landuse ?? '');
const isRiver = (tags: Tags): boolean => /^(river|canal)$/.test(tags.waterway ?? '') && (tags.tunnel ?? 'no') === 'no';
const isOpenWater = (tags: Tags): boolean =>
  (tags.natural === 'water' && !/^(wastewater|basin|stream|ditch|drain)$/.test(tags.water ?? '')) ||
  tags.landuse === 'reservoir' ||
  tags.waterway === 'riverbank';

function lengthM({ latE7, lngE7 }: LineE7): number {
  let sumM = 0;
  for (let i = 1; i < latE7.length; i++) {
    sumM += haversineM(latE7[i - 1] / E7, lngE7[i - 1] / E7, latE7[i] / E7, lngE7[i] / E7);
  }
  return sumM;
}

/** Draws woods, waterside and industry onto a raster as the extracts are read, so that no outline has to be kept. */
export class LandCover implements OsmConsumer {
  readonly raster = new Raster();
  hasCoastline = false;

  wantsWay(tags: Tags): boolean {
    return tags.natural === 'coastline' || isRiver(tags);
  }

  way({ tags, parts }: OsmWay): void {
    const isCoast = tags.natural === 'coastline';
    this.hasCoastline ||= isCoast;
    for (const part of parts) {
      if (isCoast) this.raster.trace(part, SEEN_FROM.coast, Cover.coast);
      else this.raster.trace(part, SEEN_FROM.river, Cover.freshWater);
    }
  }

  wantsArea(tags: Tags): boolean {
    return isWoods(tags) || isWorks(tags) || isOpenWater(tags);
  }

  area({ tags, rings }: OsmArea): void {
    if (isWoods(tags)) return this.raster.fill(rings, Cover.woods);
    if (isWorks(tags)) return this.raster.fill(rings, Cover.works);
    for (const ring of rings) {
      if (lengthM(ring) >= LAKE_SHORE_M) this.raster.trace(ring, SEEN_FROM.lake, Cover.freshWater);
    }
  }
}
