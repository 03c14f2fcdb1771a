import { useMemo } from 'react';
import { useServices } from '../../services/ServicesContext';
import ElevationChart from '../../ui/chart/ElevationChart';
import { Column } from '../../ui/components/layout';
import ProgressBar from '../../ui/components/ProgressBar';
import Sheet from '../../ui/components/Sheet';
import useQuantities from '../../ui/hooks/useQuantities';
import { space } from '../../ui/theme';
import { arrivalText, leftText } from '../directions';
import EndButton from './EndButton';
import StepList from './StepList';
import SuppliesRow from './SuppliesRow';

const TURN_CARD_IN_VIEW = 148;
const CHART_HEIGHT = 44;
/** The list of steps is drawn again only after this far. */
const LIST_STEP_M = 5;

function titleOf(state, nowMs) {
  if (state.status === 'arrived') return 'You have arrived';
  // An arrival time would leave out the way to the route.
  if (state.outlook.isBeforeStart && state.outlook.wayBack) return 'Not on the route yet';
  return `Arrive ${arrivalText(state, nowMs)}`;
}

export default function ProgressSheet({ state, peekHeight }) {
  const { status, route, steps, outlook } = state;
  const { drivers } = useServices();
  const quantities = useQuantities();
  const lines = useMemo(() => [route.geometry], [route.geometry]);
  const { atM, remainingM, stepIndex } = outlook;
  const hasArrived = status === 'arrived';
  return (
    <Sheet
      peekHeight={peekHeight}
      leftInView={TURN_CARD_IN_VIEW}
      title={titleOf(state, drivers.now())}
      subtitle={hasArrived ? 'Guidance is over' : leftText(outlook, quantities)}
      action={<EndButton hasArrived={hasArrived} />}
    >
      <Column $gap={space.edge}>
        <ProgressBar label="Progress along the route" share={atM / (atM + remainingM) || 0} />
        <SuppliesRow route={route} atM={atM} />
        <ElevationChart lines={lines} height={CHART_HEIGHT} markedM={atM} />
      </Column>
      {!hasArrived && (
        <StepList steps={steps} firstIndex={stepIndex} atM={atM - (atM % LIST_STEP_M)} />
      )}
    </Sheet>
  );
}
