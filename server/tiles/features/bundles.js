// A bundle holds neighbouring features of a similar size as one run of varints. It starts with its
// unit and origin; each feature has its traits' number and its box, and then a body that a reader
// can skip: rank, text, and the parts as steps from one point to the next.
import { PbfReader, PbfWriter } from 'pbf';
import { unitsPerPixel } from '../tileView.js';

function writeBody({ feature, parts, unit, left, top }, pbf) {
  pbf.writeVarint(feature.rank ?? 0);
  pbf.writeString(feature.text ?? '');
  let x = left;
  let y = top;
  for (const xy of parts) {
    pbf.writeVarint(xy.length);
    for (let at = 0; at < xy.length; at += 2) {
      const nextX = Math.round(xy[at] / unit);
      const nextY = Math.round(xy[at + 1] / unit);
      pbf.writeSVarint(nextX - x);
      pbf.writeSVarint(nextY - y);
      x = nextX;
      y = nextY;
    }
  }
}

export class BundleWriter {
  pbf = new PbfWriter();

  /** Coordinates are rounded to `unit`. `box` is that of the first feature. */
  constructor(unit, box) {
    this.unit = unit;
    this.box = [...box];
    this.originX = Math.floor(box[0] / unit);
    this.originY = Math.floor(box[1] / unit);
    for (const number of [unit, this.originX, this.originY]) this.pbf.writeSVarint(number);
  }

  add(traitsNumber, feature, parts, box) {
    const { pbf, unit } = this;
    const left = Math.floor(box[0] / unit);
    const top = Math.floor(box[1] / unit);
    pbf.writeVarint(traitsNumber);
    pbf.writeSVarint(left - this.originX);
    pbf.writeSVarint(top - this.originY);
    pbf.writeVarint(Math.ceil(box[2] / unit) - left);
    pbf.writeVarint(Math.ceil(box[3] / unit) - top);
    pbf.writeRawMessage(writeBody, { feature, parts, unit, left, top });
    for (const axis of [0, 1]) {
      this.box[axis] = Math.min(this.box[axis], box[axis] - unit);
      this.box[axis + 2] = Math.max(this.box[axis + 2], box[axis + 2] + unit);
    }
  }

  finish() {
    return this.pbf.finish();
  }
}

/** `readSVarint` for numbers of 32 bits, which spares it a division. */
function readStep(pbf) {
  const zigzag = pbf.readVarint();
  return (zigzag >>> 1) ^ -(zigzag & 1);
}

/** The scale is a power of two, so no sum rounds, and tiles agree exactly on where a point lies. */
function readBody(pbf, traits, left, top, scale) {
  const end = pbf.readVarint() + pbf.pos;
  const feature = { traits, rank: pbf.readVarint(), text: pbf.readString(), parts: [] };
  let x = 0;
  let y = 0;
  while (pbf.pos < end) {
    const xy = new Array(pbf.readVarint());
    for (let at = 0; at < xy.length; at += 2) {
      x += readStep(pbf);
      y += readStep(pbf);
      xy[at] = left + x * scale;
      xy[at + 1] = top + y * scale;
    }
    feature.parts.push(xy);
  }
  return feature;
}

const [TRAITS, LEFT, TOP, RIGHT, BOTTOM, BODY, HEAD_FIELDS] = [0, 1, 2, 3, 4, 5, 6];
const BYTES_PER_BUNDLE = 600;

/** A stored bundle, with its features' boxes read and their bodies left until they are wanted. */
export class Bundle {
  constructor(bytes) {
    const pbf = new PbfReader(bytes);
    const [unit, originX, originY] = [pbf.readSVarint(), pbf.readSVarint(), pbf.readSVarint()];
    const heads = [];
    while (pbf.pos < pbf.length) {
      const traitsNumber = pbf.readVarint();
      const left = (originX + readStep(pbf)) * unit;
      const top = (originY + readStep(pbf)) * unit;
      const right = left + pbf.readVarint() * unit;
      const bottom = top + pbf.readVarint() * unit;
      heads.push(traitsNumber, left, top, right, bottom, pbf.pos);
      pbf.pos = pbf.readVarint() + pbf.pos;
    }
    this.heads = new Int32Array(heads);
    this.pbf = pbf;
    this.unit = unit;
    /** About how much memory it takes. */
    this.size = BYTES_PER_BUNDLE + bytes.length + this.heads.byteLength;
  }

  /**
   * @param {(import('./feature.js').Traits | null)[]} wanted By their number.
   * @param {import('../tileView.js').Box} box In map units.
   * @param {import('../tileView.js').TileView} view
   * @param {import('./feature.js').Feature[]} found Receives the features, in the view's pixels.
   */
  collect(wanted, [left, top, right, bottom], view, found) {
    const { heads, pbf } = this;
    const pixel = unitsPerPixel(view.zoom);
    for (let at = 0; at < heads.length; at += HEAD_FIELDS) {
      if (heads[at + LEFT] > right || heads[at + RIGHT] < left) continue;
      if (heads[at + TOP] > bottom || heads[at + BOTTOM] < top) continue;
      const traits = wanted[heads[at + TRAITS]];
      if (traits === null) continue;
      pbf.pos = heads[at + BODY];
      const x = heads[at + LEFT] / pixel - view.left;
      const y = heads[at + TOP] / pixel - view.top;
      found.push(readBody(pbf, traits, x, y, this.unit / pixel));
    }
  }
}
