import { ink } from '../../ui/theme';

export const INCIDENT_LOOKS = {
  closure: { icon: 'material:do-not-disturb-on', color: ink.incidents.closure },
  accident: { icon: 'material:car-crash', color: ink.incidents.accident },
  jam: { icon: 'material:traffic', color: ink.incidents.jam },
  hazard: { icon: 'material:warning', color: ink.incidents.hazard },
  roadworks: { icon: 'material:construction', color: ink.incidents.roadworks },
};
