export const SHEET_STOPS = ['low', 'half', 'full'] as const;
export type SheetStop = (typeof SHEET_STOPS)[number];
export type StopHeights = Record<SheetStop, number>;

/** How long a flick is taken to carry on. */
const COAST_MS = 220;

/** Where a sheet comes to rest when let go at this height, rising at this speed. */
export function nearestStop(heights: StopHeights, height: number, risePerMs: number): SheetStop {
  const aim = height + risePerMs * COAST_MS;
  return SHEET_STOPS.reduce((best, stop) =>
    Math.abs(heights[stop] - aim) < Math.abs(heights[best] - aim) ? stop : best,
  );
}
