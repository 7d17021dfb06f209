/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** Lower case, without accents or punctuation: `Coll d'Ordino` is `coll`, `d`, `ordino`. */
export function wordsOf(text: string): string[] {
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}·]/gu, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => PLAIN_LETTERS[letter]);
  return folded.match(/[\p{L}\p{N}]+/gu) ?? [];
}

const ABBREVIATIONS = new Map(
  Object.entries({
    st: 'street saint sankt sant',
    ste: 'sainte',
    sta: 'santa',
    s: 'san sao',
    rd: 'road',
    ln: 'lane',
    dr: 'drive doktor doutor doctor docteur',
    cl: 'close calle',
    sq: 'square',
    mt: 'mount mont monte',
    av: 'avenue avenida avinguda',
    ave: 'avenue',
    avda: 'avenida avinguda',
    bd: 'boulevard',
    blvd: 'boulevard',
    rte: 'route',
    ch: 'chemin',
    pl: 'place platz plaza placa plein',
    pza: 'plaza piazza',
    ctra: 'carretera',
    c: 'calle carrer',
    r: 'rue rua',
    tv: 'travessa',
  }).map(([short, long]) => [short, long.split(' ')]),
);

/** `hauptstr` is `hauptstrasse` in German and `kerkstr` is `kerkstraat` in Dutch. */
const AFTER_STR = ['asse', 'aat'];

/** The word, then whatever it may be short for. */
export function readingsOf(word: string): string[] {
  const long = word.endsWith('str') ? AFTER_STR.map((rest) => word + rest) : ABBREVIATIONS.get(word);
  return long ? [word, ...long] : [word];
}

/** The words of a name as it is written, and as it is typed without umlauts or å: `Muenchen`. */
export function spellingsOf(name: string): string[][] {
  const spelledOut = name.replace(/[äöüø]/gi, (letter) => `${letter}e`).replace(/å/gi, 'aa');
  return spelledOut === name ? [wordsOf(name)] : [wordsOf(name), wordsOf(spelledOut)];
}

/** `12 A`, `12a` and `12-A` are one house. */
export const houseKeyOf = (number: string): string =>
  wordsOf(number)
    .join('-')
    .replace(/-(?=\D)/g, '');
