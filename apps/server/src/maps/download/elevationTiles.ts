import type { Ring } from './regionIndex';

const degrees = (value: number, positive: string, negative: string, digits: number) =>
  (value < 0 ? negative : positive) + String(Math.abs(value)).padStart(digits, '0');

/** A tile is named after its south-west corner. */
const tileName = (lng: number, lat: number) =>
  degrees(Math.min(89, Math.floor(lat)), 'N', 'S', 2) + degrees(Math.min(179, Math.floor(lng)), 'E', 'W', 3);

const SAMPLE_DEG = 0.01;

/** The one-degree tiles that the outlines touch or enclose. A box around them would fetch whole seas. */
export function tilesUnder(outlines: Ring[]): string[] {
  const tiles = new Set<string>();
  for (const ring of outlines) {
    const crossingsByRow = new Map<number, number[]>();
    ring.forEach(([lngA, latA], index) => {
      const [lngB, latB] = ring[(index + 1) % ring.length];
      const steps = Math.ceil(Math.hypot(lngB - lngA, latB - latA) / SAMPLE_DEG);
      for (let step = 0; step < steps; step++) {
        tiles.add(tileName(lngA + ((lngB - lngA) * step) / steps, latA + ((latB - latA) * step) / steps));
      }
      for (let row = Math.ceil(Math.min(latA, latB) - 0.5); row + 0.5 < Math.max(latA, latB); row++) {
        const lng = lngA + ((lngB - lngA) * (row + 0.5 - latA)) / (latB - latA);
        crossingsByRow.set(row, [...(crossingsByRow.get(row) ?? []), lng]);
      }
    });
    for (const [row, crossings] of crossingsByRow) {
      crossings.sort((a, b) => a - b);
      for (let pair = 0; pair < crossings.length; pair += 2) {
        for (let lng = crossings[pair]; lng < crossings[pair + 1]; lng++) tiles.add(tileName(lng, row));
      }
    }
  }
  return [...tiles].sort();
}
