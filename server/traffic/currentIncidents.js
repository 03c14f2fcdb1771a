import { gravestFirst } from '@tarnway/core/traffic/incident';

/**
 * The incidents that hold at a moment, gravest first. Feeds tell of one event in several records,
 * such as works and the lane closed for them: of those at one spot, the gravest stands for all.
 *
 * @param {import('./report.js').Report[]} reports
 */
export function currentIncidents(reports, nowMs) {
  const bySpot = new Map();
  for (const { incident, periods, spot } of reports) {
    const period = periods.find(({ fromMs, toMs }) => fromMs <= nowMs && nowMs < toMs);
    if (!period) continue;
    const current = { ...incident, startsAt: period.startsAt, endsAt: period.endsAt };
    bySpot.set(spot, bySpot.has(spot) ? merge(bySpot.get(spot), current) : current);
  }
  return [...bySpot.values()].sort(gravestFirst);
}

function merge(...both) {
  const [graver, lesser] = both.sort(gravestFirst);
  return { ...graver, text: graver.text ?? lesser.text, delayS: graver.delayS ?? lesser.delayS };
}
