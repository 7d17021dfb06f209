const COMPLETED_FROM_M = 1000;

/** Whether a drive that is over counts. Any other is abandoned. */
export const isCompleted = ({ hasArrived, drivenM }: { hasArrived: boolean; drivenM: number }): boolean =>
  hasArrived || drivenM >= COMPLETED_FROM_M;
