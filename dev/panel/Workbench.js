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
        <CarControls />
        <GpsControls appServices={appServices} />
        <WalkControls appServices={appServices} />
        <VoiceControls />
        <ServerControls />
        <DiskControls />
      </aside>
    </div>
  );
}
