import { useState } from 'react';
import { gps } from './gps';
import type { LocationProblem } from './gpsTypes';

/** `begin` asks for precise location and then starts; `problem` says why it could not. Call it from a tap. */
export function useTrackingAccess(start: () => Promise<void>): {
  problem?: LocationProblem;
  begin: () => Promise<void>;
} {
  const [problem, setProblem] = useState<LocationProblem>();
  async function begin() {
    const access = await gps.requestAccess();
    if (access !== 'granted') return setProblem(access === 'notAsked' ? 'denied' : access);
    setProblem(undefined);
    await start().catch(() => setProblem('noSignal'));
  }
  return { problem, begin };
}
