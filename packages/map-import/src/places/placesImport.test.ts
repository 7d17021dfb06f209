import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { memorySource, type OsmData } from '../osm/memorySource';
import { readOsm } from '../osm/readOsm';
import type { Tags } from '../osm/types';
import { importRoads } from '../testing/importRoads';
import { startPlacesImport } from './placesImport';
import { type PlaceRow, PLACES_FILE } from './rows';

/** Short ways, each at so many ten-thousandths of a degree north. */
function roadsAlone(firstId: number, ...ways: [north: number, tags: Tags][]): OsmData {
  return {
    nodes: ways.flatMap(([north], i) =>
      [0, 1].map((end) => ({ id: 2 * i + end, lat: 57.7 + north / 1e4, lng: 11.9 + end / 1e3 })),
    ),
    ways: ways.map(([, tags], i) => ({ id: firstId + i, nodeIds: [2 * i, 2 * i + 1], tags })),
  };
}

function importPlaces(data: OsmData): PlaceRow[] {
  const folder = mkdtempSync(path.join(tmpdir(), 'scenic-places-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const places = startPlacesImport(folder);
  readOsm([memorySource(data)], [places.consumer]);
  places.finish(importRoads([memorySource(data)]));
  return readFileSync(path.join(folder, PLACES_FILE), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

const street = { highway: 'residential', name: 'Storgatan' };
const aisle = { highway: 'service', service: 'parking_aisle' };
const yard = { ...aisle, access: 'private' };

test('roads alone imply their streets, and a car park where several public aisles lie together', () => {
  const rows = importPlaces(
    roadsAlone(
      1,
      [0, street],
      [20, street],
      [900, street],
      [50, aisle],
      [52, aisle],
      [54, aisle],
      [200, aisle],
      [300, yard],
      [302, yard],
      [304, yard],
    ),
  );
  expect(rows.map(({ kind, name }) => `${kind} ${name}`)).toEqual(['parking ', 'street Storgatan', 'street Storgatan']);
  expect(new Set(rows.map(({ placeId }) => placeId)).size).toBe(3);
});

test('a street keeps its id when its ways are redrawn', () => {
  const [before] = importPlaces(roadsAlone(1, [0, street]));
  const [after] = importPlaces(roadsAlone(50, [3, street], [9, street]));
  expect(after.placeId).toBe(before.placeId);
});
