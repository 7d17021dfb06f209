import type { Language, Units } from '@scenic/core/profile/settings';
import type { Directions, Notice } from '@scenic/core/routing/directions';
import { M_PER_FOOT, M_PER_MILE } from '@scenic/core/units';
import { wordSteps } from '@scenic/navigation';

export interface TextOptions {
  language: Language;
  units: Units;
}

const ROAD_KINDS = {
  toll: 'on toll roads',
  ferry: 'by ferry',
  motorway: 'on motorways',
  unpaved: 'unpaved',
  private: 'on private roads',
  destinationOnly: 'on roads for access only',
};

const distance = (metres: number, units: Units) =>
  `${(metres / (units === 'mi' ? M_PER_MILE : 1000)).toFixed(1)} ${units}`;

const counted = (count: number, noun: string) => (count > 0 ? `${count} ${noun}${count === 1 ? '' : 's'}` : '');

function duration(seconds: number): string {
  const minutes = Math.max(1, Math.round(seconds / 60));
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

function ascent(metres: number | null, units: Units): string {
  if (metres === null) return 'elevation unavailable';
  return `${units === 'mi' ? `${Math.round(metres / M_PER_FOOT)} ft` : `${Math.round(metres)} m`} of ascent`;
}

function noticeText(notice: Notice, units: Units): string {
  switch (notice.type) {
    case 'unavoidable':
      return `There is no way that avoids ${notice.what}`;
    case 'fuelGap':
      return `No fuel for ${distance(notice.toM - notice.fromM, units)}, from ${distance(notice.fromM, units)}`;
    case 'closureAvoided':
    case 'closureOnRoute': {
      const until = notice.until ? ` until ${notice.until.replace('T00:00', '').replace('T', ' ')}` : '';
      return `${notice.type === 'closureAvoided' ? 'Avoids' : 'Uses'} ${notice.road ?? 'a road'}, usually closed${until}`;
    }
    default:
      return `${distance(notice.lengthM, units)} ${ROAD_KINDS[notice.type]}`;
  }
}

/** A summary, and then each instruction beside its distance from the start. */
export function directionsAsText(directions: Directions, title: string, { language, units }: TextOptions): string {
  const { lengthKm, durationS, ascentM, difficulty, facts, highlights, notices, steps } = directions;
  const passes = highlights.flatMap(({ type, name }) => (type === 'pass' && name ? `over ${name}` : []));
  const sentences = wordSteps(steps, language);
  const lines = [
    title,
    [distance(lengthKm * 1000, units), duration(durationS), ascent(ascentM, units), difficulty].join(', '),
    [counted(facts.bends, 'bend'), counted(facts.hairpins, 'hairpin'), ...passes].filter(Boolean).join(', '),
    ...notices.map((notice) => `Note: ${noticeText(notice, units)}`),
  ].filter(Boolean);
  lines.push('', ...steps.map(({ atM }, index) => `${distance(atM, units).padStart(9)}  ${sentences[index]}`));
  // Names come from the map, and must not steer the terminal.
  return lines.map((line) => line.replace(/\p{Cc}/gu, ' ')).join('\n');
}
