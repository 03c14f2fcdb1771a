import styled from 'styled-components/native';
import { arrivalText } from '../../guidance/directions';
import { useServices } from '../../services/ServicesContext';
import Label from '../../ui/components/Label';
import { Card, Grow, Row } from '../../ui/components/layout';
import ProgressBar from '../../ui/components/ProgressBar';
import useQuantities from '../../ui/hooks/useQuantities';
import { floating, space } from '../../ui/theme';
import { driveLeftText, isDelayed } from '../words';
import CarButton from './CarButton';

/** End asks no question, since a driver has only one tap to spare. */
export default function TripBar({ drive }) {
  const { dashboard, drivers } = useServices();
  const { outlook } = drive;
  const share = outlook.atM / (outlook.atM + outlook.remainingM) || 0;
  return (
    <Frame style={floating}>
      <ProgressBar label="Progress along the route" share={share} />
      <Row>
        <Grow>
          <Label variant="section" role="heading" maxFontSizeMultiplier={1.3}>
            Arrive {arrivalText(drive, drivers.now())}
          </Label>
          <Label tone={isDelayed(outlook) ? 'danger' : 'muted'} maxFontSizeMultiplier={1.3}>
            {driveLeftText(outlook, useQuantities())}
          </Label>
        </Grow>
        <CarButton kind="danger" label="End" onPress={dashboard.actions.end} />
      </Row>
    </Frame>
  );
}

const Frame = styled(Card)`
  padding: ${space.edge}px;
`;
