import { useStore } from 'zustand';
import { coordinateText } from '../../ui/quantities';
import { devices } from '../devices';
import Choice from './Choice';
import Tick from './Tick';

const { gps } = devices;
const PERMISSIONS = Object.entries({
  precise: 'Precise',
  approximate: 'Approximate only',
  denied: 'Denied',
  unasked: 'Not asked yet',
});
const ACCURACIES = [5, 20, 50, 500].map((metres) => [metres, `± ${metres} m`]);

export default function GpsControls({ appServices }) {
  const { permission, place, accuracyM, hasSignal, notification } = useStore(gps);

  function handlePermission(chosen) {
    gps.setState({ permission: chosen });
    appServices().position.checkPermission();
  }

  return (
    <section>
      <h2>Position</h2>
      <p>
        {coordinateText(place)}
        <button
          onClick={() => gps.setState({ place: appServices().lastView.getState().camera.center })}
        >
          Move to map centre
        </button>
      </p>
      <Choice
        label="Accuracy"
        choices={ACCURACIES}
        value={accuracyM}
        onChange={(chosen) => gps.setState({ accuracyM: chosen })}
      />
      <Choice
        label="Permission"
        choices={PERMISSIONS}
        value={permission}
        onChange={handlePermission}
      />
      <Tick
        label="Signal"
        isOn={hasSignal}
        onChange={(isOn) => gps.setState({ hasSignal: isOn })}
      />
      {notification && <p>Notification: {notification.title}</p>}
    </section>
  );
}
