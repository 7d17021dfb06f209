import { LANGUAGES } from '@scenic/core/profile/settings';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { FEATURE_STRINGS } from './resources';

function flatten(strings: object, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

/** A singular may spell its count out: "one stop". */
function placeholdersByKey(strings: object) {
  return Object.fromEntries(
    flatten(strings).map(([key, text]) => {
      const names = [...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name);
      return [key, [...new Set(names)].filter((name) => !(key.endsWith('_one') && name === 'count')).sort()];
    }),
  );
}

describe.each(Object.entries(FEATURE_STRINGS))('the strings of %s', (_feature, strings) => {
  test('every language has the keys and placeholders that English has, and no empty text', () => {
    for (const language of LANGUAGES) {
      expect(placeholdersByKey(strings[language]), language).toEqual(placeholdersByKey(strings.en));
      expect(flatten(strings[language]).filter(([, text]) => !text.trim())).toEqual([]);
    }
  });

  test('every plural has both forms', () => {
    const keys = flatten(strings.en).map(([key]) => key);
    const stems = (suffix: string) => keys.filter((key) => key.endsWith(suffix)).map((key) => key.replace(suffix, ''));
    expect(stems('_one').sort()).toEqual(stems('_other').sort());
  });
});

test('every strings folder is registered', () => {
  const files = readdirSync(path.join(import.meta.dirname, '..'), { recursive: true, encoding: 'utf8' });
  const folders = files.filter((file) => file.endsWith(path.join('strings', 'en.json')));
  expect(Object.keys(FEATURE_STRINGS)).toHaveLength(folders.length);
});
