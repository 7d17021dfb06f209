import { expect, test } from 'vitest';
import { cleanPhone, cleanWebsite, otherNamesOf } from './details';
import { kindOf } from './kinds';

test.each([
  ['+376 855 250', '+376 855 250'],
  ['+44 (0)1572 722-555', '+44 1572 722 555'],
  ['00423 232 11 22; +423 777 00 00', '+423 232 11 22'],
  ['06221/12345', '06221 12345'],
  ['Tel. 04.93.41.50.00 / 06 11 22 33 44', '04 93 41 50 00'],
  ['*#06#', undefined],
  ['none', undefined],
])('phone %s is %s', (stated, cleaned) => expect(cleanPhone(stated)).toBe(cleaned));

test.each([
  ['https://example.com/menu?a=1', 'https://example.com/menu?a=1'],
  [' www.example.com ', 'http://www.example.com/'],
  ['HTTP://Example.com;http://other.example', 'http://example.com/'],
  ['javascript:alert(1)', undefined],
  ['intent://example.com', undefined],
  ['ftp://example.com', undefined],
  ['info@example.com', undefined],
  ['no', undefined],
])('website %s is %s', (stated, cleaned) => expect(cleanWebsite(stated)).toBe(cleaned));

test('other names are those in our languages, nicknames, and both halves of a bilingual sign', () => {
  const names = otherNamesOf({
    name: 'Bolzano - Bozen',
    'name:de': 'Bozen',
    'name:ru': 'Больцано',
    alt_name: 'Bulsan;Bocen',
  });
  expect(names?.de).toBe('Bozen');
  expect(Object.values(names!)).toEqual(['Bozen', 'Bolzano', 'Bulsan', 'Bocen']);
});

test.each([
  [{ amenity: 'parking' }, 'parking'],
  [{ amenity: 'parking', access: 'customers' }, 'parking'],
  [{ amenity: 'parking', access: 'private' }, undefined],
  [{ amenity: 'fuel', disused: 'yes' }, undefined],
  [{ amenity: 'charging_station', bicycle: 'yes' }, undefined],
  [{ amenity: 'charging_station', bicycle: 'yes', motorcar: 'yes' }, 'charger'],
  [{ natural: 'peak' }, undefined],
  [{ natural: 'peak', tourism: 'viewpoint', name: 'Top' }, 'viewpoint'],
])('%o is %s', (tags, kind) => expect(kindOf(tags)).toBe(kind));
