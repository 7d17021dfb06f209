import { distanceM } from '@scenic/core/geo/measure';
import { encodePolyline } from '@scenic/core/geo/polyline';
import { describe, expect, test } from 'vitest';
import { givenServer } from '../testing/startTestServer';
import { at, type Region, writeRegion } from './testing/drawnRegion';

const street = (name: string) => ({ highway: 'residential', name });
const house = (number: string, town: string) => ({
  'addr:housenumber': number,
  'addr:street': 'Hauptstraße',
  'addr:city': town,
});
const bends = Array.from({ length: 400 }, (_, i) => [200 + 150 * Math.sin(i / 3), i * 15 + 100] as const);

// prettier-ignore
const region: Region = {
  nodes: [
    [[300, 20], { amenity: 'fuel', brand: 'Aral', opening_hours: '24/7', phone: '+49 (0)6274 123-45', website: 'javascript:alert(1)' }],
    [[2000, 20], { amenity: 'fuel', name: 'Letzte Tankstelle' }],
    [[120_000, 20], { amenity: 'fuel', name: 'Oase' }],
    [[60_000, 20], { amenity: 'charging_station' }],
    [[1020, 400], { amenity: 'cafe', name: "Café d'Été", opening_hours: 'ring the bell', 'contact:website': 'ete.example' }],
    [[100, 20], { amenity: 'parking', access: 'private' }],
    [[380, 3000], { amenity: 'pub', name: 'Zur Kurve', outdoor_seating: 'yes', dog: 'no' }],
    [[380, 5000], { amenity: 'pub', name: 'Ohne Parkplatz' }],
    [[90_000, 20], { amenity: 'pub', name: 'An der Geraden' }],
    [[90_040, 20], { amenity: 'parking' }],
    [[500, 100], { place: 'town', name: 'Mühlbach', 'name:fr': 'Ruisseau-du-Moulin' }],
    [[120_000, 100], { place: 'village', name: 'Sankt Ostheim' }],
    [[200, 6100], { mountain_pass: 'yes', name: "Col de l'Épine" }],
    [[1010, 200], { ...house('12 a', 'Mühlbach'), 'addr:postcode': '69434' }],
    [[1010, 300], house('12;14', 'Mühlbach')],
    [[119_010, 200], house('12', 'Sankt Ostheim')],
  ],
  ways: [
    [[[0, 0], [200, 0], [1000, 0], [1500, 0], [119_000, 0], [125_000, 0]], { highway: 'primary', ref: 'B 37' }],
    [[[1000, 0], [1000, 250]], street('Hauptstraße')],
    [[[1000, 250], [1000, 500]], street('Hauptstraße')],
    [[[119_000, 0], [119_000, 500]], street('Hauptstraße')],
    [[[1500, 0], [1500, 300]], street('Straße des 17. Juni')],
    [[[200, 0], ...bends], { highway: 'secondary' }],
    [[[390, 3010], [430, 3010], [430, 3050], [390, 3050], [390, 3010]], { amenity: 'parking', capacity: '40', fee: 'no' }],
  ],
};

const server = givenServer({ maps: [writeRegion(region)] });

describe('GET /poi', () => {
  const get = (query: string) => fetch(`${server.url}/poi?lat=${at(0).lat}&lng=${at(0).lng}&${query}`);

  test('gives the public places within the radius, nearest first, with safe contact details', async () => {
    expect(await (await get('radius=1500&categories=fuel,cafe,parking')).json()).toMatchObject({
      results: [
        {
          placeId: 'n1',
          name: 'Aral',
          category: 'fuel',
          phone: '+49 6274 123 45',
          website: null,
          openNow: true,
          distanceM: 301,
        },
        { placeId: 'n5', category: 'cafe', phone: null, website: 'http://ete.example/', openNow: null },
      ],
    });
  });

  test('an area counts at its middle', async () => {
    const { results } = await server.client.places.nearby({ ...at(0), radius: 4000, categories: 'parking' });
    expect(results.map((poi) => [poi.placeId, poi.name, Math.round(distanceM(poi, at(410, 3030)))])).toEqual([
      ['w7', '', 0],
    ]);
  });

  test.each(['radius=-1', 'radius=far', 'radius=900000', 'categories=casino'])(
    '%s is refused by name',
    async (query) => {
      const response = await get(query);
      expect(response.status).toBe(400);
      expect(await response.json()).toMatchObject({ message: expect.stringContaining(query.split('=')[0]) });
    },
  );
});

describe('places along a line', () => {
  const polyline = async () =>
    (await server.client.routing.directions({ style: 'fastest', waypoints: [at(0), at(125_000)] })).polyline;

  test('come in driving order with their detours, and the last fuel before a gap is named', async () => {
    const { results, gaps } = await server.client.places.along({ polyline: await polyline(), toM: 50_000 });
    expect(results.map(({ placeId, alongM, detourM }) => [placeId, alongM, detourM])).toEqual([
      ['n1', 300, 0],
      ['n5', 1000, 800],
      ['n2', 2000, 0],
    ]);
    expect(gaps).toEqual([{ fromM: 2000, toM: expect.closeTo(120_000, -2), lastPlaceId: 'n2' }]);
  });

  test('an electric vehicle gets chargers in place of fuel', async () => {
    const { results, gaps } = await server.client.places.along({
      polyline: await polyline(),
      refuel: 'charger',
      fromM: 1500,
    });
    expect(results.map(({ category }) => category)).toEqual(['charger', 'parking']);
    expect(gaps).toEqual([]);
  });

  test('there is no fuel warning where the map has no places at all, and an endless line is refused', async () => {
    const abroad = (lng: number) => ({
      polyline: encodePolyline([
        { lat: 40, lng: 0 },
        { lat: 40, lng },
      ]),
    });
    expect(await server.client.places.along(abroad(3))).toEqual({ results: [], gaps: [] });
    await expect(server.client.places.along(abroad(90))).rejects.toThrow('longer than 5000 km');
  });
});

describe('GET /geocode', () => {
  const first = async (q: string, more = {}) => (await server.client.places.geocode({ q, ...more })).results.at(0);

  test.each([
    ['MUHLBACH', 'Mühlbach'],
    ['Muehlbach, Deutschland', 'Mühlbach'],
    ['mühlb', 'Mühlbach'],
    ['Nühlbach', 'Mühlbach'],
    ['ruisseau du moulin', 'Mühlbach'],
    ['st. ostheim', 'Sankt Ostheim'],
    ['col de lepine', "Col de l'Épine"],
    ['epine', "Col de l'Épine"],
    ['cafe d’ete', "Café d'Été"],
    ['strasse des 17 juni', 'Straße des 17. Juni'],
    ['Haupt Str. 12A', 'Hauptstraße 12 a'],
    ['haupt strase 14 mühlbach', 'Hauptstraße 14'],
    ['hauptsrtasse14', 'Hauptstraße 14'],
    ['14 Hauptstrasse, 69434 Mühlbach', '14 Hauptstraße'],
    ['Hauptstraße Nr. 99', 'Hauptstraße'],
    ['49.5, 9', '49.50000, 9.00000'],
  ])('%s finds %s', async (q, name) => expect((await first(q))?.name).toBe(name));

  test('a street is found once in each town', async () => {
    const { results } = await server.client.places.geocode({ q: 'hauptstrasse' });
    expect(results.map(({ town }) => town).sort()).toEqual(['Mühlbach', 'Sankt Ostheim']);
  });

  test('near results come first, unless a town is typed', async () => {
    expect(distanceM((await first('hauptstr 12', at(0)))!, at(1010, 300))).toBeLessThan(1);
    expect(distanceM((await first('hauptstr 12', at(110_000)))!, at(119_010, 200))).toBeLessThan(1);
    expect((await first('ostheim hauptstr 12', at(0)))?.town).toBe('Sankt Ostheim');
  });

  test('names come in the language that is asked for', async () => {
    expect((await first('Mühlbach', { language: 'fr' }))?.name).toBe('Ruisseau-du-Moulin');
  });

  test.each([
    '',
    ' ',
    "'&|!:*\\",
    '\u0000x',
    'Hauptstraße Berlin',
    'Москва',
    'a '.repeat(100),
    'x'.repeat(200),
    'constructor',
  ])('%j finds nothing', async (q) => expect(await first(q)).toBeUndefined());

  test('a tapped point is named after the place or the road', async () => {
    expect(await server.client.places.nameAt(at(305, 15))).toEqual({ name: 'Aral', town: 'Mühlbach' });
    expect(await server.client.places.nameAt(at(990, 200))).toEqual({ name: 'Hauptstraße', town: 'Mühlbach' });
    expect(await server.client.places.nameAt(at(50_000))).toEqual({ name: 'B 37', town: null });
  });
});

describe('venues', () => {
  test('an import proposes only the pub with parking on a good road, with only what the map states', async () => {
    expect((await server.client.venues.list({ country: 'de' })).items).toMatchObject([
      {
        id: 'n7',
        kind: 'pub',
        source: 'map',
        parkingCapacity: 40,
        perks: ['freeParking', 'outdoorSeating'],
        phone: null,
      },
    ]);
  });

  test("a curator's venues come first, replace proposals, and are paged by country", async () => {
    const curated = { kind: 'pitstop' as const, perks: ['Tyre pump'], ...at(0) };
    const many = Array.from({ length: 60 }, (_, i) => ({ ...curated, id: `c${i}`, name: `Bar ${i}`, country: 'IT' }));
    await server.db
      .insertInto('venues')
      .values([...many, { ...curated, id: 'n7', name: 'Checked', country: 'DE' }])
      .execute();

    expect(await server.client.venues.countries()).toEqual({ countries: ['DE', 'IT'] });
    expect((await server.client.venues.list({ country: 'DE' })).items).toMatchObject([
      { name: 'Checked', source: 'curated', parkingCapacity: null },
    ]);
    const page = await server.client.venues.list({ country: 'IT' });
    const rest = await server.client.venues.list({ country: 'IT', cursor: page.nextCursor! });
    expect(new Set([...page.items, ...rest.items].map(({ id }) => id)).size).toBe(60);
    expect(rest.nextCursor).toBeNull();
  });
});
