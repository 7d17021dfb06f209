export const M_PER_MILE = 1609.344;
export const M_PER_FOOT = 0.3048;
export const M_PER_YARD = 0.9144;
export const KM_PER_MILE = M_PER_MILE / 1000;

export const kmhToMps = (kmh: number): number => kmh / 3.6;
export const mpsToKmh = (mps: number): number => mps * 3.6;
