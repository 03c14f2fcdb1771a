/**
 * A counting sort. The items with key `k` are `items[starts[k]]` up to `items[starts[k + 1]]`.
 *
 * @param {ArrayLike<number>} keys Each item's key. An item with a negative key is left out.
 * @returns {{starts: Uint32Array, items: Uint32Array}}
 */
export function groupByKey(keys, keyCount) {
  const starts = new Uint32Array(keyCount + 1);
  for (let item = 0; item < keys.length; item++) {
    if (keys[item] >= 0) starts[keys[item] + 1]++;
  }
  for (let key = 0; key < keyCount; key++) starts[key + 1] += starts[key];

  const items = new Uint32Array(starts[keyCount]);
  const nextFree = starts.slice();
  for (let item = 0; item < keys.length; item++) {
    if (keys[item] >= 0) items[nextFree[keys[item]]++] = item;
  }
  return { starts, items };
}
