import { ScrollPage } from '../ui/components/layout';
import AboutCard from './components/AboutCard';
import BackupCard from './components/BackupCard';
import DisplayNameCard from './components/DisplayNameCard';
import SettingCard from './components/SettingCard';
import StorageCard from './components/StorageCard';

const UNITS = [
  { value: 'metric', label: 'Metric', hint: 'Kilometres, metres and km/h.' },
  { value: 'imperial', label: 'Imperial', hint: 'Miles, feet and mph.' },
];

const VOICES = [
  { value: 'on', label: 'On', hint: 'Guidance speaks and beeps.' },
  { value: 'voiceOnly', label: 'Voice only', hint: 'Guidance speaks, with no beeps.' },
  { value: 'off', label: 'Off', hint: 'Guidance is silent.' },
];

export default function SettingsScreen() {
  return (
    <ScrollPage>
      <DisplayNameCard />
      <SettingCard name="units" title="Units" choices={UNITS} />
      <SettingCard name="voice" title="Voice and beeps" choices={VOICES} />
      <BackupCard />
      <StorageCard />
      <AboutCard />
    </ScrollPage>
  );
}
