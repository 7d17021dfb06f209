export * from './places/rows';
export * from './buildMap';
export { unpackTerrain } from './terrain/unpackTerrain';
export { openRegions, type RegionsAt } from './places/regions';
