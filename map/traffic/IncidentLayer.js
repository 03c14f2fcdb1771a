import { useMemo } from 'react';
import useViewport from '../hooks/useViewport';
import LineLayer from '../layers/LineLayer';
import PlacePinLayer from '../layers/PlacePinLayer';
import { STACKING } from '../stacking';
import { INCIDENT_LOOKS } from './incidentLooks';
import IncidentSign from './IncidentSign';
import { incidentsInView } from './incidentsInView';

const STRETCH_WIDTH = 5;

/** Signs, and stretches of road in their colours. `onPress` gets an incident and its sign's place. */
export default function IncidentLayer({ incidents, onPress }) {
  const viewport = useViewport();
  const { signs, stretched } = useMemo(
    () => incidentsInView(incidents, viewport),
    [incidents, viewport],
  );
  return (
    <>
      {stretched.map(({ id, kind, line }) => (
        <LineLayer
          key={id}
          line={line}
          color={INCIDENT_LOOKS[kind].color}
          width={STRETCH_WIDTH}
          isDashed={kind === 'closure'}
          zIndex={kind === 'roadworks' ? STACKING.roadworks : STACKING.incident}
        />
      ))}
      {signs.map(({ incident, place }) => (
        <PlacePinLayer
          key={incident.id}
          place={place}
          label={[incident.title, incident.road].filter(Boolean).join(', ')}
          look={incident.kind}
          zIndex={STACKING.incidentPin}
          onPress={() => onPress(incident, place)}
        >
          <IncidentSign kind={incident.kind} />
        </PlacePinLayer>
      ))}
    </>
  );
}
