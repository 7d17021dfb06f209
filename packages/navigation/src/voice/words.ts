import type { Language, Units } from '@scenic/core/profile/settings';
import type { Step } from '@scenic/core/routing/directions';
import { type Manoeuvre, manoeuvresOf, roadNumberOf } from '../route/manoeuvres';
import { roundForSpeech } from './distances';
import type { Phrasebook } from './phrasebook';
import { de } from './phrases/de';
import { en } from './phrases/en';
import { es } from './phrases/es';
import { fr } from './phrases/fr';
import { it } from './phrases/it';
import { nl } from './phrases/nl';
import { pt } from './phrases/pt';
import type { Sentence, Side } from './sentence';

const BOOKS: Record<Language, Phrasebook> = { en, fr, de, es, it, nl, pt };

/** A sign may list a dozen places, and a driver can take in two. */
const SPOKEN_DESTINATIONS = 2;

/** In one pass, so that braces in a road's name stay as they are. */
const fill = (template: string, slots: Record<string, string | number>) =>
  template.replace(/\{(\w+)\}/g, (_, slot: string) => String(slots[slot] ?? ''));

const capitalised = (clause: string) => clause.charAt(0).toUpperCase() + clause.slice(1);

const sideOf = ({ modifier }: Step): Side | undefined =>
  modifier?.endsWith('left') ? 'left' : modifier?.endsWith('right') ? 'right' : undefined;

/** Out of town the signs show the number, and it is shorter to say. */
const roadOf = (step: Step) => roadNumberOf(step) ?? (step.name || undefined);

const withSide = (book: Phrasebook, clause: string, side?: Side) => (side ? `${clause} ${book.side[side]}` : clause);

function roadPhrase(book: Phrasebook, step: Step): string {
  const name = roadOf(step);
  const signed = step.destinations?.slice(0, SPOKEN_DESTINATIONS).join(', ');
  const followsSigns = step.type === 'fork' || step.type.endsWith('ramp') || !name;
  if (signed && followsSigns) return ` ${fill(book.road.towards, { name: signed })}`;
  if (!name || (step.modifier === 'uturn' && step.type !== 'roundabout' && step.type !== 'exit roundabout')) return '';
  if (step.type === 'depart' || (step.modifier === 'straight' && step.type === 'continue'))
    return ` ${fill(book.road.on, { name })}`;
  return ` ${fill(step.type === 'continue' ? book.road.staying : book.road.onto, { name })}`;
}

function templateOf(book: Phrasebook, step: Step): string {
  const side = sideOf(step);
  switch (step.type) {
    case 'depart':
      return book.depart;
    case 'roundabout':
      if (!step.exit) return book.roundabout.enter;
      return step.exit <= book.ordinals.length ? book.roundabout.nth : book.roundabout.numbered;
    case 'exit roundabout':
      return book.roundabout.exit;
    case 'merge':
      return book.merge;
    case 'on ramp':
      return book.onRamp[side ?? 'straight'];
    case 'off ramp':
      return book.offRamp[side ?? 'straight'];
  }
  if (step.mode) return step.mode === 'ferry' ? book.ferry.board : book.ferry.leave;
  if (side && step.type === 'fork') return book.keep[side];
  if (side && step.type === 'end of road') return book.endOfRoad[side];
  return book.turn[step.modifier ?? 'straight'];
}

function arrivalClause(book: Phrasebook, arrival: Manoeuvre, tense: keyof Phrasebook['arrive']): string {
  const { named, end, stop } = book.arrive[tense];
  const { name, isEnd } = arrival;
  return withSide(book, name ? fill(named, { name }) : isEnd ? end : stop, sideOf(arrival));
}

function clauseOf(book: Phrasebook, step: Manoeuvre, namesRoad: boolean): string {
  if (step.type === 'arrive') return arrivalClause(book, step, 'ahead');
  const number = step.exit ?? 0;
  const road = namesRoad ? roadPhrase(book, step) : '';
  return fill(templateOf(book, step), { road, number, nth: book.ordinals[number - 1] });
}

/** One written instruction, without a distance or a full stop. */
export function wordManoeuvre(manoeuvre: Manoeuvre, language: Language, { namesRoad = true } = {}): string {
  const book = BOOKS[language];
  const isArrival = manoeuvre.type === 'arrive';
  return capitalised(isArrival ? arrivalClause(book, manoeuvre, 'listed') : clauseOf(book, manoeuvre, namesRoad));
}

/** One written instruction for each step. */
export const wordSteps = (steps: readonly Step[], language: Language): string[] =>
  manoeuvresOf(steps).map((manoeuvre) => wordManoeuvre(manoeuvre, language));

function wordSentence(book: Phrasebook, units: Units, sentence: Sentence): string {
  function distance(metres: number, words = book.distance) {
    const { value, unit } = roundForSpeech(metres, units);
    return words.odd[`${value} ${unit}`] ?? fill(words[unit], { n: value });
  }
  const afterIn = (metres: number) => distance(metres, { ...book.distance, ...book.distanceAfterIn });
  const ahead = (metres: number, clause: string) => fill(book.inDistance, { distance: afterIn(metres), clause });

  switch (sentence.type) {
    case 'manoeuvre': {
      const { manoeuvres, inM } = sentence;
      // Names would bury the second turn of a pair, and delay it.
      const clauses = manoeuvres.map((manoeuvre) => clauseOf(book, manoeuvre, manoeuvres.length === 1));
      const chain = clauses.reduce((clause, next) => fill(book.then, { clause, next }));
      return inM === undefined ? chain : ahead(inM, chain);
    }
    case 'follow': {
      const name = sentence.road && roadOf(sentence.road);
      return fill(name ? book.follow.named : book.follow.road, { name: name ?? '', distance: distance(sentence.forM) });
    }
    case 'reached':
      return arrivalClause(book, sentence.arrival, 'reached');
    case 'rerouted':
      return sentence.skippedM
        ? fill(book.rerouted.skipping, { distance: distance(sentence.skippedM) })
        : book.rerouted.plain;
    case 'missedStop':
    case 'pass':
      return sentence.name ? fill(book[sentence.type].named, { name: sentence.name }) : book[sentence.type].plain;
    case 'hairpin':
      return book.hairpin[sentence.side ?? 'plain'];
    case 'viewpoint': {
      const { name, side, inM } = sentence;
      return ahead(inM, withSide(book, name ? fill(book.viewpoint.named, { name }) : book.viewpoint.plain, side));
    }
    case 'lastFuel':
      return fill(book.lastFuel[sentence.refuel], { distance: afterIn(sentence.inM), gap: distance(sentence.gapM) });
    default:
      return book.notice[sentence.type];
  }
}

export const wordPrompt = (sentences: readonly Sentence[], language: Language, units: Units): string =>
  sentences.map((sentence) => `${capitalised(wordSentence(BOOKS[language], units, sentence))}.`).join(' ');
