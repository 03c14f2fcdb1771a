import { useStore } from 'zustand';
import { devices } from '../devices';
import HeadUnit from '../headUnit/HeadUnit';
import Tick from './Tick';

const { car } = devices;

export default function CarControls() {
  const isConnected = useStore(car.store, (state) => state.isConnected);
  return (
    <>
      {isConnected && <HeadUnit car={car} />}
      <section>
        <Tick label="Connect a car" isOn={isConnected} onChange={car.plug} />
      </section>
    </>
  );
}
