import IncidentSheet from '../../map/traffic/IncidentSheet';
import useViewedTraffic from '../../map/traffic/useViewedTraffic';

export default function HomeIncidentSheet({ incident, onClose }) {
  return <IncidentSheet incident={incident} traffic={useViewedTraffic()} onClose={onClose} />;
}
