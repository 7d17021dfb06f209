import { expect, test } from 'vitest';
import { parseCoordinates } from './coordinates';

const near = (lat: number, lng: number) => ({ lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) });

test.each([
  '42.51, -1.52',
  '42.51 -1.52',
  ' (42.51,−1.52) ',
  '42,51 -1,52',
  '42,51; -1,52',
  '42,51, -1,52',
  '42.51°N 1.52°W',
  '42.51° n, 1.52° w',
  'N42.51 W1.52',
  '1.52W 42.51N',
  `42°30'36"N 1°31'12"W`,
  '42° 30′ 36″ N, 1° 31′ 12″ W',
  `42°30'36.0'' -1°31'12.0''`,
  'N 42° 30.600 W 001° 31.200',
  '42 30 36 N 1 31 12 W',
  'lat: 42.51, lon: -1.52',
  'geo:42.51,-1.52?z=12',
  'https://www.google.com/maps/@42.51,-1.52,15z',
  'https://www.google.com/maps/place/X/@40.1,3.2,15z/data=!3d42.51!4d-1.52',
  'https://maps.apple.com/?ll=42.51%2C-1.52',
  'https://www.openstreetmap.org/#map=15/42.51/-1.52',
])('%s is a position', (text) => expect(parseCoordinates(text)).toEqual(near(42.51, -1.52)));

test('whole degrees and the southern hemisphere', () => {
  expect(parseCoordinates('42,1')).toEqual({ lat: 42, lng: 1 });
  expect(parseCoordinates('42 1.5')).toEqual({ lat: 42, lng: 1.5 });
  expect(parseCoordinates('33.9 S 18.4 E')).toEqual(near(-33.9, 18.4));
});

test('O is east in German and west in French, and is not guessed otherwise', () => {
  expect((['de', 'fr', undefined] as const).map((language) => parseCoordinates('47,1 N 9,5 O', language)?.lng)).toEqual(
    [9.5, -9.5, undefined],
  );
});

test.each(['12 14', '9490', '95.1, 10.2', '42.5', `42°75'N 1°10'E`, '42.5N 1.5S', 'N 145', 'Rua 25, 4.5'])(
  '%s is none',
  (text) => {
    expect(parseCoordinates(text)).toBeUndefined();
  },
);
