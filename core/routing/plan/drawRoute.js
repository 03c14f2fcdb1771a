import { placeToPoint } from '../../geo/coordinates.js';
import { describeRoute } from './describeRoute.js';
import { extendStraight } from './straightLine.js';
import { courseEnds, traceCourse } from './traceCourse.js';

/**
 * @param {import('../createSetting.js').Setting} setting
 * @param {({course: import('./poseLegs.js').Course} | {remark: object})[]} solved One for each leg.
 * @returns {import('../routeAnswer.js').RouteAnswer}
 */
export function drawRoute(setting, terrain, waypoints, solved) {
  const { graph } = setting;
  const ends = solved.map(
    ({ course }, i) => course && courseEnds(graph, course, waypoints.slice(i)),
  );
  const geometry = ends[0] ? [ends[0].start] : [];

  /** A straight leg runs through its own waypoints, and joins up with the ways beside them. */
  function drawStraight(i) {
    const corners = waypoints.slice(i, i + 2).map(placeToPoint);
    if (ends[i + 1]) corners.push(ends[i + 1].start);
    for (const corner of corners) extendStraight(geometry, corner, terrain.heightAt);
    return [];
  }

  const legs = solved.map(({ course, remark }, i) => {
    const startIndex = Math.max(geometry.length - 1, 0);
    const stretches = course ? traceCourse(graph, geometry, course, ends[i].end) : drawStraight(i);
    // A leg that goes nowhere is still a line.
    if (geometry.length - 1 === startIndex) geometry.push([...geometry[startIndex]]);
    return { startIndex, endIndex: geometry.length - 1, ...remark, stretches };
  });
  return describeRoute(setting, waypoints, geometry, legs);
}
