import * as Speech from 'expo-speech';

/**
 * @typedef {object} SpeechDriver
 * @property {(text: string) => Promise<void>} say Resolves once it is said, stopped, or has failed.
 * @property {() => Promise<void>} stop
 */

/** @type {SpeechDriver} */
export const speech = {
  say: (text) =>
    new Promise((resolve) => {
      const onEnd = () => resolve();
      // Android takes a tag such as en-GB for an unknown language, and reads on in the phone's own.
      Speech.speak(text, { language: 'en', onDone: onEnd, onStopped: onEnd, onError: onEnd });
    }),
  stop: () => Speech.stop(),
};
