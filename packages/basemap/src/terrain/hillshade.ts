import { fromMercator } from '@scenic/core/geo/mercator';
import type { MapColors } from '../style/colors';
import { type Box, worldWidthM } from '../view';
import type { Terrain } from './terrain';

/** Slopes are taken over at least this, or the terrain's own cells would show as facets. */
const SLOPE_SPAN_M = 70;
/** Shading fades over this many degrees toward a missing tile, so that the data has no hard edge. */
const FADE_DEG = 0.1;

const channels = (hex: string): number[] => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function fadeAt(terrain: Terrain, lat: number, lng: number): number {
  const south = Math.floor(lat);
  const west = Math.floor(lng);
  let distanceDeg = FADE_DEG;
  if (lat - south < distanceDeg && !terrain.hasTile(south - 1, west)) distanceDeg = lat - south;
  if (south + 1 - lat < distanceDeg && !terrain.hasTile(south + 1, west)) distanceDeg = south + 1 - lat;
  if (lng - west < distanceDeg && !terrain.hasTile(south, west - 1)) distanceDeg = lng - west;
  if (west + 1 - lng < distanceDeg && !terrain.hasTile(south, west + 1)) distanceDeg = west + 1 - lng;
  return distanceDeg / FADE_DEG;
}

/** RGBA pixels of shadow and light from the north-west, clear on flat ground and where no height is known. */
export function hillshade(
  terrain: Terrain,
  box: Box,
  widthPx: number,
  heightPx: number,
  colors: MapColors,
): Uint8Array {
  const pixel = (box[2] - box[0]) / widthPx;
  const pixelM = pixel * worldWidthM((box[1] + box[3]) / 2);
  const span = Math.min(64, Math.max(1, Math.round(SLOPE_SPAN_M / pixelM)));
  const lats = Array.from(
    { length: heightPx + 2 * span },
    (_, row) => fromMercator(0, box[1] + (row - span + 0.5) * pixel).lat,
  );
  const lngs = Array.from(
    { length: widthPx + 2 * span },
    (_, column) => fromMercator(box[0] + (column - span + 0.5) * pixel, 0).lng,
  );
  const stride = lngs.length;
  const heightsM = new Float32Array(lats.length * stride);
  // Some tiles carry the sea bed, which must not show through the water.
  for (let at = 0; at < heightsM.length; at++) {
    heightsM[at] = Math.max(0, terrain.heightAt(lats[Math.floor(at / stride)], lngs[at % stride]));
  }

  // Seen from further away slopes average out, so they are exaggerated more.
  const gain = (1.7 * Math.max(1, pixelM / 100) ** 0.45) / (2 * span * pixelM);
  const [shadow, light] = [channels(colors.shadow), channels(colors.light)];
  const pixels = new Uint8Array(4 * widthPx * heightPx);
  for (let row = 0, out = 0; row < heightPx; row++) {
    for (let column = 0; column < widthPx; column++, out += 4) {
      const at = (row + span) * stride + column + span;
      const east = (heightsM[at + span] - heightsM[at - span]) * gain;
      const south = (heightsM[at + span * stride] - heightsM[at - span * stride]) * gain;
      const slope = 0.62 * (east + south) - 0.22 * Math.sqrt(east * east + south * south) || 0;
      const lit = slope / Math.sqrt(1 + slope * slope);
      const color = lit < 0 ? shadow : light;
      for (let channel = 0; channel < 3; channel++) pixels[out + channel] = color[channel];
      const opacity = lit < 0 ? -lit * colors.shadowOpacity : lit * colors.lightOpacity;
      pixels[out + 3] = lit && 255 * opacity * fadeAt(terrain, lats[row + span], lngs[column + span]);
    }
  }
  return pixels;
}
