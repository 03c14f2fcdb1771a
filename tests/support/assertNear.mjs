import assert from 'node:assert/strict';

export function assertNear(actual, expected, tolerance) {
  const isNear = typeof actual === 'number' && Math.abs(actual - expected) <= tolerance;
  assert.ok(isNear, `${actual} is not within ${tolerance} of ${expected}`);
}
