import type { Convoy } from '@scenic/core/convoy/contract';
import type { PlacedCar } from '@scenic/core/convoy/convoy';
import type { Directions } from '@scenic/core/routing/directions';
import { create } from 'zustand';

export interface LiveConvoy extends Omit<Convoy, 'cars' | 'isLive'> {
  driveId: string;
  directions: Directions;
  /** Front to back. It includes this car, once that has a position. */
  cars: PlacedCar[];
  me: PlacedCar | undefined;
  isOutOfTouch: boolean;
  /** Asks the server now, after a change. */
  refresh: () => Promise<void>;
}

/** Empty unless a live group drive is being navigated. */
export const useConvoy = create<{ convoy?: LiveConvoy }>(() => ({}));
