import { useStore } from 'zustand';
import { devices } from '../devices';
import Tick from './Tick';

const { disk } = devices;

export default function DiskControls() {
  return (
    <section>
      <Tick
        label="The phone is full"
        isOn={useStore(disk).isFull}
        onChange={(isFull) => disk.setState({ isFull })}
      />
    </section>
  );
}
