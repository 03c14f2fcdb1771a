import FactRow from '../../ui/components/FactRow';
import IconButton from '../../ui/components/IconButton';
import { Column, Grow, Row } from '../../ui/components/layout';
import Slider from '../../ui/components/Slider';
import useQuantities from '../../ui/hooks/useQuantities';

/** Finer than a finger can slide, which is what the two buttons are for. */
const STEP_COUNT = 1000;

/** Where a track of `lengthM` is cut. */
export default function CutSlider({ label, atM, lengthM, onChange }) {
  const { distance } = useQuantities();
  const step = Math.round((atM / lengthM) * STEP_COUNT);
  const moveTo = (newStep) => onChange((newStep / STEP_COUNT) * lengthM);
  return (
    <Column $gap={0}>
      <FactRow label={label} value={`at ${distance(atM)}`} />
      <Row $gap={0}>
        <IconButton
          icon="remove"
          label={`${label} earlier`}
          disabled={step === 0}
          onPress={() => moveTo(step - 1)}
        />
        <Grow>
          <Slider label={label} value={step} min={0} max={STEP_COUNT} step={1} onChange={moveTo} />
        </Grow>
        <IconButton
          icon="add"
          label={`${label} later`}
          disabled={step === STEP_COUNT}
          onPress={() => moveTo(step + 1)}
        />
      </Row>
    </Column>
  );
}
