/** The `zIndex` of everything on the map, bottom first. A line's casing takes the number below it. */
export const STACKING = {
  baseTiles: 1,
  slopeTiles: 2,
  roadTiles: 3,
  area: 10,
  focusMask: 15,
  accuracy: 18,
  route: 21,
  track: 31,
  placePin: 40,
  bookmarkPin: 45,
  positionPin: 45,
  waypointPin: 50,
  chosenPin: 60,
};
