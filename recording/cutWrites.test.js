import fc from 'fast-check';
import { launchRecorder, newPhone } from '../tests/support/recorderRig';
import { fixesAlong, timeAt } from '../tests/support/simulatedFixes.mjs';

const FIXES = fixesAlong(39, (second) => [0, 1.4 * second]);
const TIMES = FIXES.map((_, second) => timeAt(second));
const PAUSE_AFTER = 20;
const deliver = (from, to) => (app) => app.deliver(FIXES.slice(from, to));

const OUTING = [
  (app) => app.recorder.start(),
  deliver(0, 5),
  deliver(5, 6),
  deliver(6, PAUSE_AFTER),
  (app) => app.recorder.pause(),
  (app) => app.recorder.resume(),
  deliver(PAUSE_AFTER, 30),
  deliver(30, 40),
  (app) => app.saved(),
];

/** A write for each step before saving, which makes four: two to a file, a key, and a removal. */
const WRITE_COUNT = OUTING.length + 3;

/**
 * Storage on which `length` writes fail, from number `first` on. Of the first, `share` gets
 * through. A key write or a removal is all or nothing.
 */
function cutStorage({ files, keyValue }, { first, length, share }) {
  let count = 0;
  const cut =
    (write, writePart) =>
    async (...args) => {
      const number = count++;
      if (number < first || number >= first + length) return write(...args);
      if (number === first) await writePart(...args);
      throw new Error('Cut');
    };
  // Only a kill can keep the app from hearing that a whole write went through.
  const isKill = length === Infinity;
  const partOf = (text) => text.slice(0, share * (isKill ? text.length : text.length - 1));
  const torn = (write) => cut(write, (path, text) => write(path, partOf(text)));
  const whole = (write) => cut(write, (what) => isKill && share > 0.5 && write(what));
  return {
    wasCut: () => count > first,
    keyValue: { ...keyValue, write: whole(keyValue.write) },
    files: {
      ...files,
      write: torn(files.write),
      append: torn(files.append),
      remove: whole(files.remove),
    },
  };
}

/** Launches the app again, saves what it finds, and expects one track with `count` points or more. */
async function expectRecovered(phone, count) {
  const app = launchRecorder(phone);
  await app.settled();
  await app.tracks.load();
  const ids = () => [...app.tracks.store.getState().records.keys()];
  expect(app.notice()).toBeUndefined();
  if (ids().length > 0) expect(app.state().status).toBe('idle');
  if (app.state().figures?.pointCount > 0) await app.saved();
  if (count === 0 && ids().length === 0) return;

  expect(ids()).toHaveLength(1);
  const { segments, pointCount } = await app.tracks.open(ids()[0]);
  const times = TIMES.slice(0, Math.max(count, pointCount));
  const expected = [times.slice(0, PAUSE_AFTER), times.slice(PAUSE_AFTER)];
  expect(segments.map((points) => points.map(({ t }) => t))).toEqual(
    expected.filter((part) => part.length > 0),
  );
  expect(await phone.files.list('recording')).toEqual([]);
}

function forCuts(length, check) {
  const cuts = fc.record({
    first: fc.nat(WRITE_COUNT - 1),
    length,
    share: fc.nat(100).map((percent) => percent / 100),
  });
  const property = fc.asyncProperty(cuts, (cut) => {
    const phone = newPhone();
    const storage = cutStorage(phone, cut);
    return check(phone, launchRecorder(phone, storage), storage);
  });
  return fc.assert(property, { seed: 3, numRuns: 500 });
}

test('a kill in any write loses no point that was counted, and saves no track twice', () =>
  forCuts(fc.constant(Infinity), async (phone, app, { wasCut }) => {
    let counted = 0;
    app.recorder.store.subscribe(({ figures }) => {
      if (figures && !wasCut()) counted = figures.pointCount;
    });
    for (const step of OUTING) if (!wasCut()) await Promise.allSettled([step(app)]);
    expect(wasCut()).toBe(true);
    await expectRecovered(phone, counted);
  }));

test('a disk that is full for a while, from any write on, loses nothing', () =>
  forCuts(fc.integer({ min: 1, max: 6 }), async (phone, app) => {
    const insist = (step, tries) =>
      step(app).catch((error) => (tries > 0 ? insist(step, tries - 1) : Promise.reject(error)));
    for (const step of OUTING) await insist(step, 6);
    await expectRecovered(phone, FIXES.length);
  }));
