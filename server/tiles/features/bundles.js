// A bundle holds neighbouring features of a similar size as one run of varints. It starts with its
// unit and origin; each feature has its traits' number and its box, and then a body that a reader
// can skip: rank, text, and the parts as steps from one point to the next.
import { PbfReader, PbfWriter } from 'pbf';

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

function readBody(pbf, end, traits, left, top, scale) {
  const feature = { traits, rank: pbf.readVarint(), text: pbf.readString(), parts: [] };
  let x = left;
  let y = top;
  while (pbf.pos < end) {
    const xy = [];
    for (let remaining = pbf.readVarint(); remaining > 0; remaining -= 2) {
      x += pbf.readSVarint() * scale;
      y += pbf.readSVarint() * scale;
      xy.push(x, y);
    }
    feature.parts.push(xy);
  }
  return feature;
}

/**
 * Adds a bundle's wanted features to `found`, in the pixels of a tile.
 *
 * @param {Uint8Array} bytes
 * @param {object} query
 * @param {import('../tileView.js').TileView} query.view
 * @param {number} query.pixel Map units to a pixel. It is a power of two, so no sum here rounds,
 *   and neighbouring tiles agree exactly on where a point lies.
 * @param {number} query.from Features must reach the square from here to `to`, on both axes.
 * @param {number} query.to
 * @param {(import('./feature.js').Traits | null)[]} query.wanted By their number.
 * @param {import('./feature.js').Feature[]} found
 */
export function readBundle(bytes, { view, pixel, from, to, wanted }, found) {
  const pbf = new PbfReader(bytes);
  const scale = pbf.readSVarint() / pixel;
  const originX = pbf.readSVarint() * scale - view.left;
  const originY = pbf.readSVarint() * scale - view.top;
  while (pbf.pos < pbf.length) {
    const traits = wanted[pbf.readVarint()];
    const left = originX + pbf.readSVarint() * scale;
    const top = originY + pbf.readSVarint() * scale;
    const right = left + pbf.readVarint() * scale;
    const bottom = top + pbf.readVarint() * scale;
    const end = pbf.readVarint() + pbf.pos;
    if (traits !== null && left <= to && right >= from && top <= to && bottom >= from) {
      found.push(readBody(pbf, end, traits, left, top, scale));
    }
    pbf.pos = end;
  }
}
