import type { Fix } from '@scenic/core/geo/fix';
import { rememberPosition } from '../theme/sunPosition';
import { gps } from './gps';
import type { LocationAccess, LocationProblem } from './gpsTypes';

export type Located = { position: Fix; problem?: undefined } | { position?: undefined; problem: LocationProblem };

async function locateWith(access: LocationAccess): Promise<Located> {
  if (access !== 'granted' && access !== 'approximate') return { problem: access === 'notAsked' ? 'denied' : access };
  const position = await gps.read();
  if (!position) return { problem: 'noSignal' };
  rememberPosition(position);
  return { position };
}

/** Where the driver is, asking for permission if need be: call it from a tap. An approximate position will do. */
export const locate = async (): Promise<Located> => locateWith(await gps.requestAccess());

/** Where the driver is, if they have already allowed it. Never shows a prompt. */
export const locateQuietly = async (): Promise<Fix | undefined> => (await locateWith(await gps.access())).position;
