import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/settings';
import ChoiceChips from '../../ui/components/ChoiceChips';
import RoundButton from '../../ui/components/RoundButton';
import { VOICE_CHOICES } from '../../ui/voiceChoices';

/** Shows the voice setting, and opens into its three choices. */
export default function VoiceButton() {
  const { settings } = useServices();
  const voice = useSetting('voice');
  const [isOpen, setIsOpen] = useState(false);

  function handleChange(chosen) {
    settings.setState({ voice: chosen });
    setIsOpen(false);
  }

  if (isOpen) {
    return (
      <ChoiceChips label="Voice" choices={VOICE_CHOICES} value={voice} onChange={handleChange} />
    );
  }
  const { icon, label } = VOICE_CHOICES.find(({ value }) => value === voice);
  return <RoundButton icon={icon} label={`Voice: ${label}`} onPress={() => setIsOpen(true)} />;
}
