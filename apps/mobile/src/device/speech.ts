import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as ExpoSpeech from 'expo-speech';
import silence from '../../assets/silence.wav';
import { type Speech, voicesFor } from './speechTypes';

/**
 * expo-speech never asks for the audio focus, so music would drown it. A player does, on both systems: silence plays
 * beneath each prompt, which ducks other audio, follows it to Bluetooth, and gives it back on pausing.
 */
let ducker: AudioPlayer | undefined;
const utterances = new Set<object>();
let options: ExpoSpeech.SpeechOptions = {};

/** Android lists voices that need a connection, and iOS some that sing or croak. */
const isDependable = ({ identifier }: ExpoSpeech.Voice) =>
  !/network|eloquence|speech\.synthesis\.voice/i.test(identifier);

export const speech: Speech = {
  wake() {
    // If this fails the prompts are still spoken, only without ducking.
    setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'duckOthers' }).catch(
      () => undefined,
    );
    ducker ??= createAudioPlayer(silence);
    ducker.loop = true;
  },

  async chooseVoice(locale) {
    const installed = await ExpoSpeech.getAvailableVoicesAsync().catch(() => []);
    const voices = voicesFor(locale, installed, ({ language }) => language);
    // Android reads the whole of `de-DE` as a language, so the country is chosen through the voice.
    options = { language: locale.split('-')[0], voice: (voices.find(isDependable) ?? voices.at(0))?.identifier };
    return voices.length > 0;
  },

  say(text, onEnd) {
    const utterance = {};
    function end() {
      if (utterances.delete(utterance) && utterances.size === 0) ducker?.pause();
      onEnd();
    }
    utterances.add(utterance);
    ducker?.play();
    ExpoSpeech.speak(text, { ...options, onDone: end, onStopped: end, onError: end });
  },

  // iOS reports nothing for the utterances that were still waiting.
  stop() {
    utterances.clear();
    ducker?.pause();
    void ExpoSpeech.stop();
  },
};
