import axios from 'axios';
import { useEffect, useState } from 'react';
import { apiUrl } from '../apiUrl';
import Choice from './Choice';
import Tick from './Tick';

const SWITCHES_URL = `${apiUrl}/dev/switches`;
const DELAYS = [
  [0, 'None'],
  [1000, '1 s'],
  [4000, '4 s'],
  [12_000, '12 s (times out)'],
];
const FAULTS = { isFailing: 'Answer with 5xx', isOffline: 'Offline' };

export default function ServerControls() {
  const [switches, setSwitches] = useState(null);
  const change = async (changes) => setSwitches((await axios.patch(SWITCHES_URL, changes)).data);

  useEffect(() => {
    axios.get(SWITCHES_URL).then(({ data }) => setSwitches(data));
  }, []);

  if (!switches) return null;
  return (
    <section>
      <h2>Server</h2>
      <Choice
        label="Delay"
        choices={DELAYS}
        value={switches.delayMs}
        onChange={(delayMs) => change({ delayMs })}
      />
      {Object.entries(FAULTS).map(([name, label]) => (
        <Tick
          key={name}
          label={label}
          isOn={switches[name]}
          onChange={(isOn) => change({ [name]: isOn })}
        />
      ))}
    </section>
  );
}
