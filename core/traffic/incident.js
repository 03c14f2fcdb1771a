/**
 * @typedef {object} Incident
 * @property {string} id The same for as long as its feed reports it.
 * @property {string} country Its feed's code, such as `DE`.
 * @property {'closure' | 'accident' | 'jam' | 'hazard' | 'roadworks'} kind
 * @property {string} title In English, such as "Lane closed".
 * @property {number} lat Where it begins.
 * @property {number} lon
 * @property {number[][]} [line] The stretch of road, in the direction of the traffic that it affects.
 * @property {{lat: number, lon: number}} [end] In place of `line`, if only the two ends are known.
 * @property {number} [headingDeg] The direction of the affected traffic at a single spot.
 * @property {boolean} [isBothWays] Whether it affects the opposite direction too.
 * @property {boolean} [isSlipRoad]
 * @property {string} [road] Such as "A5".
 * @property {string} [text] The authority's own words, in its language.
 * @property {number} [delayS]
 * @property {string} [startsAt] When the period that is now running began, as an ISO time.
 * @property {string} [endsAt]
 * @property {string} source Whom to credit.
 *
 * @typedef {object} Country A feed whose area reaches into the box or route that was asked for.
 * @property {string} code
 * @property {string} name
 * @property {string} roads Which it reports on, such as "motorways".
 * @property {string} [licence]
 * @property {string | null} updatedAt Null until the feed has been read once.
 * @property {boolean} isStale
 * @property {boolean} hasGaps Whether some of its documents have never been read.
 *
 * @typedef {object} TrafficAnswer
 * @property {Country[]} countries Empty where no feed covers anything.
 * @property {boolean} isPartial Whether some of the box or route lies outside every feed's area.
 * @property {Incident[]} incidents The current ones, gravest first.
 * @property {number} omitted How many more there are than one answer holds.
 */

/** Gravest first. */
export const INCIDENT_KINDS = ['closure', 'accident', 'jam', 'hazard', 'roadworks'];

/** A route is sent to the server as a coarse line, which strays no farther from it than this. */
export const COARSE_ROUTE = { toleranceM: 100, maxPoints: 5000 };

export const gravestFirst = (a, b) =>
  INCIDENT_KINDS.indexOf(a.kind) - INCIDENT_KINDS.indexOf(b.kind) ||
  (b.delayS ?? 0) - (a.delayS ?? 0);
