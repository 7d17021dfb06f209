import type { Fix } from '@scenic/core/geo/fix';
import { moveToward, offsetByM } from '@scenic/core/geo/measure';

const NOISE = { sigmaM: 8, driftS: 20, speedSigmaMps: 0.5 };
const OUTLIER = { share: 0.01, leastM: 40, mostM: 200, teleportShare: 0.02, teleportM: 500_000 };
const VAGUE = { share: 0.01, accuracyM: 65 };

/** A receiver whose error drifts, 8 m on each axis, and which now and then is wrong while claiming to be right. */
export function noisyGps(random: () => number): (truth: Fix) => Fix {
  const gaussian = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const kept = Math.exp(-1 / NOISE.driftS);
  const drift = (errorM: number) => errorM * kept + gaussian() * NOISE.sigmaM * Math.sqrt(1 - kept * kept);
  let eastM = gaussian() * NOISE.sigmaM;
  let northM = gaussian() * NOISE.sigmaM;

  return (truth) => {
    eastM = drift(eastM);
    northM = drift(northM);
    const speedMps = Math.max(0, (truth.speedMps ?? 0) + gaussian() * NOISE.speedSigmaMps);
    const fix = { ...truth, ...offsetByM(truth, eastM, northM), accuracyM: 10, speedMps };
    const luck = random();
    if (luck > OUTLIER.share + VAGUE.share) return fix;
    const isTeleport = random() < OUTLIER.teleportShare;
    const errorM = isTeleport ? OUTLIER.teleportM : OUTLIER.leastM + random() * (OUTLIER.mostM - OUTLIER.leastM);
    const accuracyM = luck < OUTLIER.share ? fix.accuracyM : VAGUE.accuracyM;
    return { ...fix, ...moveToward(fix, random() * 360, errorM), accuracyM };
  };
}
