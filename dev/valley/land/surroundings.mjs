import { latToNorthM, lonToEastM, MAP_REACH_M } from '../frame.mjs';
import { Grid } from '../Grid.mjs';
import { ramp } from '../plane.mjs';

const HORIZON_M = 20_000;
const FAR = { reachM: MAP_REACH_M + HORIZON_M + 1000, stepM: 250 };
const DISGUISE = { wavelengthM: 14_000, shiftM: 1800, fullAfterM: 4000 };

/**
 * The height function for the terrain tile. Horizons need mountains far beyond the map, so the
 * valley's own are mirrored outwards, and bent until the repetition does not show.
 */
export function withSurroundings({ heights }, chance) {
  const { reachM } = heights;
  const outwardM = (x, y) => Math.max(Math.abs(x), Math.abs(y));
  const [shiftsEast, shiftsNorth] = [
    chance.noise(DISGUISE.wavelengthM),
    chance.noise(DISGUISE.wavelengthM),
  ].map(
    (bend) =>
      new Grid(
        FAR,
        (x, y) =>
          bend(x, y) * DISGUISE.shiftM * ramp(outwardM(x, y) - reachM, 0, DISGUISE.fullAfterM),
      ),
  );

  function mirror(metres) {
    const folds = Math.round(metres / (2 * reachM));
    const inside = metres - folds * 2 * reachM;
    return folds % 2 === 0 ? inside : -inside;
  }

  return (lon, lat) => {
    const x = lonToEastM(lon);
    const y = latToNorthM(lat);
    if (outwardM(x, y) > FAR.reachM) return null;
    return heights.at(mirror(x + shiftsEast.at(x, y)), mirror(y + shiftsNorth.at(x, y)));
  };
}
