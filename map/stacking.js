/**
 * The `zIndex` of everything on the map, bottom first. Lines and tiles also take the number below
 * their own. Tiles lie below 0, because Android draws every area at 0 whatever it is told.
 */
export const STACKING = {
  areaTiles: -45,
  savedBaseTiles: -40,
  baseTiles: -30,
  standInTiles: -27,
  areaTilesOnTop: -25,
  slopeTiles: -20,
  roadTiles: -10,
  area: 10,
  areaEdge: 13,
  focusMask: 15,
  accuracy: 18,
  route: 21,
  roadworks: 26,
  incident: 28,
  track: 31,
  photoPin: 38,
  placePin: 40,
  incidentPin: 42,
  bookmarkPin: 45,
  positionPin: 45,
  waypointPin: 50,
  chosenPin: 60,
};
