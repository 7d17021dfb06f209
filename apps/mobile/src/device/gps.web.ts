import { fixOf, type Gps, type LocationAccess } from './gpsTypes';

const ACCESS = { granted: 'granted', denied: 'denied', prompt: 'notAsked' } as const;

let watchId: number | undefined;
/** Safari goes on reporting `prompt` after the driver has answered. */
let answer: LocationAccess | undefined;

const ask = () =>
  new Promise<GeolocationPosition | GeolocationPositionError>((resolve) =>
    navigator.geolocation.getCurrentPosition(resolve, resolve, {
      enableHighAccuracy: true,
      maximumAge: 30_000,
      timeout: 15_000,
    }),
  );

async function access(): Promise<LocationAccess> {
  if (!isSecureContext) return 'insecure';
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' && answer ? answer : ACCESS[state];
}

async function stopTracking() {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}

export const gps: Gps = {
  access,

  async requestAccess() {
    const before = await access();
    if (before === 'granted' || before === 'insecure') return before;
    const reply = await ask();
    return (answer = 'code' in reply && reply.code === reply.PERMISSION_DENIED ? 'denied' : 'granted');
  },

  async read() {
    const reply = await ask();
    return 'coords' in reply ? fixOf(reply) : null;
  },

  async startTracking(onFixes) {
    await stopTracking();
    watchId = navigator.geolocation.watchPosition((reading) => onFixes([fixOf(reading)]), null, {
      enableHighAccuracy: true,
    });
  },

  stopTracking,
};
