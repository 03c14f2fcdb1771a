/**
 * @typedef {object} Rule
 * @property {Record<string, unknown>} match For each trait, its value or a list of values.
 * @property {number} [minZoom] For things that this style shows later than their traits allow.
 * @property {number} [maxZoom]
 */

/** @type {(rule: Rule, traits: import('../features/feature.js').Traits, zoom: number) => boolean} */
export function ruleApplies({ match, minZoom = 0, maxZoom = Infinity }, traits, zoom) {
  if (zoom < Math.max(minZoom, traits.zoom) || zoom > maxZoom) return false;
  for (const trait in match) {
    const wanted = match[trait];
    const isMet = Array.isArray(wanted) ? wanted.includes(traits[trait]) : wanted === traits[trait];
    if (!isMet) return false;
  }
  return true;
}

/** A number, or the value at `zoom` of `{zoom: number, …}`, which runs straight between its stops. */
export function atZoom(value, zoom) {
  if (typeof value === 'number') return value;
  const stops = Object.keys(value).map(Number);
  const below = stops.findLast((stop) => stop <= zoom) ?? stops[0];
  const above = stops.find((stop) => stop >= zoom) ?? below;
  if (above === below) return value[below];
  return value[below] + ((value[above] - value[below]) * (zoom - below)) / (above - below);
}

/** The last entry of `{zoom: value, …}` that has begun by `zoom`. */
export function stepAtZoom(steps, zoom) {
  return Object.entries(steps).findLast(([from]) => Number(from) <= zoom)?.[1];
}
