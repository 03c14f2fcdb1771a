import Banner from '../components/Banner';
import { UNROUTED_REASONS } from './routeWords';

/** Says how many legs are straight lines for want of a way, and why. Children are its buttons. */
export default function UnroutedBanner({ legs = [], advice = '', children }) {
  const reasons = legs.flatMap((leg) => UNROUTED_REASONS[leg.unrouted] ?? []);
  if (reasons.length === 0) return null;
  return (
    <Banner
      icon="warning-outline"
      title={
        reasons.length === legs.length
          ? 'Unrouted'
          : `${reasons.length} of ${legs.length} legs unrouted`
      }
      text={`Dashed lines are not trails: ${[...new Set(reasons)].join('; ')}. ${advice}`.trim()}
    >
      {children}
    </Banner>
  );
}
