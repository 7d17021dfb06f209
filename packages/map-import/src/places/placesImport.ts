import type { PlaceKind } from '@scenic/core/places/place';
import type { RoadGraph } from '@scenic/router';
import path from 'node:path';
import { E7, type OsmConsumer, type Tags } from '../osm/types';
import { CarParks, isAisle } from './carParks';
import { cleanText, detailsOf, otherNamesOf } from './details';
import type { Disc } from './discs';
import { JsonLinesFile } from './jsonLines';
import { importanceOf, kindOf } from './kinds';
import { roadScoresOf } from './roadScore';
import { type PlaceRow, PLACES_FILE, type VenueRow, VENUES_FILE } from './rows';
import { discOfArea } from './shapes';
import { isAddress, isStreet, Streets } from './streets';
import { createLocator, isSettlement, type Locate, type Settlement } from './towns';
import { proposeVenues, statedPerks, type VenueCandidate } from './venues';

export interface PlacesImport {
  readonly consumer: OsmConsumer;
  /** Call it after the read, once the graph has its scenery. */
  finish(graph: RoadGraph): void;
}

interface Feature {
  readonly placeId: string;
  readonly kind: PlaceKind;
  readonly tags: Tags;
  readonly disc: Disc;
}

function rowOf({ placeId, kind, tags, disc: { lat, lng } }: Feature, locate: Locate): PlaceRow {
  const isBranded = kind === 'fuel' || kind === 'charger';
  const name = cleanText(tags.name ?? tags.brand ?? (isBranded ? tags.operator : ''));
  const { town, whereabouts } = locate({ lat, lng, kind }, cleanText(tags['addr:city']));
  return {
    ...{ placeId, kind, name, lat, lng },
    otherNames: otherNamesOf(tags),
    importance: importanceOf(kind, tags),
    town,
    whereabouts: name ? whereabouts : [],
    ...detailsOf(tags),
  };
}

/** Writes a build's place and venue rows into `outDir`. */
export function startPlacesImport(outDir: string): PlacesImport {
  const places = new JsonLinesFile<PlaceRow>(path.join(outDir, PLACES_FILE));
  const streets = new Streets();
  const carParks = new CarParks();
  const chargers: Disc[] = [];
  const settlements: Settlement[] = [];
  const venueCandidates: VenueCandidate[] = [];
  /** Nodes wait here until the last settlement is known. Areas come later, and are written at once. */
  const waiting: Feature[] = [];
  let locator: Locate | undefined;

  function write(feature: Feature, locate: Locate): void {
    const { kind, tags, disc } = feature;
    const place = rowOf(feature, locate);
    places.write(place);
    if (kind === 'parking') carParks.add(disc, tags);
    if (kind === 'charger') chargers.push(disc);
    if ((kind === 'pub' || kind === 'cafe') && place.name) venueCandidates.push({ place, perks: statedPerks(tags) });
  }

  function afterNodes(): Locate {
    locator ??= createLocator(settlements);
    for (const feature of waiting.splice(0)) write(feature, locator);
    return locator;
  }

  const consumer: OsmConsumer = {
    node({ id, tags, latE7, lngE7 }) {
      const position = { lat: latE7 / E7, lng: lngE7 / E7 };
      if (isAddress(tags)) streets.addAddress(tags, position);
      const kind = kindOf(tags);
      if (!kind) return;
      waiting.push({ placeId: `n${id}`, kind, tags, disc: { ...position, radiusM: 0 } });
      if (!isSettlement(kind)) return;
      settlements.push({ ...position, kind, name: cleanText(tags.name), otherNames: otherNamesOf(tags) });
    },
    wantsWay: (tags) => isStreet(tags) || isAisle(tags),
    way(way) {
      if (isStreet(way.tags)) streets.addRoad(way);
      if (isAisle(way.tags)) carParks.addAisle(way);
    },
    wantsArea: (tags) => isAddress(tags) || kindOf(tags) !== undefined,
    area(area) {
      const { type, id, tags } = area;
      const disc = discOfArea(area);
      if (isAddress(tags)) streets.addAddress(tags, disc);
      const kind = kindOf(tags);
      if (kind) write({ placeId: `${type[0]}${id}`, kind, tags, disc }, afterNodes());
    },
  };

  function finish(graph: RoadGraph): void {
    const locate = afterNodes();
    for (const { wayId, ...disc } of carParks.implied()) {
      write({ placeId: `aisles${wayId}`, kind: 'parking', tags: {}, disc }, locate);
    }
    for (const street of streets.rows(locate)) places.write(street);
    places.flush();

    const venues = new JsonLinesFile<VenueRow>(path.join(outDir, VENUES_FILE));
    const around = { carParks: carParks.mapped, chargers, roadScoreNear: roadScoresOf(graph) };
    for (const venue of proposeVenues(venueCandidates, around)) venues.write(venue);
    venues.flush();
  }

  return { consumer, finish };
}
