import type { Language } from '@scenic/core/profile/settings';
import type { Notice } from '@scenic/core/routing/directions';
import { expect, test } from 'vitest';
import { createFormat } from '../i18n/format';
import { createTranslator } from '../i18n/translator';
import { noticeText } from './noticeText';

function say(notice: Notice, language: Language = 'en', locale = 'en-GB') {
  const format = createFormat({ language, locale, units: 'km', currency: 'EUR' });
  return noticeText(notice, createTranslator(locale).t, format).replaceAll('\u00A0', ' ');
}

const pass = {
  road: 'Furkapass',
  location: { lat: 46.57, lng: 8.41 },
  reason: 'season',
  until: '2027-05-15T00:00',
} as const;

test('R4: a closed pass is named, with the day on which it usually opens', () => {
  expect(say({ type: 'closureAvoided', ...pass })).toBe('Avoids Furkapass: usually closed until 15 May.');
  expect(say({ type: 'closureAvoided', ...pass }, 'de', 'de-DE')).toContain('normalerweise bis 15. Mai gesperrt');
});

test('a night closure gives the hour', () => {
  expect(say({ type: 'closureOnRoute', ...pass, reason: 'hours', until: '2027-07-02T06:30' })).toMatch(
    /usually closed until 0?6:30/,
  );
});

test('R7: gravel is given by its length', () => {
  expect(say({ type: 'unpaved', lengthM: 204 })).toBe('200 m unpaved');
});
