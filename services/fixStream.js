import { isWeakFix } from '@tarnway/core/tracks/fix';
import { createStore } from 'zustand';
import { createTurns } from './turns';

/**
 * @typedef {import('../drivers/backgroundLocation').Fix} Fix
 *
 * @typedef {object} Member A feature that uses the stream.
 * @property {string} purpose What the notification says while it holds, as "Recording your track".
 * @property {Promise<unknown>} loaded Settles once it has read its stored state, and has called
 *   `hold` if it was holding when the app last ran. Until then, fixes wait for it.
 * @property {(fixes: Fix[]) => Promise<void> | void} onFixes Gets each batch while it holds, oldest
 *   fix first, one batch at a time. A batch may repeat fixes, or be older than the one before.
 */

const NOTIFICATION_BODY = 'Tarnway is using GPS. Tap to open it.';
const SILENT_AFTER_MS = 3000;

/**
 * The one background GPS stream, which runs for as long as any member holds it.
 *
 * @param {import('../drivers/backgroundLocation').BackgroundLocationDriver} driver
 */
export function createFixStream(driver) {
  const store = createStore(() => ({ hasFailed: false, heardAtMs: 0, isWeak: false }));
  const members = [];
  const inTurn = createTurns();
  const holders = () => members.filter((member) => member.isHolding);
  let streamedUpToMs = 0;

  async function start() {
    const purposes = holders().map((member) => member.purpose);
    try {
      await driver.start({ title: purposes.join(' · '), body: NOTIFICATION_BODY });
    } catch (error) {
      // A started stream that can't be restarted from the background still delivers.
      if (!(await driver.isStarted())) throw error;
    }
  }

  async function matchHolders() {
    await Promise.allSettled(members.map((member) => member.loaded));
    try {
      if (holders().length > 0) await start();
      else if (await driver.isStarted()) await driver.stop();
      store.setState({ hasFailed: false });
    } catch {
      store.setState({ hasFailed: true });
    }
  }

  const refresh = () => inTurn(matchHolders);

  function deliver(member, fixes) {
    return member.inTurn(async () => {
      await member.loaded;
      if (member.isHolding) await member.onFixes(fixes);
    });
  }

  async function handOut(fixes) {
    store.setState({ heardAtMs: Date.now(), isWeak: isWeakFix(fixes.at(-1)) });
    await Promise.all(members.map((member) => deliver(member, fixes).catch(console.error)));
  }

  driver.listen(async (batch) => {
    if (batch.length === 0) return;
    const fixes = [...batch].sort((a, b) => a.timeMs - b.timeMs);
    streamedUpToMs = Math.max(streamedUpToMs, fixes.at(-1).timeMs);
    await handOut(fixes);
    if (holders().length === 0) await refresh();
  });

  // It runs after the members have joined, and stops a stream that an earlier launch left behind.
  refresh();

  return {
    /**
     * `hasFailed` is true while the system refuses the stream; `refresh` tries again. `heardAtMs`
     * and `isWeak` tell of the latest fix.
     */
    store,

    /** Call it when the app comes to the front: only then can Android bring its service back. */
    refresh,

    /**
     * Takes a fix from a connected car's link, and uses it while the stream is silent. Android
     * refuses to start the stream for a drive that begins with the phone in a pocket.
     */
    async fillIn(fix) {
      if (fix.timeMs - streamedUpToMs > SILENT_AFTER_MS) await handOut([fix]);
    },

    /**
     * Call it while the services are built, so that no batch comes first.
     *
     * @param {Member} feature
     */
    join(feature) {
      const member = { ...feature, isHolding: false, inTurn: createTurns() };
      members.push(member);

      function setHolding(isHolding) {
        if (isHolding === member.isHolding) return;
        member.isHolding = isHolding;
        refresh();
      }
      return { hold: () => setHolding(true), release: () => setHolding(false) };
    },
  };
}
