import { sentenceFor } from '@tarnway/core/following/words';

const SIGNALS = {
  started: { beep: 'onRoute' },
  rerouted: { beep: 'onRoute' },
  backOnRoute: { beep: 'onRoute', pulse: 'success' },
  turn: { beep: 'turn', pulse: 'turn' },
  hazard: { beep: 'hazard', pulse: 'warning' },
  offRoute: { beep: 'offRoute', pulse: 'warning' },
  wrongWay: { beep: 'offRoute', pulse: 'warning' },
  arrived: { beep: 'arrived', pulse: 'success' },
};

/** A turn this old lies behind the user, and saying it would send them wrong. */
const STALE_AFTER_MS = 15_000;

const isTurn = ({ type }) => type === 'turn';
const isHazard = ({ type }) => type === 'hazard';
const note = (error) => console.warn(`Guidance could not make itself noticed: ${error.message}`);

/** Of a batch, only the latest news and the latest turn after it still hold. */
function stillTrue(events) {
  const newsIndex = events.findLastIndex((event) => !isTurn(event) && !isHazard(event));
  return [events[newsIndex], events.slice(newsIndex + 1).findLast(isTurn)].filter(Boolean);
}

/**
 * Makes guidance's events heard and felt, as the voice setting allows. A new direction cuts off
 * whatever is being said. A hazard waits its turn, and is said again if it was cut off.
 */
export function createAnnouncer({ drivers: { speech, sound, haptics, now }, settings }) {
  const voice = () => settings.getState().voice;
  const isFresh = (event) => now() - event.timeMs <= STALE_AFTER_MS;
  let queue = [];
  let giveUpOnBeep = null;

  async function say(event, isBeepDue, own) {
    const beep = SIGNALS[event.type]?.beep;
    if (beep && isBeepDue && voice() === 'on') {
      const givenUp = new Promise((resolve) => (giveUpOnBeep = resolve));
      await Promise.race([sound.beep(beep).catch(note), givenUp]);
    }
    if (queue === own) await speech.say(sentenceFor(event, settings.getState().units));
  }

  async function readOut(own) {
    queue = own;
    await speech.stop();
    if (own.length > 0) await sound.duckOthers().catch(note);
    for (let count = 0; queue === own && own.length > 0; count++) {
      await say(own[0], count === 0 || isHazard(own[0]), own);
      own.shift();
    }
    if (queue === own) await sound.restoreOthers();
  }

  const replaceWith = (events) => void readOut(events).catch(note);
  const hush = () => queue.length > 0 && replaceWith([]);
  settings.subscribe(() => voice() === 'off' && hush());

  return {
    hush,

    /** Call it for every batch of fixes, also with no events. Each event has a `timeMs`. */
    announce(events) {
      // With the screen off there is no timer, so the next fix ends the wait for a lost beep.
      giveUpOnBeep?.();
      const directions = stillTrue(events).filter((event) => !isTurn(event) || isFresh(event));
      const hazards = events.filter(isHazard);
      const pulse = [...directions, ...hazards]
        .map(({ type }) => SIGNALS[type]?.pulse)
        .find(Boolean);
      if (pulse) haptics.pulse(pulse).catch(note);
      if (voice() === 'off') return;
      if (directions.length > 0)
        replaceWith([...directions, ...queue.filter(isHazard).filter(isFresh), ...hazards]);
      else if (queue.some(isFresh)) queue.push(...hazards);
      else if (hazards.length > 0) replaceWith(hazards);
    },
  };
}
