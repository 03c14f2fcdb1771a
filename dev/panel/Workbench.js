import { useRef } from 'react';
import CarControls from './CarControls';
import DiskControls from './DiskControls';
import GpsControls from './GpsControls';
import ServerControls from './ServerControls';
import VoiceControls from './VoiceControls';
import WalkControls from './WalkControls';
import './workbench.css';

/** The app in a phone-sized frame, beside the controls for its simulated surroundings. */
export default function Workbench() {
  const phone = useRef(null);
  const appServices = () => phone.current.contentWindow.tarnwayServices;
  return (
    <div className="workbench">
      <iframe ref={phone} title="Tarnway" src={window.location.href} />
      <aside>
        <header>
          <h1>Tarnway</h1>
          <button onClick={() => phone.current.contentWindow.location.reload()}>
            Restart the app
          </button>
        </header>
        <div className="welcome">
          Press <b>Plan</b>, tap the map twice and press <b>Navigate</b>. Then choose the guided
          route under Walk, and set off. These controls stand in for the world around a phone.
        </div>
        <CarControls />
        <DiskControls />
        <GpsControls appServices={appServices} />
        <WalkControls appServices={appServices} />
        <VoiceControls />
        <ServerControls />
      </aside>
    </div>
  );
}
