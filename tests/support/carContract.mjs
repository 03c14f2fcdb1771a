import { readdirSync, readFileSync } from 'node:fs';

const ENDINGS = { android: '.kt', ios: '.swift' };

const groupsOf = (text, pattern) => [...text.matchAll(pattern)].map((match) => match.slice(1));
const tableOf = (text, pattern, read) =>
  Object.fromEntries(groupsOf(text, pattern).map(([name, rest]) => [name, read(rest)]));

/** One spelling for both languages' types, as JavaScript sees them. */
const plainType = (type = 'Void') =>
  type
    .replaceAll('List<', '[')
    .replaceAll('>', ']')
    .replace('Boolean', 'Bool')
    .replace('UIColor', 'String');

/** The text of each source file for `android` or `ios` in a folder, by path. */
export function nativeSources(folder, platform) {
  const paths = readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(ENDINGS[platform]))
    .map((name) => `${folder}/${name}`);
  return Object.fromEntries(paths.map((path) => [path, readFileSync(path, 'utf8')]));
}

export const carSources = (platform) => nativeSources('modules/car-display', platform);

/** What the native code of one platform takes from JavaScript and sends to it. */
export function carContract(platform) {
  const code = Object.values(carSources(platform)).join('\n');
  const fieldsOf = (body) => tableOf(body, /@Field var (\w+): ([^\s,]+)/g, plainType);
  return {
    name: /\bName\("(\w+)"\)/.exec(code)[1],
    functions: tableOf(code, /Function\("(\w+)"\) \{ (?:\(?part: (\w+\??))?/g, plainType),
    records: tableOf(code, /(?:data class|struct) (\w+).*\n((?: +@Field.*\n)+)/g, fieldsOf),
    declaredEvents: groupsOf(/\bEvents\(([^)]+)\)/.exec(code)[1], /"(\w+)"/g).flat(),
    eventFields: tableOf(code, /emit\(\s*"(\w+)"(,\n[^]*?\n {1,6}\)\n|.*)/g, (body) =>
      groupsOf(body, /"(\w+)"(?: to|:) /g).flat(),
    ),
    ownButtons: groupsOf(code, /press\("(\w+)"\)/g).flat(),
  };
}

const IS_OF_TYPE = {
  Void: (value) => value === undefined,
  String: (value) => typeof value === 'string',
  Bool: (value) => typeof value === 'boolean',
  Int: Number.isInteger,
  Double: Number.isFinite,
};

/** Lists where a value differs from a native type. A record must have all its fields, and no more. */
export function mismatches(value, type, records, path) {
  const fault = [`${path} is ${JSON.stringify(value)}, not ${type ?? 'expected'}`];
  if (!type) return fault;
  if (type.endsWith('?')) {
    return value === null ? [] : mismatches(value, type.slice(0, -1), records, path);
  }
  if (type in IS_OF_TYPE) return IS_OF_TYPE[type](value) ? [] : fault;
  if (!value || Array.isArray(value) !== type.startsWith('[')) return fault;
  const typeOf = (key) => (Array.isArray(value) ? type.slice(1, -1) : records[type][key]);
  return Object.keys({ ...records[type], ...value }).flatMap((key) =>
    mismatches(value[key], typeOf(key), records, `${path}.${key}`),
  );
}
