import type { Fix } from '@scenic/core/geo/fix';
import type { Snapshot } from '@scenic/navigation';
import type { DrivePlan } from '../drivePlan';
import { closeDrive, closeOtherDrives, keepFixes, keepPlan, type KeptDrive } from './journal';

/** Writes one drive to the journal, in order. Fixes that come while it is busy share the next write. */
export class Recorder {
  private queue: Promise<unknown> = Promise.resolve();
  private readonly unwritten: Fix[] = [];
  private hasFailed = false;

  /** A full disk calls `onFailure` once, and never stops guidance. */
  constructor(
    readonly drive: KeptDrive,
    private readonly snapshot: () => Snapshot,
    private readonly onFailure: () => void,
  ) {}

  begin(): void {
    this.write(closeOtherDrives);
  }

  follow(plan: DrivePlan): void {
    this.write((drive) => keepPlan(drive, plan));
  }

  add(fix: Fix): void {
    if (this.unwritten.push(fix) === 1) this.write((drive) => keepFixes(drive, this.unwritten.splice(0)));
  }

  close(hasArrived: boolean): void {
    this.write((drive) => closeDrive(drive, hasArrived));
  }

  private write(work: (drive: KeptDrive) => Promise<unknown>): void {
    this.queue = this.queue
      .then(() => work({ ...this.drive, snapshot: this.snapshot() }))
      .catch(() => {
        if (!this.hasFailed) this.onFailure();
        this.hasFailed = true;
      });
  }
}
