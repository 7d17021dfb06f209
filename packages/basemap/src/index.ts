export * from './basemap';
export * from './features/feature';
export { BASEMAP_FORMAT_VERSION } from './features/featureFile';
export * from './features/featureWriter';
export * from './glyphs/glyphs';
export * from './style/colors';
export * from './style/style';
export * from './terrain/terrain';
export { boundsBox, boxAround, pixelAt, type Point, ringArea, type TileId, wound } from './view';
