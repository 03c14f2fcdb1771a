import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import arrived from '../assets/sounds/arrived.wav';
import hazard from '../assets/sounds/hazard.wav';
import offRoute from '../assets/sounds/offRoute.wav';
import onRoute from '../assets/sounds/onRoute.wav';
import silence from '../assets/sounds/silence.wav';
import turn from '../assets/sounds/turn.wav';

/**
 * @typedef {'turn' | 'hazard' | 'offRoute' | 'onRoute' | 'arrived'} Beep
 *
 * @typedef {object} SoundDriver
 * @property {() => Promise<void>} duckOthers Turns music down, and lets beeps and speech be heard
 *   with the screen off or the phone muted. Rejects while a call has the speaker.
 * @property {() => Promise<void>} restoreOthers
 * @property {(name: Beep) => Promise<void>} beep Resolves at its end, which a call may prevent.
 */

const FILES = { arrived, hazard, offRoute, onRoute, silence, turn };
const MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'duckOthers',
};

const players = {};

// Left alone, iOS gives the speaker back just after a beep, and so cuts off the speech.
const playerOf = (name) =>
  (players[name] ??= createAudioPlayer(FILES[name], { keepAudioSessionActive: true }));

/** @type {SoundDriver} */
export const sound = {
  async duckOthers() {
    await setAudioModeAsync(MODE);
    await setIsAudioActiveAsync(true);
    // Android keeps music down only while a player plays, and speech doesn't count as one.
    const player = playerOf('silence');
    player.loop = true;
    player.play();
  },

  // It also pauses every player.
  restoreOthers: () => setIsAudioActiveAsync(false),

  async beep(name) {
    const player = playerOf(name);
    await player.seekTo(0);
    await new Promise((resolve) => {
      const subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (!status.didJustFinish && !status.error) return;
        subscription.remove();
        resolve();
      });
      player.play();
    });
  },
};
