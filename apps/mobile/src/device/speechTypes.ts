/** What a platform must offer to speak. Locales are like `pt-PT`. */
export interface Speech {
  /** Call it from the tap that starts a drive. */
  wake(): void;
  /** Picks the voice for what follows. False if the device has none for the language. */
  chooseVoice(locale: string): Promise<boolean>;
  /** Waits its turn. `onEnd` is called however it ends. */
  say(text: string, onEnd: () => void): void;
  stop(): void;
}

/** The voices of the locale's language, those of its own country first. Android writes `pt_PT`. */
export function voicesFor<Voice>(locale: string, voices: Voice[], localeOf: (voice: Voice) => string): Voice[] {
  const tagOf = (voice: Voice) => localeOf(voice).replace('_', '-');
  return voices
    .filter((voice) => tagOf(voice).split('-')[0] === locale.split('-')[0])
    .sort((a, b) => Number(tagOf(b) === locale) - Number(tagOf(a) === locale));
}
