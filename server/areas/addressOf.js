/** The numbers in a tile's `z/x/y`. */
export function addressOf(path) {
  const [z, x, y] = path.split('/').map(Number);
  return { z, x, y };
}
