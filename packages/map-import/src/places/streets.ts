import type { LatLng } from '@scenic/core/geo/latLng';
import { measureLine, pointAt } from '@scenic/core/geo/line';
import { houseKeyOf, wordsOf } from '@scenic/core/places/words';
import { createHash } from 'node:crypto';
import { E7, type OsmWay, type Tags } from '../osm/types';
import { groupBy, Growing, Numbering } from '../roads/growing';
import { cleanText, otherNamesOf } from './details';
import { importanceOf } from './kinds';
import type { House, OtherNames, PlaceRow } from './rows';
import { clusterByCell, discAround, nearestTo, pointsOf } from './shapes';
import type { Locate } from './towns';

const STREET =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street|service|road|track|pedestrian)$/;
const SAMPLE_EVERY_M = 300;
/** Pieces of one name within about a kilometre are one street. */
const CLUSTER_CELL_DEG = 0.008;
/** Enough addresses to tell which town each stretch of a street is in. */
const MAX_TOWN_WITNESSES = 60;

export const isStreet = (tags: Tags): boolean => tags.name !== undefined && STREET.test(tags.highway ?? '');
export const isAddress = (tags: Tags): boolean =>
  tags['addr:housenumber'] !== undefined && (tags['addr:street'] ?? tags['addr:place']) !== undefined;

/** A point on the road, or a house. */
interface Mark extends LatLng {
  readonly name: string;
  readonly number: string;
  readonly town: string;
  readonly postcode: string;
}

function groupByTown(cluster: readonly Mark[], locate: Locate): Map<string | undefined, Mark[]> {
  const stated = cluster.filter(({ town }) => town);
  const witnesses = stated.filter((_, i) => i % Math.ceil(stated.length / MAX_TOWN_WITNESSES) === 0);
  const road = cluster.filter(({ number }) => !number);
  // A short street is not cut in two for lying halfway between two centres.
  const onlyTown = road.length <= 4 && stated.length === 0 ? locate(cluster[0]).town : undefined;
  const byTown = new Map<string | undefined, Mark[]>();
  for (const mark of cluster) {
    const town = mark.town || onlyTown || (witnesses.length > 0 ? nearestTo(mark, witnesses) : locate(mark)).town;
    if (!byTown.get(town)?.push(mark)) byTown.set(town, [mark]);
  }
  return byTown;
}

function housesOf(marks: readonly Mark[]): House[] {
  const houses = new Map<string, House>();
  for (const { number, lat, lng } of marks) {
    for (const one of number.split(/[;,]/)) {
      const key = houseKeyOf(one);
      if (key && !houses.has(key)) houses.set(key, [one.trim(), lat, lng]);
    }
  }
  return [...houses.values()];
}

/** Collects roads and addresses in columns, 24 bytes each, and makes one row for each street and town. */
export class Streets {
  private readonly streets = new Numbering<{ otherNames?: OtherNames }>();
  private readonly texts = new Numbering<string>();
  private readonly streetOfText: number[] = [];
  private readonly columns = {
    name: new Growing(Uint32Array),
    number: new Growing(Uint32Array),
    town: new Growing(Uint32Array),
    postcode: new Growing(Uint32Array),
    latE7: new Growing(Int32Array),
    lngE7: new Growing(Int32Array),
  };

  private textOf(text = ''): number {
    return this.texts.numberOf(text, () => cleanText(text));
  }

  private mark(name: string, { lat, lng }: LatLng, address: Tags = {}): number {
    const { columns } = this;
    const text = this.textOf(name);
    columns.name.push(text);
    columns.number.push(this.textOf(address['addr:housenumber']));
    columns.town.push(this.textOf(address['addr:city']));
    columns.postcode.push(this.textOf(address['addr:postcode']));
    columns.latE7.push(Math.round(lat * E7));
    columns.lngE7.push(Math.round(lng * E7));
    return (this.streetOfText[text] ??= this.streets.numberOf(wordsOf(name).join(''), () => ({})));
  }

  addRoad({ tags, parts }: OsmWay): void {
    for (const part of parts) {
      const line = measureLine(pointsOf(part));
      const count = Math.ceil(line.lengthM / SAMPLE_EVERY_M);
      for (let i = 0; i < count; i++) {
        const street = this.mark(tags.name!, pointAt(line, ((i + 0.5) * line.lengthM) / count));
        if (i === 0) this.streets.values[street].otherNames ??= otherNamesOf(tags);
      }
    }
  }

  addAddress(tags: Tags, position: LatLng): void {
    this.mark((tags['addr:street'] ?? tags['addr:place'])!, position, tags);
  }

  private markAt(item: number): Mark {
    const { name, number, town, postcode, latE7, lngE7 } = this.columns;
    const texts = this.texts.values;
    return {
      name: texts[name.values[item]],
      number: texts[number.values[item]],
      town: texts[town.values[item]],
      postcode: texts[postcode.values[item]],
      lat: latE7.values[item] / E7,
      lng: lngE7.values[item] / E7,
    };
  }

  *rows(locate: Locate): Generator<PlaceRow> {
    const { name } = this.columns;
    const streetOf = (item: number) => this.streetOfText[name.values[item]];
    const { first, items } = groupBy(name.length, this.streets.values.length, streetOf);
    for (const [street, { otherNames }] of this.streets.values.entries()) {
      const marks = Array.from(items.subarray(first[street], first[street + 1]), (item) => this.markAt(item));
      const namesakes = new Map<string, number>();
      const clusters = clusterByCell(marks, CLUSTER_CELL_DEG).sort((a, b) => b.length - a.length);
      for (const [town, inTown] of clusters.flatMap((cluster) => [...groupByTown(cluster, locate)])) {
        const road = inTown.filter(({ number }) => !number);
        const { name, lat, lng } = nearestTo(discAround(inTown), road.length > 0 ? road : inTown);
        // The id is made of what rarely changes: the name, the town and the whole degrees.
        const identity = [wordsOf(name).join(''), town, Math.round(lat), Math.round(lng)].join();
        const namesake = namesakes.get(identity) ?? 0;
        namesakes.set(identity, namesake + 1);
        const houses = housesOf(inTown);
        const postcodes = new Set(inTown.map(({ postcode }) => postcode).filter(Boolean));
        yield {
          placeId: `s${createHash('sha1').update(`${identity},${namesake}`).digest('hex').slice(0, 16)}`,
          kind: 'street',
          ...{ name, otherNames, lat, lng, town },
          importance: importanceOf('street') + Math.min(5, Math.floor(Math.log2(inTown.length))) - 2,
          whereabouts: [...locate({ lat, lng }, town).whereabouts, ...postcodes],
          houses: houses.length > 0 ? houses : undefined,
        };
      }
    }
  }
}
