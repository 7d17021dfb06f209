import { iso31661 } from 'iso-3166/1.js';

/** Kosovo has only this user-assigned code. */
export const COUNTRY_CODES: readonly string[] = [...iso31661.map(({ alpha2 }) => alpha2), 'XK'];
