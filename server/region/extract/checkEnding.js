// PBF has no end marker, so a file that is cut between two blocks gives itself away only by what it
// holds. It is sorted into nodes, ways and relations, each from the oldest. An element without tags
// is there for a later one to use, so a cut leaves the newest such elements without a use.
import { RegionError } from '../RegionError.js';

/** Osmium and Osmosis put this many elements in every block but the last. */
const FULL_BLOCK = 8000;
const NEWEST = 60;

function lacksUsers(elements, isUsed) {
  let [untagged, unused] = [0, 0];
  for (let index = elements.count - 1; index >= 0 && untagged < NEWEST; index--) {
    if (elements.hasTags(index)) continue;
    untagged++;
    if (!isUsed[index]) unused++;
  }
  return unused > NEWEST / 2;
}

function flagMemberWays(ways, relations) {
  const flags = new Uint8Array(ways.count);
  for (let relation = 0; relation < relations.count; relation++) {
    for (const { index } of relations.waysOf(relation)) flags[index] = 1;
  }
  return flags;
}

/**
 * Refuses an extract whose last blocks are lost. A careless mapper leaves unused elements too, so
 * they count only where the file also stops short: before its relations, or on a full block.
 */
export function checkEnding({ nodes, ways, relations }, elementsInLastBlock) {
  if (relations.count > 0 && elementsInLastBlock !== FULL_BLOCK) return;
  if (lacksUsers(nodes, ways.visits) || lacksUsers(ways, flagMemberWays(ways, relations))) {
    throw new RegionError(
      'it is cut off or filtered, so that ways or relations are missing. Download it again.',
    );
  }
}
