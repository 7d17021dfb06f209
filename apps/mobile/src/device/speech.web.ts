import { type Speech, voicesFor } from './speechTypes';

const VOICES_WAIT_MS = 3000;

/** Some browsers built into other apps have none. */
const synthesis: SpeechSynthesis | undefined = globalThis.speechSynthesis;
let lang = '';
let voice: SpeechSynthesisVoice | undefined;

/** Chrome lists no voices until it has loaded them. */
async function installedVoices(from: SpeechSynthesis): Promise<SpeechSynthesisVoice[]> {
  if (from.getVoices().length === 0) {
    await new Promise((resolve) => {
      from.onvoiceschanged = resolve;
      setTimeout(resolve, VOICES_WAIT_MS);
    });
  }
  return from.getVoices();
}

export const speech: Speech = {
  wake() {
    // Safari lets a page speak only once it has done so during a tap.
    if (navigator.vendor.startsWith('Apple')) synthesis?.speak(new SpeechSynthesisUtterance(''));
  },

  async chooseVoice(locale) {
    lang = locale;
    voice = undefined;
    const voices = synthesis ? voicesFor(locale, await installedVoices(synthesis), (known) => known.lang) : [];
    // A voice that runs on the device goes on where there is no signal.
    voice = voices.find(({ localService }) => localService) ?? voices.at(0);
    return voice !== undefined;
  },

  say(text, onEnd) {
    synthesis?.speak(
      Object.assign(new SpeechSynthesisUtterance(text), { lang, voice: voice ?? null, onend: onEnd, onerror: onEnd }),
    );
  },

  stop: () => synthesis?.cancel(),
};
