import { MISSING } from './indexIds.js';

/** Coordinates are whole numbers of this many to a degree, as in OpenStreetMap's own database. */
export const UNITS_PER_DEGREE = 1e7;

const MEMBER_TYPES = ['node', 'way', 'relation'];
const TRIANGLE_SIDES = 3;

/** All elements of one type. An element is known by its index, from 0 up to `count`. */
class Elements {
  constructor(type, columns, { texts, textNumbers }) {
    this.type = type;
    /** @type {Float64Array} OpenStreetMap's ids. */
    this.ids = columns.ids.finish();
    this.count = this.ids.length;
    this.tagStarts = columns.tagStarts.finish();
    this.tagPairs = columns.tagPairs.finish();
    this.texts = texts;
    this.textNumbers = textNumbers;
  }

  /** Such as `node/123`. */
  osmIdOf(index) {
    return `${this.type}/${this.ids[index]}`;
  }

  hasTags(index) {
    return this.tagStarts[index] < this.tagStarts[index + 1];
  }

  /** One tag's value, or undefined. It allocates nothing. */
  tag(index, key) {
    const wanted = this.textNumbers.get(key);
    for (let at = this.tagStarts[index]; at < this.tagStarts[index + 1]; at += 2) {
      if (this.tagPairs[at] === wanted) return this.texts[this.tagPairs[at + 1]];
    }
    return undefined;
  }

  /** @returns {number[]} The elements that have any of the keys, in order. */
  withAnyTag(keys) {
    const { tagStarts, tagPairs } = this;
    const isWanted = new Uint8Array(this.texts.length);
    for (const key of keys) if (this.textNumbers.has(key)) isWanted[this.textNumbers.get(key)] = 1;
    const found = [];
    for (let index = 0; index < this.count; index++) {
      let at = tagStarts[index];
      while (at < tagStarts[index + 1] && !isWanted[tagPairs[at]]) at += 2;
      if (at < tagStarts[index + 1]) found.push(index);
    }
    return found;
  }

  /** @returns {Record<string, string>} */
  tagsOf(index) {
    const tags = {};
    for (let at = this.tagStarts[index]; at < this.tagStarts[index + 1]; at += 2) {
      tags[this.texts[this.tagPairs[at]]] = this.texts[this.tagPairs[at + 1]];
    }
    return tags;
  }
}

export class Nodes extends Elements {
  constructor(columns, dictionary) {
    super('node', columns, dictionary);
    /** @type {Int32Array} In UNITS_PER_DEGREE, like `lats`. */
    this.lons = columns.lons.finish();
    this.lats = columns.lats.finish();
  }

  lonOf(index) {
    return this.lons[index] / UNITS_PER_DEGREE;
  }

  latOf(index) {
    return this.lats[index] / UNITS_PER_DEGREE;
  }
}

export class Ways extends Elements {
  constructor(columns, dictionary, indexOf, nodeCount) {
    super('way', columns, dictionary);
    const refIds = columns.refIds.finish();
    /** @type {Uint32Array} Way `i` has the refs from `refStarts[i]` up to `refStarts[i + 1]`. */
    this.refStarts = columns.refStarts.finish();
    this.refs = new Int32Array(refIds.length);
    for (let at = 0; at < refIds.length; at++) this.refs[at] = indexOf.node(refIds[at]);
    /** @type {Uint8ClampedArray} For each node, how often ways visit it. */
    this.visits = new Uint8ClampedArray(nodeCount);
    for (let at = 0; at < refIds.length; at++) {
      if (this.refs[at] !== MISSING) this.visits[this.refs[at]]++;
    }
    this.closed = new Uint8Array(this.count).map((_, way) => {
      const first = this.refStarts[way];
      const last = this.refStarts[way + 1] - 1;
      return last - first >= TRIANGLE_SIDES && refIds[first] === refIds[last];
    });
  }

  /** Whether the way ends where it starts, even if that node is missing. */
  isClosed(index) {
    return this.closed[index] === 1;
  }

  /** @returns {Int32Array} The way's node indexes, with MISSING for a node outside the extract. */
  refsOf(index) {
    return this.refs.subarray(this.refStarts[index], this.refStarts[index + 1]);
  }
}

export class Relations extends Elements {
  constructor(columns, dictionary, indexOf) {
    super('relation', columns, dictionary);
    this.memberStarts = columns.memberStarts.finish();
    this.memberTypes = columns.memberTypes.finish();
    this.memberRoles = columns.memberRoles.finish();
    this.memberIndexes = Int32Array.from(columns.memberIds.finish(), (id, at) =>
      indexOf[MEMBER_TYPES[this.memberTypes[at]]](id),
    );
  }

  /**
   * @returns {{type: 'node' | 'way' | 'relation', index: number, role: string}[]} `index` is
   *   MISSING for a member outside the extract.
   */
  membersOf(index) {
    const members = [];
    for (let at = this.memberStarts[index]; at < this.memberStarts[index + 1]; at++) {
      members.push({
        type: MEMBER_TYPES[this.memberTypes[at]],
        index: this.memberIndexes[at],
        role: this.texts[this.memberRoles[at]],
      });
    }
    return members;
  }

  /** The members that are ways within the extract. */
  waysOf(index) {
    return this.membersOf(index).filter(
      (member) => member.type === 'way' && member.index !== MISSING,
    );
  }
}
