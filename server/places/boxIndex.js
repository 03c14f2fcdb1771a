import Flatbush from 'flatbush';

/**
 * @template Item
 * @param {Item[]} items
 * @param {(item: Item) => number[]} bboxOf
 * @returns {(bbox: number[]) => Item[]} Finds the items whose box overlaps another.
 */
export function indexBoxes(items, bboxOf) {
  if (items.length === 0) return () => [];
  const tree = new Flatbush(items.length);
  for (const item of items) tree.add(...bboxOf(item));
  tree.finish();
  return (bbox) => tree.search(...bbox).map((index) => items[index]);
}
