import { describe, expect, test } from 'vitest';
import { readRouteFile } from './read';

const gpx = (body: string) => `<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/1">${body}</gpx>`;
const points = (tag: string, ...lats: number[]) => lats.map((lat) => `<${tag} lat="${lat}" lon="1"/>`).join('');
const track = (name: string, ...lats: number[]) =>
  `<trk><name>${name}</name><trkseg>${points('trkpt', ...lats)}</trkseg></trk>`;
const latsOf = (xml: string) => readRouteFile(xml).segments.map((segment) => segment.map(({ lat }) => lat));

describe('GPX', () => {
  test('F1: of a route and a track, the track alone is used', () => {
    const xml = gpx(`<rte>${points('rtept', 1, 3)}</rte>${track('Tour', 1, 2, 3)}`);
    expect(latsOf(xml)).toEqual([[1, 2, 3]]);
  });

  test('a route is used when the track is empty', () => {
    expect(latsOf(gpx(`<rte>${points('rtept', 1, 3)}</rte>${track('Tour')}`))).toEqual([[1, 3]]);
  });

  test("F2: a Garmin route's shape comes from its extensions, and an invalid time is ignored", () => {
    const routePoint = (lat: number, name: string, kind: string, ...shape: number[]) => `
      <rtept lat="${lat}" lon="1"><time>2020-13-45T99:00:00Z</time><name>${name}</name><extensions><trp:${kind}/>
        <gpxx:RoutePointExtension>${points('gpxx:rpt', ...shape)}</gpxx:RoutePointExtension></extensions></rtept>`;
    const xml = gpx(
      `<rte>${routePoint(1, 'Home', 'ViaPoint', 2, 3)}${routePoint(4, 'Bend', 'ShapingPoint', 5)}${routePoint(6, 'Inn', 'ViaPoint')}</rte>`,
    );
    const { segments, waypoints } = readRouteFile(xml);
    expect(latsOf(xml)).toEqual([[1, 2, 3, 4, 5, 6]]);
    expect(segments[0][0].atMs).toBeUndefined();
    expect(waypoints.map(({ name }) => name)).toEqual(['Home', 'Inn']);
  });

  test('it reads heights, times, prefixed tags, decimal commas and a bare ampersand', () => {
    const file = readRouteFile(`
      <g:gpx><g:metadata><g:author><g:name>Someone</g:name></g:author></g:metadata>
      <g:trk><g:name> Fish & <![CDATA[<chips>]]>&#10;run </g:name><g:trkseg>
        <g:trkpt lat=" 42,5 " lon="1,5"><g:ele>900.5</g:ele><g:time>2027-01-01T10:00:00</g:time></g:trkpt>
        <g:trkpt lat="42.6" lon="1.6"><g:ele></g:ele></g:trkpt></g:trkseg></g:trk></g:gpx>`);
    expect(file.name).toBe('Fish & <chips> run');
    expect(file.segments).toEqual([
      [
        { lat: 42.5, lng: 1.5, heightM: 900.5, atMs: Date.UTC(2027, 0, 1, 10) },
        { lat: 42.6, lng: 1.6 },
      ],
    ]);
  });

  test('declared entities are not expanded', () => {
    const xml = `<!DOCTYPE gpx [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;">]><gpx>${track('&b;', 1, 2)}</gpx>`;
    expect(readRouteFile(xml).name).toBe('&b;');
  });
});

test('KML gives its lines, recorded tracks and points, but no areas', () => {
  const file = readRouteFile(`<kml><Document><name>Trip</name>
    <Placemark><name>Inn</name><Point><coordinates>1,2,0</coordinates></Point></Placemark>
    <Placemark><Polygon><LinearRing><coordinates>0,0 0,1 1,1 0,0</coordinates></LinearRing></Polygon></Placemark>
    <Placemark><name>Day 1</name><LineString><coordinates>1,1,0\n\t1, 2, 50</coordinates></LineString></Placemark>
    <Placemark><gx:Track><when>2027-01-01T10:00:00Z</when><gx:coord>1 3 9</gx:coord><gx:coord>1 4 9</gx:coord></gx:Track></Placemark>
  </Document></kml>`);
  expect(file).toEqual({
    name: 'Trip',
    waypoints: [{ lat: 2, lng: 1, name: 'Inn' }],
    segments: [
      [
        { lat: 1, lng: 1 },
        { lat: 2, lng: 1, heightM: 50 },
      ],
      [
        { lat: 3, lng: 1, heightM: 9, atMs: Date.UTC(2027, 0, 1, 10) },
        { lat: 4, lng: 1, heightM: 9 },
      ],
    ],
  });
});

test.each([
  ['empty', ' \n', /empty/],
  ['notGpx', 'lat,lng\n1,2', /neither GPX nor KML/],
  ['notGpx', '<html><body/></html>', /<html>/],
  ['damaged', gpx(track('Tour', 1, 2)).slice(0, -20), /cut short/],
  ['damaged', gpx('<a>'.repeat(100)), /nests/],
  ['badPoint', gpx(track('Tour', 1, 91)), /latitude "91"/],
  ['badPoint', gpx('<trk><trkpt lat="" lon="1"/></trk>'), /latitude ""/],
  ['noLine', gpx(track('Tour', 1, 1)), /no line/],
  ['onlyWaypoints', gpx(points('wpt', 1, 2)), /no line.*waypoints/],
])('a refusal names its cause: %s', (cause, xml, message) => {
  expect(() => readRouteFile(xml)).toThrow(
    expect.objectContaining({ code: 'BAD_FILE', data: { cause }, message: expect.stringMatching(message) }),
  );
});
