export { importanceOf } from './places/kinds';
export * from './places/rows';
export * from './buildMap';
export { unpackTerrain } from './terrain/unpackTerrain';
