/** Raise it with any change that older stored data does not meet, and migrate in `unpack`. */
const STORAGE_FORMAT = 1;

export const storageKey = (...parts) => ['tarnway', ...parts].join('/');

export async function keysUnder(keyValue, ...parts) {
  const prefix = storageKey(...parts, '');
  return (await keyValue.keys()).filter((key) => key.startsWith(prefix));
}

export const pack = (value) => JSON.stringify({ format: STORAGE_FORMAT, value });

/** The value in a stored text. Throws if it is damaged, or of a format this release doesn't know. */
export function unpack(text, schema) {
  const { format, value } = JSON.parse(text);
  if (format !== STORAGE_FORMAT) {
    throw new Error(`Stored in format ${format}; this release reads format ${STORAGE_FORMAT}.`);
  }
  return schema.parse(value);
}
