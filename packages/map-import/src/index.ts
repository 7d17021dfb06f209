export * from './places/rows';
export * from './buildMap';
export { unpackTerrain } from './terrain/unpackTerrain';
