import type { Tags } from '../../osm/types';

export type Surface = 'smooth' | 'rough' | 'unpaved';

const UNPAVED =
  /^(unpaved|compacted|(fine_)?gravel|pebblestone|rock|dirt|earth|ground|soil|clay|grass|mud|sand|woodchips|snow|ice|salt|shells)/;
const ROUGH = /^((unhewn_)?cobblestone|sett|concrete:(lanes|plates)|bricks?|grass_paver|stone|wood$)/;
const PAVED = /^(paved|asphalt|chipseal|concrete|paving_stones|sealed|tarmac|metal)/;

export function surfaceOf({ surface = '', smoothness = '', tracktype, highway = '' }: Tags): Surface {
  const material = surface.toLowerCase();
  if (ROUGH.test(material)) return 'rough';
  if (UNPAVED.test(material) || /horrible|impassable/.test(smoothness)) return 'unpaved';
  if (!PAVED.test(material)) {
    const isDirtByNature = tracktype ? /^grade[2-5]/.test(tracktype) : /^(track|path|bridleway)$/.test(highway);
    if (isDirtByNature) return 'unpaved';
  }
  return /bad$/.test(smoothness) ? 'rough' : 'smooth';
}
