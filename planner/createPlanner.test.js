import { createNotices } from '../services/notices';
import { createStorage } from '../services/storage/createStorage';
import { memoryDrivers } from '../tests/support/memoryDrivers.mjs';
import { createPlanner } from './createPlanner';
import { requestOf, suggestName } from './draft';

const at = (name) => ({ name, lat: 47, lon: name.charCodeAt(0) / 10 });

function plan(names) {
  const [drivers, notices] = [memoryDrivers(), createNotices()];
  const planner = createPlanner({
    storage: createStorage(drivers, notices),
    notices,
    newId: drivers.newId,
  });
  for (const name of names) planner.add(at(name));
  // A dash stands for a straight leg.
  const spelled = () =>
    planner.draft
      .getState()
      .waypoints.map(({ label, straight }) => (straight ? `-${label}` : label))
      .join('');
  return { planner, notices, spelled };
}

test('edits undo and redo in order, and a new edit ends the redo', () => {
  const { planner, spelled } = plan('ABC');
  planner.remove(0);
  planner.undo();
  planner.undo();
  expect(spelled()).toBe('AB');
  planner.redo();
  planner.add(at('D'), 1);
  planner.redo();
  expect(spelled()).toBe('ADBC');
});

test('a straight leg stays between its two waypoints, and ends when they part', () => {
  const { planner, spelled } = plan('ABC');
  planner.setLegStraight(0, true);
  expect(spelled()).toBe('A-BC');
  planner.reverse();
  expect(spelled()).toBe('CB-A');
  planner.remove(1);
  expect(spelled()).toBe('CA');
});

test('a waypoint shifts by one place, and stays at either end', () => {
  const { planner, spelled } = plan('ABC');
  planner.shift(0, 1);
  planner.shift(2, -1);
  expect(spelled()).toBe('BCA');
  planner.shift(0, -1);
  planner.shift(2, 1);
  expect(spelled()).toBe('BCA');
});

test('the 26th waypoint is refused with a reason', () => {
  const { notices, spelled } = plan('ABCDEFGHIJKLMNOPQRSTUVWXYZ');
  expect(spelled()).toHaveLength(25);
  expect(notices.store.getState().notice.text).toMatch('at most 25');
});

test('a destination chosen first stays the end', () => {
  const { planner, spelled } = plan('');
  planner.planTo(at('B'));
  planner.add(at('A'));
  planner.add(at('C'));
  expect(spelled()).toBe('ABC');
});

test('a harder grade is not carried over to another activity', () => {
  const { planner } = plan('AB');
  planner.setOptions({ maxSacScale: 5 });
  expect(requestOf(planner.draft.getState()).options.maxSacScale).toBe(5);
  planner.setActivity('run');
  expect(requestOf(planner.draft.getState()).options.maxSacScale).toBe(2);
});

test('the suggested name follows the ends', () => {
  const { planner } = plan('AB');
  expect(suggestName(planner.draft.getState())).toBe('A to B');
  planner.returnToStart();
  expect(suggestName(planner.draft.getState())).toBe('Round trip from A');
});
