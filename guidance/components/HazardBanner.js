import Banner from '../../ui/components/Banner';
import useQuantities from '../../ui/hooks/useQuantities';
import { timeDeltaText } from '../../ui/quantities';
import { countdownText } from '../directions';

const SPOT_M = 10;

/** The outlook's hazard, if it has one. */
export default function HazardBanner({ outlook: { hazard, atM } }) {
  const quantities = useQuantities();
  if (!hazard) return null;
  const leftM = Math.min(hazard.lengthM, hazard.atM + hazard.lengthM - atM);
  const facts = [
    hazard.inM < SPOT_M ? 'Here' : `In ${countdownText(hazard.inM, quantities)}`,
    leftM >= SPOT_M && `for ${countdownText(leftM, quantities)}`,
    hazard.delayS > 0 && timeDeltaText(hazard.delayS),
  ];
  return <Banner icon="warning" title={hazard.text} text={facts.filter(Boolean).join(', ')} />;
}
