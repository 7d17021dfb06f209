const SAMPLES = 5;
const SAMPLE_EVERY_MS = 500;

/**
 * The time on the clock that stamps the fixes, which on Android is the satellites' and not the phone's. The quickest
 * of the recent deliveries shows how the two differ, so a late batch looks late, and a wrong clock does not.
 */
export class FixClock {
  private lagsMs: number[] = [];
  private sampledAtMs = -Infinity;
  private offsetMs = 0;

  constructor(private readonly wallMs: () => number) {}

  noteDelivery(newestFixAtMs: number): void {
    const nowMs = this.wallMs();
    const lagMs = nowMs - newestFixAtMs;
    if (Math.abs(nowMs - this.sampledAtMs) >= SAMPLE_EVERY_MS) {
      this.lagsMs = [...this.lagsMs, lagMs].slice(-SAMPLES);
      this.sampledAtMs = nowMs;
    }
    this.offsetMs = Math.min(lagMs, ...this.lagsMs);
  }

  nowMs(): number {
    return this.wallMs() - this.offsetMs;
  }
}
