declare module 'lineclip' {
  type Point = [number, number];
  type Box = [number, number, number, number];
  export function clipPolyline(points: Point[], box: Box): Point[][];
  export function clipPolygon(points: Point[], box: Box): Point[];
}

declare module 'vt-pbf' {
  interface TileFeature {
    type: number;
    geometry: unknown[];
    tags: object;
  }
  const vtPbf: {
    fromGeojsonVt(layers: Record<string, { features: readonly TileFeature[] }>, options: object): Uint8Array;
  };
  export default vtPbf;
}
