/** A fault in the operator's input or set-up. Its message is shown as it is, with no stack. */
export class RegionError extends Error {
  name = 'RegionError';
}
