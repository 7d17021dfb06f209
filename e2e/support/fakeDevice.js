/* global window */
// Runs in the page before the app. Chromium's own emulation fires an error with each position and keeps real
// timestamps, and it has no voices when headless, so GPS and speech are replaced here.
export function installFakeDevice({ position, permission }) {
  const watchers = new Map();
  let nextWatchId = 1;
  const device = (window.fakeDevice = { position, permission, spoken: [], watchers });

  const reading = ({ lat, lng, accuracyM = 5, speedMps = null, headingDeg = null, atMs = Date.now() }) => ({
    timestamp: atMs,
    coords: { latitude: lat, longitude: lng, accuracy: accuracyM, speed: speedMps, heading: headingDeg },
  });
  const failure = (code) => ({ code, message: '', PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 });

  function answer(onPosition, onError) {
    if (device.permission === 'denied') onError?.(failure(1));
    else if (device.position) onPosition(reading(device.position));
    else onError?.(failure(2));
  }

  device.moveTo = (fix) => {
    device.position = { ...fix, atMs: undefined };
    for (const onPosition of watchers.values()) onPosition(reading(fix));
  };

  Object.defineProperty(navigator, 'geolocation', {
    value: {
      getCurrentPosition: (onPosition, onError) => setTimeout(() => answer(onPosition, onError)),
      watchPosition(onPosition, onError) {
        const id = nextWatchId++;
        if (device.permission !== 'denied') watchers.set(id, onPosition);
        setTimeout(() => answer(onPosition, onError));
        return id;
      },
      clearWatch: (id) => watchers.delete(id),
    },
  });

  const queryPermission = navigator.permissions.query.bind(navigator.permissions);
  navigator.permissions.query = async (asked) =>
    asked.name === 'geolocation'
      ? Object.assign(new EventTarget(), { state: device.permission })
      : queryPermission(asked);

  const voices = ['en-GB', 'fr-FR', 'de-DE', 'es-ES', 'it-IT', 'nl-NL', 'pt-PT'].map((lang) => ({
    lang,
    name: lang,
    voiceURI: lang,
    localService: true,
    default: false,
  }));
  window.SpeechSynthesisUtterance = class extends EventTarget {
    constructor(text) {
      super();
      this.text = text;
    }
  };
  Object.defineProperty(window, 'speechSynthesis', {
    value: Object.assign(new EventTarget(), {
      speaking: false,
      getVoices: () => voices,
      cancel() {},
      resume() {},
      speak(utterance) {
        device.spoken.push({ text: utterance.text, lang: utterance.lang });
        setTimeout(() => {
          utterance.onend?.(new Event('end'));
          utterance.dispatchEvent(new Event('end'));
        });
      },
    }),
  });
}
