import cliProgress from 'cli-progress';
import type { Progress } from '../progress';

const LOG_EVERY_MS = 2000;

/** Shows each step on standard error: as a bar in a terminal, and in a log as a line every few seconds. */
export async function withProgress<Result>(work: (progress: Progress) => Promise<Result>): Promise<Result> {
  let shown: { step: string; bar?: cliProgress.SingleBar } | undefined;
  let loggedAtMs = 0;

  function show(step: string, share?: number): void {
    if (step !== shown?.step) {
      shown?.bar?.update(1);
      shown?.bar?.stop();
      shown = { step };
      console.error(step);
    }
    if (share === undefined) return;
    if (!shown.bar) {
      shown.bar = new cliProgress.SingleBar(
        { format: '  {bar} {percentage}%', clearOnComplete: true, linewrap: true },
        cliProgress.Presets.shades_classic,
      );
      shown.bar.start(1, 0);
      loggedAtMs = Date.now();
    }
    shown.bar.update(share);
    if (!process.stderr.isTTY && Date.now() - loggedAtMs > LOG_EVERY_MS) {
      loggedAtMs = Date.now();
      console.error(`  ${Math.floor(share * 100)}%`);
    }
  }

  return work(show).finally(() => shown?.bar?.stop());
}
