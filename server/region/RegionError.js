/** A fault in the operator's input or set-up. Its message is shown as it is, with no stack. */
export class RegionError extends Error {
  name = 'RegionError';
}

export const CUT_A_PART = 'Cut out a part: osmium extract --bbox W,S,E,N FILE -o part.osm.pbf';
