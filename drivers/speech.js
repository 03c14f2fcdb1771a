import { requireOptionalNativeModule } from 'expo';
import * as Speech from 'expo-speech';
import { isCarConnected } from './carLink';

/**
 * @typedef {object} SpeechDriver
 * @property {(text: string) => Promise<void>} say Resolves once it is said, stopped, or has failed.
 * @property {() => Promise<void>} stop
 */

const androidVoice = requireOptionalNativeModule('GuidanceVoice');

/**
 * On Android, expo-speech falls silent for good once the app's window has been swiped away, though
 * guidance goes on. And it speaks as music, which a car that plays its radio does not let through.
 */
const needsOwnVoice = () => androidVoice && (isCarConnected() || androidVoice.hasLostActivity());

function speak(text) {
  return new Promise((resolve) => {
    const onEnd = () => resolve();
    // Android takes a tag such as en-GB for an unknown language, and reads on in the phone's own.
    Speech.speak(text, { language: 'en', onDone: onEnd, onStopped: onEnd, onError: onEnd });
  });
}

/** @type {SpeechDriver} */
export const speech = {
  say: (text) => (needsOwnVoice() ? androidVoice.say(text) : speak(text)),

  async stop() {
    await Promise.all([Speech.stop(), androidVoice?.stop()]);
  },
};
