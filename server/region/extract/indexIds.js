/** The index of an element that the extract refers to but does not hold. */
export const MISSING = -1;

// 2³² divided by the golden ratio, which scatters runs of ids evenly (Fibonacci hashing).
const SCATTER = 0x9e3779b1;
/** Ids in a row stay together in runs of this many, since they are mostly looked up together. */
const RUN = 64;

/**
 * A hash table in one typed array, since a Map holds at most 2²⁴ entries and takes five times the
 * memory. The ids may come in any order.
 *
 * @param {Float64Array} ids
 * @returns {(id: number) => number} The position of an id, or MISSING.
 */
export function indexIds(ids) {
  const bits = Math.ceil(Math.log2(ids.length * 1.5 + 2));
  const slots = new Int32Array(2 ** bits).fill(MISSING);
  const lastSlot = slots.length - 1;

  function slotOf(id) {
    let slot = (Math.imul(id / RUN, SCATTER) >>> (32 - bits)) ^ (id & (RUN - 1) & lastSlot);
    while (slots[slot] !== MISSING && ids[slots[slot]] !== id) slot = (slot + RUN + 1) & lastSlot;
    return slot;
  }

  for (let index = 0; index < ids.length; index++) slots[slotOf(ids[index])] = index;

  // A way's nodes often follow each other in the file, where they are quicker to find.
  let found = MISSING;
  return (id) => (found = ids[found + 1] === id ? found + 1 : slots[slotOf(id)]);
}
