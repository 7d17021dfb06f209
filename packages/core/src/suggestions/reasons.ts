import type { Language, Settings } from '../profile/settings';
import type { RoadType } from '../routing/options';
import { KM_PER_MILE, M_PER_FOOT } from '../units';

export type Reason =
  | { type: RoadType | 'easy' | 'homeRegion' | 'inSeason' | 'curated' | 'found' }
  | { type: 'near'; distanceKm: number }
  | { type: 'bends'; count: number }
  | { type: 'climb'; ascentM: number }
  | { type: 'rated'; stars: number }
  | { type: 'likeSaved' | 'likeRated' | 'likeDriven'; name: string };

/** `%` stands for the reason's one value. */
const WORDINGS: Record<Language, Record<Reason['type'], string>> = {
  en: {
    scenic: 'A scenic drive, as you like them',
    bRoad: 'On the B roads that you like',
    countryLane: 'On the country lanes that you like',
    coastal: 'Along the coast, as you like it',
    mountainPass: 'A mountain pass, as you like them',
    easy: 'Easy roads for a relaxed drive',
    homeRegion: 'In your home region',
    inSeason: 'Usually open now, but not all year',
    curated: 'From the catalogue of great roads',
    found: 'Among the best roads on this map',
    near: 'Within % of you',
    bends: '% bends for a spirited drive',
    climb: '% of climbing',
    rated: 'Rated % out of 5',
    likeSaved: 'Like %, which you saved',
    likeRated: 'Like %, which you rated highly',
    likeDriven: 'Like %, which you drove',
  },
  fr: {
    scenic: 'Une route panoramique comme vous les aimez',
    bRoad: 'Sur les routes secondaires que vous aimez',
    countryLane: 'Sur les routes de campagne que vous aimez',
    coastal: 'Le long de la côte, comme vous aimez',
    mountainPass: 'Un col comme vous les aimez',
    easy: 'Des routes faciles pour rouler tranquille',
    homeRegion: 'Dans votre région',
    inSeason: 'En général ouverte en ce moment, mais pas toute l’année',
    curated: 'Au catalogue des grandes routes',
    found: 'Parmi les plus belles routes de cette carte',
    near: 'À moins de % de vous',
    bends: '% virages pour une conduite dynamique',
    climb: '% de dénivelé',
    rated: 'Notée % sur 5',
    likeSaved: 'Comme %, que vous avez enregistré',
    likeRated: 'Comme %, que vous avez bien noté',
    likeDriven: 'Comme %, que vous avez parcouru',
  },
  de: {
    scenic: 'Eine Panoramastraße, wie du sie magst',
    bRoad: 'Auf Nebenstraßen, wie du sie magst',
    countryLane: 'Auf kleinen Landstraßen, wie du sie magst',
    coastal: 'An der Küste entlang, wie du es magst',
    mountainPass: 'Eine Passstraße, wie du sie magst',
    easy: 'Leichte Straßen für eine entspannte Fahrt',
    homeRegion: 'In deiner Region',
    inSeason: 'Jetzt meist offen, aber nicht das ganze Jahr',
    curated: 'Aus dem Katalog der großen Straßen',
    found: 'Eine der besten Straßen dieser Karte',
    near: 'Höchstens % von dir entfernt',
    bends: '% Kurven für eine sportliche Fahrt',
    climb: '% bergauf',
    rated: 'Mit % von 5 bewertet',
    likeSaved: 'Ähnlich wie deine gespeicherte Route %',
    likeRated: 'Ähnlich wie %, von dir gut bewertet',
    likeDriven: 'Ähnlich wie deine gefahrene Route %',
  },
  es: {
    scenic: 'Una ruta panorámica, como te gustan',
    bRoad: 'Por las carreteras secundarias que te gustan',
    countryLane: 'Por las carreteras rurales que te gustan',
    coastal: 'Junto a la costa, como te gusta',
    mountainPass: 'Un puerto de montaña, como te gustan',
    easy: 'Carreteras fáciles para ir con calma',
    homeRegion: 'En tu región',
    inSeason: 'Suele estar abierta ahora, pero no todo el año',
    curated: 'Del catálogo de grandes carreteras',
    found: 'Entre las mejores carreteras de este mapa',
    near: 'A menos de % de ti',
    bends: '% curvas para una conducción dinámica',
    climb: '% de subida',
    rated: 'Valorada con % sobre 5',
    likeSaved: 'Como %, que has guardado',
    likeRated: 'Como %, que has valorado bien',
    likeDriven: 'Como %, que has recorrido',
  },
  it: {
    scenic: 'Una strada panoramica, come piace a te',
    bRoad: 'Sulle strade secondarie che ti piacciono',
    countryLane: 'Sulle strade di campagna che ti piacciono',
    coastal: 'Lungo la costa, come piace a te',
    mountainPass: 'Un passo di montagna, come piace a te',
    easy: 'Strade facili per una guida rilassata',
    homeRegion: 'Nella tua regione',
    inSeason: 'Di solito aperta ora, ma non tutto l’anno',
    curated: 'Dal catalogo delle grandi strade',
    found: 'Tra le strade migliori di questa mappa',
    near: 'A meno di % da te',
    bends: '% curve per una guida sportiva',
    climb: '% di salita',
    rated: 'Valutata % su 5',
    likeSaved: 'Come %, che hai salvato',
    likeRated: 'Come %, che hai valutato bene',
    likeDriven: 'Come %, che hai percorso',
  },
  nl: {
    scenic: 'Een panoramaroute, zoals jij ze graag rijdt',
    bRoad: 'Over de secundaire wegen die je graag rijdt',
    countryLane: 'Over de landweggetjes die je graag rijdt',
    coastal: 'Langs de kust, zoals jij graag rijdt',
    mountainPass: 'Een bergpas, zoals jij ze graag rijdt',
    easy: 'Makkelijke wegen voor een ontspannen rit',
    homeRegion: 'In je eigen regio',
    inSeason: 'Nu meestal open, maar niet het hele jaar',
    curated: 'Uit de catalogus van grote wegen',
    found: 'Een van de mooiste wegen op deze kaart',
    near: 'Binnen % van jou',
    bends: '% bochten voor een sportieve rit',
    climb: '% klimmen',
    rated: 'Beoordeeld met % van de 5',
    likeSaved: 'Lijkt op %, die je hebt bewaard',
    likeRated: 'Lijkt op %, die je hoog hebt beoordeeld',
    likeDriven: 'Lijkt op %, die je hebt gereden',
  },
  pt: {
    scenic: 'Uma estrada panorâmica, como tu gostas',
    bRoad: 'Pelas estradas secundárias de que gostas',
    countryLane: 'Pelas estradas rurais de que gostas',
    coastal: 'Junto à costa, como tu gostas',
    mountainPass: 'Uma estrada de montanha, como tu gostas',
    easy: 'Estradas fáceis para um passeio tranquilo',
    homeRegion: 'Na tua região',
    inSeason: 'Costuma estar aberta agora, mas não todo o ano',
    curated: 'Do catálogo das grandes estradas',
    found: 'Entre as melhores estradas deste mapa',
    near: 'A menos de % de ti',
    bends: '% curvas para uma condução desportiva',
    climb: '% de subida',
    rated: 'Avaliada com % em 5',
    likeSaved: 'Como %, que guardaste',
    likeRated: 'Como %, que avaliaste bem',
    likeDriven: 'Como %, que percorreste',
  },
};

export type Reader = Pick<Settings, 'language' | 'units'>;

function valueOf(reason: Reason, { language, units }: Reader): string {
  const number = (value: number) => value.toLocaleString(language, { maximumFractionDigits: 1 });
  if ('name' in reason) return reason.name;
  if ('count' in reason) return number(reason.count);
  if ('stars' in reason) return number(reason.stars);
  if ('ascentM' in reason) {
    const [height, unit] = units === 'mi' ? [reason.ascentM / M_PER_FOOT, 'ft'] : [reason.ascentM, 'm'];
    return `${number(Math.round(height))}\u00a0${unit}`;
  }
  if (!('distanceKm' in reason)) return '';
  return `${number(Math.floor(reason.distanceKm / (units === 'mi' ? KM_PER_MILE : 1)) + 1)}\u00a0${units}`;
}

export const wordReason = (reason: Reason, reader: Reader): string =>
  WORDINGS[reader.language][reason.type].replace('%', () => valueOf(reason, reader));
