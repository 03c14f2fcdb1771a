const FIRST_CAPACITY = 1024;

/** A typed array that grows as numbers are pushed. */
export class NumberList {
  length = 0;

  constructor(TypedArray) {
    this.values = new TypedArray(FIRST_CAPACITY);
  }

  push(value) {
    if (this.length === this.values.length) {
      const larger = new this.values.constructor(this.length * 2);
      larger.set(this.values);
      this.values = larger;
    }
    this.values[this.length++] = value;
  }

  /** The numbers pushed so far. The spare room behind them is never touched, so it costs nothing. */
  finish() {
    return this.values.subarray(0, this.length);
  }
}
