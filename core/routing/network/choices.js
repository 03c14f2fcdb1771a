import { sumBy } from '../../numbers.js';
import { DEFAULT_OPTIONS, OPTION_VALUES } from '../routeRequest.js';

/**
 * @typedef {Required<Pick<import('../routeRequest.js').RouteRequest, 'activity' | 'options'>>}
 *   NetworkChoice
 */

/**
 * Which network a request needs. Requests that need the same one give the same JSON.
 * @returns {NetworkChoice}
 */
export function chooseNetwork({ activity, options }) {
  const defaults = Object.entries(DEFAULT_OPTIONS[activity]);
  const chosen = defaults.map(([name, usual]) => [name, options?.[name] ?? usual]);
  return { activity, options: Object.fromEntries(chosen) };
}

/** How many switches and grades lie between a choice and its activity's defaults. */
function stepsFromDefaults({ activity, options }) {
  const defaults = Object.entries(DEFAULT_OPTIONS[activity]);
  return sumBy(defaults, ([name, usual]) => Math.abs(options[name] - usual));
}

const withEachValue = (choices, name) =>
  choices.flatMap((options) => OPTION_VALUES[name].map((value) => ({ ...options, [name]: value })));

/** @returns {NetworkChoice[]} Every one, the nearest to the defaults first. */
export function listChoices() {
  const choices = Object.entries(DEFAULT_OPTIONS).flatMap(([activity, defaults]) =>
    Object.keys(defaults)
      .reduce(withEachValue, [{}])
      .map((options) => ({ activity, options })),
  );
  return choices.sort((a, b) => stepsFromDefaults(a) - stepsFromDefaults(b));
}
