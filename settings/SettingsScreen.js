import { ScrollPage } from '../ui/components/layout';
import { VOICE_CHOICES } from '../ui/voiceChoices';
import AboutCard from './components/AboutCard';
import BackupCard from './components/BackupCard';
import DisplayNameCard from './components/DisplayNameCard';
import NoSignalCard from './components/NoSignalCard';
import SettingCard from './components/SettingCard';
import StorageCard from './components/StorageCard';

const UNITS = [
  { value: 'metric', label: 'Metric', hint: 'Kilometres, metres and km/h.' },
  { value: 'imperial', label: 'Imperial', hint: 'Miles, feet and mph.' },
];

export default function SettingsScreen() {
  return (
    <ScrollPage>
      <NoSignalCard />
      <DisplayNameCard />
      <SettingCard name="units" title="Units" choices={UNITS} />
      <SettingCard name="voice" title="Voice and beeps" choices={VOICE_CHOICES} />
      <BackupCard />
      <StorageCard />
      <AboutCard />
    </ScrollPage>
  );
}
