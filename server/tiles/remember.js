/** `make`, but called only once for each key. For the few keys that styles and alphabets hold. */
export function remember(make) {
  const made = new Map();
  return (key) => {
    let value = made.get(key);
    if (value === undefined) {
      value = make(key);
      made.set(key, value);
    }
    return value;
  };
}
