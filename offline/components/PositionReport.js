import { useServices } from '../../services/ServicesContext';
import Banner from '../../ui/components/Banner';
import Button from '../../ui/components/Button';
import Label from '../../ui/components/Label';
import { Card, Wrap } from '../../ui/components/layout';
import useEverySecond from '../../ui/hooks/useEverySecond';
import useQuantities from '../../ui/hooks/useQuantities';
import { durationText, UNKNOWN } from '../../ui/quantities';
import { space } from '../../ui/theme';
import { degreesText, measuredText, minutesText, positionMessage } from '../positionWords';
import LargeFigure from './LargeFigure';

const OLD_AFTER_S = 60;

export default function PositionReport({ fix }) {
  const { drivers, notices } = useServices();
  const quantities = useQuantities();
  useEverySecond();
  const ageS = (drivers.now() - fix.timeMs) / 1000;
  const accuracy = fix.accuracyM == null ? UNKNOWN : `±${quantities.distance(fix.accuracyM)}`;

  const handleShare = () =>
    drivers
      .shareText(positionMessage(fix, quantities))
      .catch(() => notices.warn('Your position could not be shared.'));

  return (
    <>
      {ageS > OLD_AFTER_S && (
        <Banner
          icon="time-outline"
          title={`This position is ${durationText(ageS)} old`}
          text="If you have moved since, wait under open sky for a new one."
        />
      )}
      <Card $gap={space.gutter}>
        <LargeFigure label="Latitude" value={degreesText(fix.lat, 'NS')} />
        <LargeFigure label="Longitude" value={degreesText(fix.lon, 'EW')} />
        <Wrap $gap={space.section}>
          <LargeFigure label="Altitude" value={quantities.height(fix.ele)} />
          <LargeFigure label="Accuracy" value={accuracy} />
        </Wrap>
        <Label variant="secondary" tone="muted">
          {measuredText(fix)}. Decimal degrees, WGS 84.
        </Label>
      </Card>
      <Button label="Share my position" icon="share-outline" onPress={handleShare} />
      <Card>
        <LargeFigure
          variant="screen"
          label="In degrees and minutes"
          value={`${minutesText(fix.lat, 'NS')}\n${minutesText(fix.lon, 'EW')}`}
        />
      </Card>
    </>
  );
}
