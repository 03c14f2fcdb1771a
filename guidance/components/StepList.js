import { stepText } from '@tarnway/core/following/words';
import { memo, useState } from 'react';
import Button from '../../ui/components/Button';
import FactRow from '../../ui/components/FactRow';
import Icon from '../../ui/components/Icon';
import { Column } from '../../ui/components/layout';
import Section from '../../ui/components/Section';
import useQuantities from '../../ui/hooks/useQuantities';
import { space } from '../../ui/theme';
import { countdownText, stepIcon } from '../directions';

const PAGE_SIZE = 25;

/** The steps from `firstIndex` on. A long line has thousands, so they come a page at a time. */
function StepList({ steps, firstIndex, atM }) {
  const quantities = useQuantities();
  const [count, setCount] = useState(PAGE_SIZE);
  return (
    <Section title="Steps ahead">
      <Column $gap={space.edge}>
        {steps.slice(firstIndex, firstIndex + count).map((step, offset) => (
          <FactRow
            key={firstIndex + offset}
            mark={<Icon name={stepIcon(step)} size={26} tone={offset === 0 ? 'accent' : 'muted'} />}
            label={stepText(step)}
            value={countdownText(step.atM - atM, quantities)}
          />
        ))}
      </Column>
      {firstIndex + count < steps.length && (
        <Button kind="plain" label="More steps" onPress={() => setCount(count + PAGE_SIZE)} />
      )}
    </Section>
  );
}

export default memo(StepList);
