import type { Fix } from '@scenic/core/geo/fix';
import { bearingAt, type MeasuredLine, measureLine, pointAt } from '@scenic/core/geo/line';
import { decodePolyline } from '@scenic/core/geo/polyline';
import type { Directions } from '@scenic/core/routing/directions';
import type { Phone } from './phone';

const SPEED_MPS = 12;
/** A fix every few seconds is enough to guide by, and keeps a long drive short. */
const STEP_S = 3;

/** Moves a phone's fake GPS along a line, on a clock of its own that runs faster than the page's. */
export class Car {
  line: MeasuredLine;
  alongM = 0;
  private atMs: number | undefined;

  constructor(
    private readonly phone: Phone,
    { polyline }: Pick<Directions, 'polyline'>,
  ) {
    this.line = measureLine(decodePolyline(polyline));
  }

  /** Turns onto another line, at its start. */
  follow({ polyline }: Pick<Directions, 'polyline'>): void {
    this.line = measureLine(decodePolyline(polyline));
    this.alongM = 0;
  }

  /** Delivers one fix for each place, a step apart in time. */
  async visit(places: Pick<Fix, 'lat' | 'lng' | 'headingDeg'>[]): Promise<void> {
    let atMs = this.atMs ?? (await this.phone.page.evaluate(() => Date.now()));
    const fixes = places.map((place) => ({ ...place, speedMps: SPEED_MPS, atMs: (atMs += STEP_S * 1000) }));
    this.atMs = atMs;
    await this.phone.page.evaluate((all) => all.forEach((fix) => window.fakeDevice.moveTo(fix)), fixes);
  }

  async driveTo(toM: number): Promise<void> {
    const places = [];
    while (this.alongM < toM) {
      this.alongM = Math.min(toM, this.alongM + SPEED_MPS * STEP_S);
      places.push({ ...pointAt(this.line, this.alongM), headingDeg: bearingAt(this.line, this.alongM) });
    }
    await this.visit(places);
  }
}
