import { GRADE_NAMES } from '@tarnway/core/routing/routeAnswer';
import { DEFAULT_OPTIONS } from '@tarnway/core/routing/routeRequest';
import { Fragment, memo } from 'react';
import { useServices } from '../../services/ServicesContext';
import ChoiceChips from '../../ui/components/ChoiceChips';
import Label from '../../ui/components/Label';
import Section from '../../ui/components/Section';
import SwitchRow from '../../ui/components/SwitchRow';
import { gradeText } from '../../ui/route/routeWords';

const SCALES = { maxSacScale: 'sac', maxMtbScale: 'mtb' };
const SWITCHES = {
  viaFerrata: { label: 'Allow via ferratas', hint: 'They need a harness, lanyard and helmet.' },
  avoidUnpaved: { label: 'Avoid unpaved ways' },
};

const gradeChoices = (scale) =>
  Object.entries(GRADE_NAMES[scale]).map(([level, label]) => ({ value: Number(level), label }));

/** The routing choices that an activity has. */
function OptionsSection({ activity, options }) {
  const { planner } = useServices();
  const names = Object.keys(DEFAULT_OPTIONS[activity]);
  if (names.length === 0) return null;

  function renderOption(name) {
    const value = options[name] ?? DEFAULT_OPTIONS[activity][name];
    const handleChange = (chosen) => planner.setOptions({ [name]: chosen });
    const scale = SCALES[name];
    if (!scale)
      return <SwitchRow key={name} {...SWITCHES[name]} value={value} onChange={handleChange} />;
    return (
      <Fragment key={name}>
        <Label tone="muted">Up to {gradeText({ scale, level: value })}</Label>
        <ChoiceChips
          label="Hardest grade"
          choices={gradeChoices(scale)}
          value={value}
          onChange={handleChange}
        />
      </Fragment>
    );
  }

  return <Section title="Options">{names.map(renderOption)}</Section>;
}

export default memo(OptionsSection);
