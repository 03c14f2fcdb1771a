/** The closed `[lon, lat]` outline of a box, from its south-west corner. */
export const boxRing = ([west, south, east, north]) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];
