import { isClosedAtTimesTo, isType } from './way.js';

const isPortage = isType('portage');
const isUpstream = (way, trip) => way.type === 'river' && trip.direction === -1;

/** @type {import('./profiles.js').Profile} */
export const kayak = {
  mode: 'boat',
  scale: 'whitewater',
  effort: {
    river: 0.85,
    lake: 1,
    canal: 1,
    stream: 1.2,
    portage: 8,
    // A carry along the bank, where the map shows an obstacle but no way around it.
    unmappedPortage: 25,
  },
  rules: [
    { when: (way) => !way.boat || way.isTunnel, closed: true },
    { when: (way, trip) => isUpstream(way, trip) && way.whitewater >= 2, closed: true },
    { when: isUpstream, times: 3, warn: 'upstream' },
    { when: (way) => way.whitewater >= 2, warn: 'difficult' },
    { when: (way) => way.whitewater >= 4, times: 10 },
    { when: isClosedAtTimesTo('boat'), times: 1.5, warn: 'closedAtTimes' },
    { when: (way) => way.isLock, times: 10, warn: 'lock' },
    { when: (way) => way.around === 'weir', warn: 'weir' },
    { when: (way) => way.around === 'dam', warn: 'dam' },
    { when: (way) => way.around === 'waterfall', warn: 'waterfall' },
    { when: isPortage, warn: 'portage', snapTimes: Infinity },
  ],
  slope: { ascent: 20, steepGradient: 0.02, steepAscent: 50, steepDescent: 20 },
  hurdlesM: { lock: 500 },
};
