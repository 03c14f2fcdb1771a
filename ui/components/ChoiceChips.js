import Chip from './Chip';
import { Wrap } from './layout';

/** Chips of which one is chosen. `choices` are `{value, label, icon?}`. */
export default function ChoiceChips({ label, choices, value, onChange }) {
  return (
    <Wrap role="radiogroup" aria-label={label} $gap={6}>
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          label={choice.label}
          icon={choice.icon}
          isChosen={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Wrap>
  );
}
