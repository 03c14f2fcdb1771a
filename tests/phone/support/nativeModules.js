import { FakeAudioPlayer } from './FakeAudioPlayer';

const modules = new Map();

/** What a native module answers before a test says otherwise, where jest-expo's mock is silent. */
const DEFAULTS = {
  ExpoAudio(audio) {
    Object.assign(audio, { AudioPlayer: FakeAudioPlayer, AudioRecorder: class {} });
  },
  ExpoSpeech(speech) {
    // The mock's own hides the one that works.
    delete speech.addListener;
    speech.speak.mockImplementation((id) => speech.emit('Exponent.speakingDone', { id }));
  },
  ExpoLocation(location) {
    location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  },
};

/** jest-expo makes a new mock at each look-up. This keeps the first, so that tests can reach it. */
export function remembering(lookUp) {
  return (name) => {
    if (!modules.has(name)) {
      modules.set(name, lookUp(name));
      DEFAULTS[name]?.(modules.get(name));
    }
    return modules.get(name);
  };
}

/** The mock behind an Expo library that has been imported, such as `ExpoLocation`. */
export const nativeModule = (name) => modules.get(name);
