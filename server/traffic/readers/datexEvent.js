import { accident, closure, hazard, jam, roadworks } from './events.js';
import { findAll } from './xml.js';

const JAM_TITLES = {
  stationaryTraffic: 'Stationary traffic',
  slowTraffic: 'Slow traffic',
  heavyTraffic: 'Heavy traffic',
};

const VEHICLE_TITLES = {
  brokenDownVehicle: 'Broken-down vehicle',
  vehicleOnFire: 'Vehicle on fire',
  vehicleOnWrongCarriageway: 'Wrong-way driver',
};

const isForWorks = ({ cause }) =>
  /roadMaintenance|constructionWork|roadworks/.test(cause?.causeType);
const narrowing = (title) => (record) => (isForWorks(record) ? roadworks(title) : hazard(title));
const laneClosed = narrowing('Lane closed');
const worksIfAny = (record) => isForWorks(record) && roadworks();
const roadClosed = (_record, { isSlipRoad }) =>
  isSlipRoad ? closure('Slip road closed') : closure();

/** By `roadOrCarriagewayOrLaneManagementType`. */
const MEASURES = {
  roadClosed,
  carriagewayClosures: roadClosed,
  closedPermanentlyForTheWinter: () => closure('Closed for the winter'),
  doNotUseSpecifiedLanesOrCarriageways: (record, location) =>
    findAll(record, 'laneUsage').includes('allLanesCompleteCarriageway')
      ? roadClosed(record, location)
      : laneClosed(record),
  // The Dutch feed also files works that close no lane under this heading.
  laneClosures: (record) =>
    record.impact?.numberOfLanesRestricted === '0' ? worksIfAny(record) : laneClosed(record),
  overnightClosures: narrowing('Closed at night'),
  intermittentShortTermClosures: narrowing('Closed at times'),
  singleAlternateLineTraffic: narrowing('One lane for both directions'),
  contraflow: () => roadworks('Contraflow'),
  narrowLanes: () => roadworks('Narrow lanes'),
  lanesDeviated: () => roadworks('Lanes shifted'),
  newRoadworksLayout: () => roadworks(),
  other: worksIfAny,
};

/** By the type of record. Diversions, speed limits and faulty signs are not incidents. */
const EVENTS = {
  Accident: accident,
  AbnormalTraffic: (record) => jam(JAM_TITLES[record.abnormalTrafficType]),
  MaintenanceWorks: () => roadworks(),
  ConstructionWorks: () => roadworks(),
  RoadMaintenance: () => roadworks(),
  RoadOrCarriagewayOrLaneManagement: (record, location) =>
    MEASURES[record.roadOrCarriagewayOrLaneManagementType]?.(record, location),
  GeneralNetworkManagement: (record) =>
    record.generalNetworkManagementType === 'bridgeSwingInOperation' && hazard('Bridge raised'),
  VehicleObstruction: (record) =>
    hazard(VEHICLE_TITLES[findAll(record, 'vehicleObstructionType')[0]] ?? 'Stopped vehicle'),
  AnimalPresenceObstruction: () => hazard('Animals on the road'),
  EnvironmentalObstruction: () => hazard('Obstruction'),
  GeneralObstruction: () => hazard('Obstruction'),
  Obstruction: () => hazard('Obstruction'),
  InfrastructureDamageObstruction: () => hazard('Damaged road'),
  WeatherRelatedRoadConditions: () => hazard('Snow, ice or water on the road'),
  NonWeatherRelatedRoadConditions: () => hazard('Poor road surface'),
  PoorEnvironmentConditions: () => hazard('Bad weather'),
  PoorEnvironment: () => hazard('Bad weather'),
  AuthorityOperation: () => hazard('Police operation'),
  DisturbanceActivity: () => hazard('Disturbance'),
  PublicEvent: () => hazard('Public event'),
};

/** A generic record says what it is about in its cause. */
function typeOf(record) {
  const type = record['@type'].split(':').at(-1);
  const cause = type === 'GenericSituationRecord' && record.cause?.causeType;
  return cause ? cause[0].toUpperCase() + cause.slice(1) : type;
}

const blocksTheRoad = ({ impact, trafficConstrictionType = impact?.trafficConstrictionType }) =>
  ['roadBlocked', 'carriagewayBlocked'].includes(trafficConstrictionType) ||
  (impact?.numberOfOperationalLanes === '0' && impact.numberOfLanesRestricted > 0);

/** The kind and title of a situation record, unless it is of no concern to a driver. */
export function eventOf(record, location) {
  const event = EVENTS[typeOf(record)]?.(record, location);
  return event && event.kind !== 'closure' && blocksTheRoad(record)
    ? roadClosed(record, location)
    : event;
}
