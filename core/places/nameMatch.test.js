import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchQuality, queryReadings, searchableText } from './nameMatch.js';

function quality(query, name, towns = [], kind = 'street') {
  const place = { names: searchableText([name]), towns: searchableText(towns), kind };
  return Math.max(0, ...queryReadings(query).map((words) => matchQuality(words, place)));
}

test('case, accents, punctuation and spelt-out umlauts make no difference', () => {
  for (const [query, name] of [
    ['PFALZERHUTTE', 'Pfälzerhütte'],
    ['pfaelzerhuette', 'Pfälzerhütte'],
    ['pfaelzerhutte', 'Pfälzerhütte'],
    ['Pfälzerhütte'.normalize('NFD'), 'Pfaelzerhuette'],
    ['aeaenekoskenjaervenpaeae', 'Äänekoskenjärvenpää'],
    ['grosse strasse', 'Große Straße'],
    ['GROẞE STRAẞE', 'Grosse Strasse'],
    ['tromso', 'Tromsø'],
    ['tromsoe', 'Tromsø'],
    ['aalesund', 'Ålesund'],
    ['lodz', 'Łódź'],
    ['igdir', 'Iğdır'],
    ['izmir', 'İzmir'],
    ['parallel', 'Paral·lel'],
    ['arthurs seat', 'Arthur’s Seat'],
    ['l hospitalet', "l'Hospitalet"],
    [' st.  anton ', 'St-Anton'],
    ['Sankt Jörg', 'St. Jörg'],
    ['st veran', 'Saint-Véran'],
    ['ΟΛΥΜΠΟΣ', 'Όλυμπος'],
    ['富士山', '富士山'],
  ]) {
    assert.equal(quality(query, name), 1, `${query} / ${name}`);
  }
});

test('an e that belongs to the name is not folded away', () => {
  assert.equal(quality('pue', 'Puig'), 0);
});

test('a whole name beats its opening, a later word, and the inside of a word', () => {
  const names = ['Stein', 'Steinbach', 'Alter Steinbruch', 'Rotsteinpass', 'Malbun'];
  const qualities = names.map((name) => quality('stein', name));
  assert.ok(qualities.every((value, i) => i === 0 || value < qualities[i - 1]));
  assert.equal(qualities.at(-1), 0);
});

test('two letters match only at the start of a word', () => {
  assert.ok(quality('ma', 'Santa Maria') > 0);
  assert.equal(quality('al', 'Malbun'), 0);
});

test('every word must match, in any order, in the name or its town', () => {
  assert.ok(quality('schwestern drei', 'Drei Schwestern') > 0);
  assert.ok(quality('vaduz landstr', 'Landstrasse', ['Vaduz']) > 0);
  assert.equal(quality('vaduz landstr', 'Landstrasse', ['Schaan']), 0);
});

test('a whole name with its town beats a longer name that holds both', () => {
  const query = 'landstrasse triesen';
  assert.ok(quality(query, 'Landstrasse', ['Triesen']) > quality(query, 'Landstrasse bis Triesen'));
});

test('punctuation alone matches nothing', () => {
  assert.deepEqual(queryReadings('"*| -'), []);
});

test('a kind finds a place without its name, and a town alone does not', () => {
  assert.ok(quality('restaurants malbun', 'Vögeli', ['Malbun'], 'restaurant') > 0);
  assert.equal(quality('restaurants malbun', 'Vögeli', ['Malbun'], 'shop'), 0);
  assert.equal(quality('malbun', 'Vögeli', ['Malbun'], 'restaurant'), 0);
});
