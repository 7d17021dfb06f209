export * from './terrain/terrain';
