import IncidentLayer from './IncidentLayer';
import useViewedTraffic from './useViewedTraffic';

/** The traffic overlay of a map that remembers its view. */
export default function ViewedTrafficLayer({ onPress }) {
  return <IncidentLayer incidents={useViewedTraffic().incidents} onPress={onPress} />;
}
