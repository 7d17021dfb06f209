const COMPLETED_FROM_M = 1000;
/** Arriving where one stands is no drive. */
const ARRIVED_FROM_M = 100;

/** Whether a drive that is over counts. Any other is abandoned. */
export const isCompleted = ({ hasArrived, drivenM }: { hasArrived: boolean; drivenM: number }): boolean =>
  drivenM >= (hasArrived ? ARRIVED_FROM_M : COMPLETED_FROM_M);
