/** The sum of the rises between known heights; null when no height is known. */
export function ascentOf(elevation: readonly (number | null)[]): number | null {
  let ascentM: number | null = null;
  for (let i = 0; i < elevation.length; i++) {
    const heightM = elevation[i];
    if (heightM !== null) ascentM = (ascentM ?? 0) + Math.max(0, heightM - (elevation[i - 1] ?? heightM));
  }
  return ascentM === null ? null : Math.round(ascentM);
}
