import { useServices } from '../../services/ServicesContext';
import { MAX_FOCUS_OPACITY, useSetting } from '../../services/settings';
import ChoiceChips from '../../ui/components/ChoiceChips';
import Label from '../../ui/components/Label';
import { Grow, Row } from '../../ui/components/layout';
import Section from '../../ui/components/Section';
import Slider from '../../ui/components/Slider';
import ShapeChoices from './ShapeChoices';

const MODES = [
  { value: 'off', label: 'Off' },
  { value: 'darken', label: 'Darken' },
  { value: 'fade', label: 'Fade' },
];
const STEP_PERCENT = 5;

export default function FocusSection({ onShow }) {
  const { settings } = useServices();
  const mode = useSetting('focusMode');
  const percent = Math.round(100 * useSetting('focusOpacity'));
  return (
    <Section title="Shape focus">
      <ChoiceChips
        label="Outside the shape"
        choices={MODES}
        value={mode}
        onChange={(focusMode) => settings.setState({ focusMode })}
      />
      {mode !== 'off' && (
        <>
          <ShapeChoices onShow={onShow} />
          <Row>
            <Label>Opacity</Label>
            <Grow>
              <Slider
                label="Opacity"
                value={percent}
                min={0}
                max={100 * MAX_FOCUS_OPACITY}
                step={STEP_PERCENT}
                onChange={(value) => settings.setState({ focusOpacity: Math.round(value) / 100 })}
              />
            </Grow>
            <Label variant="label">{percent}%</Label>
          </Row>
        </>
      )}
    </Section>
  );
}
