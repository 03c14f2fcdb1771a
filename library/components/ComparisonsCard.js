import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { comparisonsOf } from '../../services/comparisons';
import { useServices } from '../../services/ServicesContext';
import ActionRow from '../../ui/components/ActionRow';
import { Card } from '../../ui/components/layout';
import Section from '../../ui/components/Section';
import ShortList from '../../ui/components/ShortList';
import useQuantities from '../../ui/hooks/useQuantities';
import { percentText, timeDeltaText } from '../../ui/quantities';

/** The stored comparisons of a route or track. Figures of a route that has changed are held back. */
export default function ComparisonsCard({ kind, id }) {
  const navigation = useNavigation();
  const services = useServices();
  const { distance } = useQuantities();
  const routes = useStore(services.routes.store).records;
  const tracks = useStore(services.tracks.store).records;
  const comparisons = comparisonsOf(useStore(services.comparisons.store).records, kind, id)
    .filter(({ routeId, trackId }) => routes.has(routeId) && tracks.has(trackId))
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  if (comparisons.length === 0) return null;

  const figuresText = ({ coveragePct, meanDevM, timeDeltaS }) =>
    [
      `${percentText(coveragePct)} covered`,
      `${distance(meanDevM)} off`,
      ...(timeDeltaS === null ? [] : [timeDeltaText(timeDeltaS)]),
    ].join(' · ');

  function renderComparison(comparison) {
    const { routeId, trackId } = comparison;
    const isCurrent = comparison.routeUpdatedAt === routes.get(routeId).updatedAt;
    return (
      <ActionRow
        key={comparison.id}
        icon="git-compare-outline"
        label={(kind === 'routes' ? tracks.get(trackId) : routes.get(routeId)).name}
        hint={isCurrent ? figuresText(comparison) : 'The route has changed. Compare again.'}
        onPress={() => navigation.navigate('Compare', { routeId, trackId })}
      />
    );
  }

  return (
    <Card>
      <Section title="Comparisons">
        <ShortList items={comparisons} renderItem={renderComparison} />
      </Section>
    </Card>
  );
}
