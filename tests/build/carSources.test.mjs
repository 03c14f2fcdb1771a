import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { carContract, nativeSources } from '../support/carContract.mjs';

registerDynamicLanguage({ kotlin, swift });

const ANDROID_ONLY = { onPinch: ['factor'], onNavigate: ['uri'], onTestDrive: [] };
const [android, ios] = ['android', 'ios'].map(carContract);

/** The lines where the parser skipped something, or made up a token that is missing. */
function faultyLines(node) {
  const { start, end } = node.range();
  const isMissing = start.index === end.index && !node.isNamed();
  if (node.kind() === 'ERROR' || isMissing) return [start.line + 1];
  return node.children().flatMap(faultyLines);
}

for (const [platform, language] of Object.entries({ android: 'kotlin', ios: 'swift' })) {
  test(`every ${language} file parses, and none does with a bracket left out`, () => {
    for (const [path, code] of Object.entries(nativeSources('modules', platform))) {
      assert.deepEqual({ [path]: faultyLines(parse(language, code).root()) }, { [path]: [] });
      const broken = code.replace(/\)(?=[^)]*$)/, '');
      assert.notDeepEqual(faultyLines(parse(language, broken).root()), [], path);
    }
  });
}

test('Kotlin and Swift take the same functions, with the same records', () => {
  assert.equal(android.functions.setTrip, 'CarTrip?');
  assert.equal(android.records.CarLine.points, '[[Double]]');
  assert.equal(ios.name, android.name);
  assert.deepEqual(ios.functions, android.functions);
  assert.deepEqual(ios.records, android.records);
});

test('they send the events that they declare, with the same fields', () => {
  assert.deepEqual({ ...ios.eventFields, ...ANDROID_ONLY }, android.eventFields);
  for (const { declaredEvents, eventFields } of [android, ios]) {
    assert.deepEqual(Object.keys(eventFields).sort(), declaredEvents.toSorted());
  }
});
