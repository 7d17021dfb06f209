export const SCHEMES = ['light', 'dark'] as const;
export type Scheme = (typeof SCHEMES)[number];

const light = {
  land: '#F3EFE3',
  water: '#B9CFDA',
  river: '#9DBCCE',
  wood: '#CFDCBC',
  grass: '#E4E8CE',
  rock: '#E6E2DA',
  ice: '#FBFDFD',
  town: '#E9DFCF',
  shadow: '#3F4A48',
  shadowOpacity: 0.42,
  light: '#FFFDF2',
  lightOpacity: 0.5,
  border: '#9A8AA0',
  rail: '#A9A496',
  casing: '#A39A86',
  motorway: '#F0C795',
  major: '#FAE7B4',
  road: '#FFFEFA',
  thinRoad: '#B5AC98',
  best: '#5E9E6E',
  text: '#33353A',
  softText: '#5C5B55',
  waterText: '#2B5F83',
  heightText: '#66553A',
  halo: '#F7F3EA',
};

export type MapColors = typeof light;

const dark: MapColors = {
  land: '#282C2E',
  water: '#131E28',
  river: '#2A4356',
  wood: '#26322C',
  grass: '#29302D',
  rock: '#2B2E31',
  ice: '#3A4146',
  town: '#2F2F30',
  shadow: '#04070A',
  shadowOpacity: 0.5,
  light: '#9FB0B8',
  lightOpacity: 0.15,
  border: '#7C7186',
  rail: '#4A4F54',
  casing: '#14171A',
  motorway: '#A38A60',
  major: '#8F8872',
  road: '#7C8288',
  thinRoad: '#666C72',
  best: '#468559',
  text: '#E2DDD2',
  softText: '#D2CEC3',
  waterText: '#8DBBDD',
  heightText: '#C4B391',
  halo: '#16181A',
};

export const MAP_COLORS: Record<Scheme, MapColors> = { light, dark };
