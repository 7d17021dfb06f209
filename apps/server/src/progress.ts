/** Says what long work is at. `share`, from 0 to 1, is how far that step is, where that is known. */
export type Progress = (step: string, share?: number) => void;

export const formatBytes = (bytes: number): string =>
  bytes >= 1e9 ? `${(bytes / 1e9).toFixed(1)} GB` : `${Math.max(0.1, bytes / 1e6).toFixed(1)} MB`;
