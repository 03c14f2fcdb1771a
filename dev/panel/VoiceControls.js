import { useStore } from 'zustand';
import { devices } from '../devices';
import Tick from './Tick';

const { outputs } = devices;

export default function VoiceControls() {
  const { log, isAloud } = useStore(outputs);
  const lastSaid = log.findLast(({ kind }) => kind === 'speech');
  return (
    <section>
      <Tick
        label="Play guidance aloud"
        isOn={isAloud}
        onChange={(isOn) => outputs.setState({ isAloud: isOn })}
      />
      {lastSaid && <p>“{lastSaid.text}”</p>}
    </section>
  );
}
