import type { Fix } from '@scenic/core/geo/fix';
import { bearingDeg, distanceM, moveToward } from '@scenic/core/geo/measure';
import { pointAt } from '@scenic/core/geo/line';
import type { Route } from '../route/route';
import { spanAt } from '../route/search';
import { type Car, driveOneSecond, fixOfCar, PARKED_AT_START, perfectFix } from './car';

const ACROSS_COUNTRY_MPS = 14;
const STRAY = { forM: 260, sidesDeg: [-90, -60, 60, 90] };

/** The pretend driver of a preview, who does as the engine says unless sent off course. */
export class PreviewDriver {
  private car: Car = PARKED_AT_START;
  private fix: Fix;
  private stray: { headingDeg: number; leftM: number } | undefined;

  constructor(
    private route: Route,
    atMs: number,
  ) {
    this.fix = fixOfCar(route, this.car, atMs);
  }

  /** Heads away from the line, across country, and comes back unless a new route is found. */
  goOffCourse(): void {
    const whole = { fromM: 0, toM: this.route.line.lengthM };
    const clearanceM = (headingDeg: number) =>
      this.route.index.nearest(moveToward(this.fix, headingDeg, STRAY.forM / 2), whole).offM;
    const headings = STRAY.sidesDeg.map((sideDeg) => ((this.fix.headingDeg ?? 0) + sideDeg + 360) % 360);
    this.stray = { headingDeg: headings.sort((a, b) => clearanceM(b) - clearanceM(a))[0], leftM: STRAY.forM };
  }

  /** The next second's fix. `route` and `alongM` are what the engine follows now. */
  next(route: Route, alongM: number): Fix {
    if (route !== this.route) {
      this.route = route;
      this.car = { ...this.car, alongM };
      this.stray = undefined;
    }
    return (this.fix = this.strayOn() ?? this.driveOn());
  }

  private across(headingDeg: number): Fix {
    const place = moveToward(this.fix, headingDeg, ACROSS_COUNTRY_MPS);
    return perfectFix(place, this.fix.atMs + 1000, ACROSS_COUNTRY_MPS, headingDeg);
  }

  private strayOn(): Fix | undefined {
    const { stray } = this;
    if (!stray) return undefined;
    stray.leftM -= ACROSS_COUNTRY_MPS;
    if (stray.leftM <= 0) this.stray = undefined;
    return this.across(stray.headingDeg);
  }

  private driveOn(): Fix {
    const { route, car, fix } = this;
    const onLine = pointAt(route.line, car.alongM);
    if (distanceM(fix, onLine) > ACROSS_COUNTRY_MPS) return this.across(bearingDeg(fix, onLine));
    this.car = driveOneSecond(route, car);
    const gap = spanAt(route.gaps, this.car.alongM);
    if (gap) this.car = { ...this.car, alongM: gap.toM };
    return fixOfCar(route, this.car, fix.atMs + 1000);
  }
}
