import { sound as realSound } from '../../drivers/sound';
import { speech as realSpeech } from '../../drivers/speech';
import { devices } from '../devices';

const { outputs } = devices;

/** @type {import('../../drivers/speech').SpeechDriver} */
export const speech = {
  async say(text) {
    outputs.note('speech', text);
    if (outputs.getState().isAloud) await realSpeech.say(text);
  },
  async stop() {
    if (outputs.getState().isAloud) await realSpeech.stop();
  },
};

/** @type {import('../../drivers/sound').SoundDriver} */
export const sound = {
  duckOthers: async () => outputs.setState({ isDucking: true }),
  restoreOthers: async () => outputs.setState({ isDucking: false }),
  async beep(name) {
    outputs.note('beep', name);
    if (outputs.getState().isAloud) await realSound.beep(name);
  },
};

/** @type {import('../../drivers/haptics').HapticsDriver} */
export const haptics = { pulse: async (kind) => outputs.note('pulse', kind) };

let holdCount = 0;

export function keepAwake() {
  outputs.setState({ isAwake: ++holdCount > 0 });
  return () => outputs.setState({ isAwake: --holdCount > 0 });
}
