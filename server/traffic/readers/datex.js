// DATEX II situation publications, versions 2 and 3, in any wrapper: https://docs.datex2.eu
import { EVERY_DAY, periodBetween, periodWithin, recurringPeriods } from '../periods.js';
import { eventOf } from './datexEvent.js';
import { readLocation } from './datexLocation.js';
import { findAll, findFirst, listOf, parseXml } from './xml.js';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const ALL_DAY = { startTimeOfPeriod: '00:00', endTimeOfPeriod: '24:00' };

function isForThePublic({ headerInformation }) {
  const { confidentiality = 'noRestriction', informationStatus = 'real' } = headerInformation ?? {};
  return confidentiality === 'noRestriction' && informationStatus === 'real';
}

function isWithdrawn({ validity, management }) {
  const { end, cancel } = management?.lifeCycleManagement ?? {};
  return validity.validityStatus === 'suspended' || end === 'true' || cancel === 'true';
}

/** A road that is closed to lorries, or above some height, is open to us. */
function concernsCars(record) {
  const groups = listOf(record.forVehiclesWithCharacteristicsOf);
  const holdsCars = ({ vehicleType = 'anyVehicle', ...limits }) =>
    Object.keys(limits).length === 0 &&
    listOf(vehicleType).some((type) => ['anyVehicle', 'car', 'carOrLightVehicle'].includes(type));
  return groups.length === 0 || groups.some(holdsCars);
}

function readValidPeriod(period, reading) {
  const whole = periodBetween(period.startOfPeriod, period.endOfPeriod);
  const days = findAll(period, 'applicableDay').map((day) => WEEKDAYS.indexOf(day));
  if (days.length === 0 && !period.recurringTimePeriodOfDay) return [whole];
  const weekdays = days.length > 0 ? days : EVERY_DAY;
  return listOf(period.recurringTimePeriodOfDay ?? ALL_DAY)
    .map((hours) => ({ from: hours.startTimeOfPeriod, to: hours.endTimeOfPeriod, weekdays }))
    .flatMap((hours) => recurringPeriods(hours, reading))
    .map((part) => periodWithin(whole, part));
}

function periodsOf({ overrunning, validityTimeSpecification: times }, reading) {
  if (overrunning === 'true') return [periodBetween(times.overallStartTime)];
  const overall = periodBetween(times.overallStartTime, times.overallEndTime);
  if (!times.validPeriod) return [overall];
  return listOf(times.validPeriod)
    .flatMap((period) => readValidPeriod(period, reading))
    .map((period) => periodWithin(overall, period));
}

function commentsOf(record) {
  const comments = listOf(record.generalPublicComment)
    .filter(({ commentType }) => !['internalNote', 'locationDescriptor'].includes(commentType))
    .map((comment) => findFirst(comment, 'value'));
  return [...new Set(comments)];
}

/** @type {import('./readDocument.js').Reader} */
export const datex = {
  open(text) {
    const root = parseXml(text);
    const publication = findFirst(root, 'payload') ?? findFirst(root, 'payloadPublication');
    const { publicationTime, situation, '@type': type = 'Situation' } = publication ?? {};
    if (!publicationTime || !type.includes('Situation')) {
      throw new Error('It is not a DATEX II situation publication');
    }
    const situations = listOf(situation).filter(isForThePublic);
    return {
      publishedAt: publicationTime,
      records: situations.flatMap(({ situationRecord }) => listOf(situationRecord)),
    };
  },

  read(record, reading) {
    const location = readLocation(record.locationReference ?? record.groupOfLocations);
    const event = eventOf(record, location);
    if (!event || isWithdrawn(record) || !concernsCars(record)) return [];
    const notice = {
      id: record['@id'],
      ...event,
      ...location,
      remarks: commentsOf(record),
      delayS: Number(record.impact?.delays?.delayTimeValue),
      periods: periodsOf(record.validity, reading),
    };
    return [notice];
  },
};
