// A list of whole numbers, as the step from each to the next. All steps have one width, so that a
// phone reads them several times faster than varints. Those too large for it follow in a second list.
import { inBatches } from '../jobs/runInSlices.js';

const STEP_TYPES = [Int8Array, Int16Array, Int32Array];
const VALUES_PER_BATCH = 50_000;

/** The least value of a type stands for the next of the large steps. */
const markOf = ({ BYTES_PER_ELEMENT }) => -1 << (8 * BYTES_PER_ELEMENT - 1);

function stepsBetween(values) {
  const steps = new Int32Array(values);
  for (let i = steps.length - 1; i > 0; i--) steps[i] -= steps[i - 1];
  return steps;
}

/** Whether the steps that are too large for a type would take less room than the others. */
function isWideEnough(steps, StepType) {
  const limit = -markOf(StepType);
  let largeCount = 0;
  for (let i = 0; i < steps.length; i++) if (Math.abs(steps[i]) >= limit) largeCount++;
  return largeCount * steps.BYTES_PER_ELEMENT <= steps.length * StepType.BYTES_PER_ELEMENT;
}

const writeAs = (writer, Type, list) => writer.writeBytes(new Uint8Array(new Type(list).buffer));

export function writeNumbers(writer, values) {
  const steps = stepsBetween(values);
  const StepType = STEP_TYPES.find((Type) => isWideEnough(steps, Type));
  const mark = markOf(StepType);
  const largeSteps = [];
  for (let i = 0; i < steps.length; i++) {
    if (Math.abs(steps[i]) < -mark) continue;
    largeSteps.push(steps[i]);
    steps[i] = mark;
  }
  writer.writeVarint(STEP_TYPES.indexOf(StepType));
  writeAs(writer, StepType, steps);
  writeAs(writer, Int32Array, largeSteps);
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
