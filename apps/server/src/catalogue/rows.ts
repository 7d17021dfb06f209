import { decodePolyline } from '@scenic/core/geo/polyline';
import { wordsOf } from '@scenic/core/places/words';
import type { RegionsAt } from '@scenic/map-import';
import type { FoundDrive } from '@scenic/router';
import { regionsOf } from '../accounts/regions';
import { anchorColumns, lineColumns, type NewRoute } from '../routes/lineColumns';
import type { CatalogueEntry } from './content';
import type { Resolution } from './resolve';

/** After every curated route. */
const FIRST_FOUND_RANK = 10_000;

/** The words of each label are run together, so that `cs340` and `cs 340` both find `CS-340`. */
function searchTextOf(labels: (string | undefined)[]): string {
  const words = labels.map((label) => wordsOf(label ?? ''));
  return [...new Set(words.map((label) => label.join('')))].join(' ');
}

export function curatedRow(entry: CatalogueEntry, resolution: Resolution): NewRoute {
  const { id, name, names, rank, countries, region, mapRegion, anchors, roads, difficulty, roadTypes, season } = entry;
  const heldBecause = resolution.status === 'heldBack' ? resolution.because : null;
  return {
    id,
    source: 'curated',
    visibility: 'public',
    listed: heldBecause === null,
    heldBecause,
    rank,
    name,
    names: JSON.stringify(names),
    descriptions: JSON.stringify(entry.description),
    searchText: searchTextOf([name, ...Object.values(names), ...roads, ...anchors.map((anchor) => anchor.name)]),
    countries,
    region,
    mapRegion,
    difficulty,
    roadTypes,
    season: season && JSON.stringify(season),
    ...(resolution.status === 'resolved'
      ? lineColumns({ ...resolution.directions, difficulty, roadTypes })
      : anchorColumns(anchors, entry.lengthKm)),
  };
}

/** The region of the drive's middle, at the level that drivers pick their own from. */
function regionOf({ polyline, countries }: FoundDrive['directions'], regionsAt: RegionsAt): string | null {
  const points = decodePolyline(polyline);
  const around = regionsAt(points[points.length >> 1]);
  return countries.flatMap(regionsOf).find(({ code }) => around.includes(code))?.code ?? null;
}

export function foundRow({ id, name, directions }: FoundDrive, place: number, regionsAt: RegionsAt): NewRoute {
  const { countries, difficulty, roadTypes, steps, highlights } = directions;
  const along = [...steps.flatMap((step) => [step.name, step.ref]), ...highlights.map((highlight) => highlight.name)];
  return {
    id,
    source: 'found',
    visibility: 'public',
    listed: true,
    rank: FIRST_FOUND_RANK + place,
    name,
    searchText: searchTextOf([name, ...along]),
    countries,
    region: regionOf(directions, regionsAt),
    difficulty,
    roadTypes,
    ...lineColumns(directions),
  };
}
