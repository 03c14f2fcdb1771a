// A list of whole numbers, as the step from each to the next. All steps have one width, so that a
// phone reads them several times faster than varints. Those too large for it follow in a second list.
import { inBatches } from '../jobs/runInSlices.js';

const STEP_TYPES = [Int8Array, Int16Array, Int32Array];
const VALUES_PER_BATCH = 50_000;

/** The least value of a type stands for the next of the large steps. */
const markOf = ({ BYTES_PER_ELEMENT }) => -1 << (8 * BYTES_PER_ELEMENT - 1);

function packSteps(values, StepType) {
  const mark = markOf(StepType);
  const steps = new StepType(values.length);
  const largeSteps = [];
  for (let i = 0, last = 0; i < values.length; last = values[i++]) {
    const step = values[i] - last;
    const fits = Math.abs(step) < -mark;
    steps[i] = fits ? step : mark;
    if (!fits) largeSteps.push(step);
  }
  return [steps, new Int32Array(largeSteps)].map(({ buffer }) => new Uint8Array(buffer));
}

/** The narrowest packing in which the large steps take less room than the others. */
function packNarrowly(values, width = 0) {
  const [steps, largeSteps] = packSteps(values, STEP_TYPES[width]);
  const isTooNarrow = largeSteps.length > steps.length;
  return isTooNarrow ? packNarrowly(values, width + 1) : { width, steps, largeSteps };
}

export function writeNumbers(writer, values) {
  const { width, steps, largeSteps } = packNarrowly(values);
  writer.writeVarint(width);
  writer.writeBytes(steps);
  writer.writeBytes(largeSteps);
}

const readAs = (reader, Type) => new Type(new Uint8Array(reader.readBytes()).buffer);

function addUp(reading, start, end) {
  const { steps, largeSteps, values } = reading;
  const mark = markOf(steps);
  for (let i = start, value = values[start - 1] ?? 0; i < end; i++) {
    const step = steps[i];
    values[i] = value += step === mark ? largeSteps[reading.largeCount++] : step;
  }
}

/** A job that reads the numbers back, into a typed array. */
export function* readNumbers(reader, ArrayType) {
  const steps = readAs(reader, STEP_TYPES[reader.readVarint()]);
  const largeSteps = readAs(reader, Int32Array);
  const reading = { steps, largeSteps, largeCount: 0, values: new ArrayType(steps.length) };
  yield* inBatches(steps.length, VALUES_PER_BATCH, (start, end) => addUp(reading, start, end));
  return reading.values;
}
