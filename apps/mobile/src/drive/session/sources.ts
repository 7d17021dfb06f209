import type { Fix } from '@scenic/core/geo/fix';
import { type NavState, PreviewDriver } from '@scenic/navigation';
import { startListening, stopListening } from '../../device/tracking';
import { i18n } from '../../i18n/i18n';
import { rememberPosition, useSunPosition } from '../../theme/sunPosition';
import { FixClock } from './FixClock';

const TICK_MS = 1000;
const PREVIEW_FRAME_MS = 250;

export interface Listener {
  state(): NavState;
  onFixes(fixes: Fix[], nowMs: number): void;
  onTick(nowMs: number): void;
}

/** Where a drive gets its fixes and its time. */
export interface Source {
  start(listener: Listener): Promise<void>;
  stop(): Promise<void>;
}

export function gpsSource(driveName: string): Source {
  const clock = new FixClock(() => Date.now());
  let timer: ReturnType<typeof setInterval> | undefined;
  let deliver: (fixes: Fix[]) => void;
  return {
    start({ onFixes, onTick }) {
      timer = setInterval(() => onTick(clock.nowMs()), TICK_MS);
      deliver = (fixes) => {
        if (fixes.length === 0) return;
        const newest = fixes.reduce((a, b) => (b.atMs > a.atMs ? b : a));
        clock.noteDelivery(newest.atMs);
        onFixes(fixes, clock.nowMs());
      };
      return startListening(deliver, { title: driveName, body: i18n.t('drive.tracking') });
    },
    stop() {
      clearInterval(timer);
      return stopListening(deliver);
    },
  };
}

/** Drives the route by itself, a whole simulated second at a time. */
export class PreviewSource implements Source {
  speedUp = 1;
  private driver: PreviewDriver | undefined;
  private timer: ReturnType<typeof setInterval> | undefined;
  private hasBorrowedSun = false;

  async start({ state, onFixes }: Listener): Promise<void> {
    const driver = (this.driver = new PreviewDriver(state().route, Date.now()));
    // With no real position yet, the automatic theme follows the sun over the route.
    this.hasBorrowedSun = useSunPosition.getState().position === null;
    if (this.hasBorrowedSun) rememberPosition(state().route.line.points[0]);

    let dueS = 1;
    const frame = () => {
      for (; dueS >= 1; dueS--) {
        const { route, alongM, rerouting, hasArrived } = state();
        // Sped up, the car would be far away by the time that its new route came.
        if (hasArrived || (rerouting.pending && this.speedUp > 1)) continue;
        const fix = driver.next(route, alongM);
        onFixes([fix], fix.atMs);
      }
      dueS += (this.speedUp * PREVIEW_FRAME_MS) / 1000;
    };
    this.timer = setInterval(frame, PREVIEW_FRAME_MS);
  }

  /** How long the map has to glide from one position to the next. */
  get stepMs(): number {
    return Math.max(PREVIEW_FRAME_MS, TICK_MS / this.speedUp);
  }

  setSpeedUp(times: number): void {
    this.speedUp = times;
  }

  goOffCourse(): void {
    this.driver?.goOffCourse();
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    if (this.hasBorrowedSun) useSunPosition.setState({ position: null });
    this.hasBorrowedSun = false;
  }
}
