import Label from '../../ui/components/Label';
import { Grow, Row } from '../../ui/components/layout';
import Spinner from '../../ui/components/Spinner';
import useQuantities from '../../ui/hooks/useQuantities';
import { coordinateText } from '../../ui/quantities';

export default function OutlookHeading({ outlook: { place, clock, elevationM }, day, isLoading }) {
  const { height } = useQuantities();
  const heightM = place.ele ?? elevationM;
  const zones = new Set([day.span[0], day.span[1] - 1].map(clock.offsetText));
  const details = [
    coordinateText(place),
    heightM !== null && height(heightM),
    [...zones].join(', then '),
  ];
  return (
    <Row>
      <Grow>
        <Label variant="screen" role="heading" numberOfLines={2}>
          {place.name}
        </Label>
        <Label variant="secondary" tone="muted">
          {details.filter((detail) => detail && detail !== place.name).join(' · ')}
        </Label>
      </Grow>
      {isLoading && <Spinner $isInline />}
    </Row>
  );
}
