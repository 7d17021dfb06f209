import type { Fix } from '@scenic/core/geo/fix';

/** `off`: the device's location switch. `insecure`: a browser gives no position to a page without HTTPS. */
export type LocationProblem = 'denied' | 'approximate' | 'off' | 'insecure' | 'noSignal';

export type LocationAccess = 'granted' | 'notAsked' | Exclude<LocationProblem, 'noSignal'>;

/** What Android shows for as long as it tracks a drive. */
export interface TrackingNotice {
  title: string;
  body: string;
}

/** What a platform must offer to locate the driver. */
export interface Gps {
  /** Never shows a prompt. */
  access(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Null when no position can be had. */
  read(): Promise<Fix | null>;
  /** Goes on with the screen locked, where the platform can. */
  startTracking(onFixes: (fixes: Fix[]) => void, notice: TrackingNotice): Promise<void>;
  /** Also ends what an earlier run of the app left behind. */
  stopTracking(): Promise<void>;
  /** Missing in a browser, which lets no page open its settings. */
  openSettings?: () => Promise<void>;
}

interface Reading {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number | null;
    speed: number | null;
    heading: number | null;
  };
}

const UNKNOWN_ACCURACY_M = 1000;

/** iOS gives -1 for what it does not know, and browsers null or NaN. */
const known = (value: number | null) => (value !== null && value >= 0 ? value : null);

export const fixOf = ({ timestamp, coords }: Reading): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  atMs: Math.round(timestamp),
  accuracyM: known(coords.accuracy) ?? UNKNOWN_ACCURACY_M,
  speedMps: known(coords.speed),
  headingDeg: known(coords.heading),
});
