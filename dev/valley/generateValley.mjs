import { createChance } from './chance.mjs';
import { VALLEY } from './gazetteer.mjs';
import { shapeLand } from './land/shapeLand.mjs';
import { withSurroundings } from './land/surroundings.mjs';
import { drawLandCover } from './nature/landCover.mjs';
import { drawLandforms } from './nature/landforms.mjs';
import { drawWaters } from './nature/waters.mjs';
import { drawFarms } from './settlements/farms.mjs';
import { drawSights } from './settlements/sights.mjs';
import { growStreets } from './settlements/streets.mjs';
import { drawVillages, SETTLEMENTS } from './settlements/villages.mjs';
import { createSite } from './site.mjs';
import { drawLift } from './ways/lifts.mjs';
import { layLoggingRoads } from './ways/loggingRoads.mjs';
import { createNetwork } from './ways/network.mjs';
import { LIFTS, PISTES, ROADS, TRACKS, TRAILS } from './ways/plan.mjs';
import { layPortage } from './ways/portage.mjs';

const SEED = 7;

/**
 * Makes the valley in the order in which a real one comes about: land, water, ways, houses.
 * @returns {{extract: import('../osm/writeExtract.mjs').Extract,
 *   heightAt: (lon: number, lat: number) => number | null}}
 */
export function generateValley() {
  const chance = createChance(SEED);
  const land = shapeLand(chance);
  const heightAt = withSurroundings(land, chance);
  const site = createSite(land, chance);
  const waters = drawWaters(site);
  drawLandforms(site);

  const network = createNetwork(site, waters);
  ROADS.forEach(network.lay);
  for (const settlement of SETTLEMENTS) growStreets(site, network, settlement);
  [...PISTES, ...TRACKS, ...TRAILS].forEach(network.lay);
  layLoggingRoads(site, network);
  layPortage(site, network, waters.river);
  for (const lift of LIFTS) drawLift(site, lift);

  drawSights(site, network);
  const villageGaps = drawVillages(site, network);
  drawFarms(site, network);
  network.draw();
  // With a chance of its own, the forest stays as it is when a way or a house is added.
  drawLandCover({ ...site, chance: createChance(SEED) }, villageGaps);
  return { extract: { bbox: VALLEY.bbox, ...site.elements() }, heightAt };
}
