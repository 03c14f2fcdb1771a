import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/settings';
import ChoiceChips from '../../ui/components/ChoiceChips';
import { Card } from '../../ui/components/layout';
import Section from '../../ui/components/Section';
import HintLabel from './HintLabel';

/** One setting and its `choices`, each with a `hint` that says what it does. */
export default function SettingCard({ name, title, choices }) {
  const { settings } = useServices();
  const value = useSetting(name);
  const handleChange = (chosen) => settings.setState({ [name]: chosen });
  return (
    <Card>
      <Section title={title}>
        <ChoiceChips label={title} choices={choices} value={value} onChange={handleChange} />
        <HintLabel>{choices.find((choice) => choice.value === value).hint}</HintLabel>
      </Section>
    </Card>
  );
}
