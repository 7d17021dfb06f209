import { create } from 'zustand';

export interface Running {
  /** From 0 to 1. */
  share: number;
  /** Resolves once nothing more is being written. */
  stop(): Promise<void>;
}

/** The downloads that are being fetched, by id. */
export const useRunning = create<Partial<Record<string, Running>>>(() => ({}));
