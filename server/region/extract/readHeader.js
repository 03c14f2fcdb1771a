import { PbfReader } from 'pbf';
import { RegionError } from '../RegionError.js';

const HEADER = { bbox: 1, requiredFeature: 4 };
const BBOX_SIDES = { 1: 'west', 2: 'east', 3: 'north', 4: 'south' };
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];
const NANODEGREES_PER_DEGREE = 1e9;
const PLANET_WIDTH_DEG = 359;

function readSide(field, sides, pbf) {
  if (BBOX_SIDES[field]) sides[BBOX_SIDES[field]] = pbf.readSVarint() / NANODEGREES_PER_DEGREE;
}

function checkFeature(feature) {
  if (feature === 'HistoricalInformation') {
    throw new RegionError('it holds the edit history. Use an extract of the current map.');
  }
  if (!KNOWN_FEATURES.includes(feature)) {
    throw new RegionError(`it needs the PBF feature "${feature}", which Tarnway does not read.`);
  }
}

function readField(field, header, pbf) {
  if (field === HEADER.requiredFeature) checkFeature(pbf.readString());
  else if (field === HEADER.bbox) {
    const { west, south, east, north } = pbf.readMessage(readSide, {});
    // Some tools copy the planet's box into whatever they cut from it.
    const isPlanet = east - west > PLANET_WIDTH_DEG;
    if (west < east && south < north && !isPlanet) header.bbox = [west, south, east, north];
  }
}

/** @returns {{bbox?: number[]}} */
export function readHeader(bytes) {
  return new PbfReader(bytes).readFields(readField, {});
}
