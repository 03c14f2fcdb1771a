/** The same data with its typed arrays in shared memory, so that posting it copies none of them. */
export function share(value) {
  if (ArrayBuffer.isView(value)) {
    const shared = new value.constructor(new SharedArrayBuffer(value.byteLength));
    shared.set(value);
    return shared;
  }
  if (value.constructor !== Object) return value;
  return Object.fromEntries(Object.entries(value).map(([key, part]) => [key, share(part)]));
}
