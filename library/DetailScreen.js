import { useLayoutEffect } from 'react';
import MapPreviewCard from '../map/components/MapPreviewCard';
import useScrubbedPlace from '../map/hooks/useScrubbedPlace';
import SavedLineLayer from '../map/layers/SavedLineLayer';
import ScrubLayer from '../map/layers/ScrubLayer';
import useSavedLine from '../services/useSavedLine';
import { ScrollPage } from '../ui/components/layout';
import { KIND_LOOKS } from '../ui/route/kindLooks';
import LineGoneState from '../ui/route/LineGoneState';
import UnroutedBanner from '../ui/route/UnroutedBanner';
import ActionsCard from './components/ActionsCard';
import ComparisonsCard from './components/ComparisonsCard';
import DetailButtons from './components/DetailButtons';
import DetailHeading from './components/DetailHeading';
import FactsCard from './components/FactsCard';
import FiguresCard from './components/FiguresCard';
import FollowButtons from './components/FollowButtons';

/** One saved route or track. Its params are `{kind, id}`. */
export default function DetailScreen({ navigation, route }) {
  const { kind, id } = route.params;
  const line = { kind, ...useSavedLine(kind, id) };
  const { summary, item } = line;
  const scrubbed = useScrubbedPlace();

  useLayoutEffect(
    () => navigation.setOptions({ title: KIND_LOOKS[kind].title }),
    [navigation, kind],
  );

  if (!summary) return <LineGoneState />;
  return (
    <ScrollPage key={id}>
      <DetailHeading {...line} />
      <MapPreviewCard
        bbox={summary.bbox}
        onExpand={() => navigation.navigate('LineMap', { kind, id })}
      >
        <SavedLineLayer kind={kind} item={item} />
        <ScrubLayer scrubbed={scrubbed} />
      </MapPreviewCard>
      <UnroutedBanner legs={item?.legs} />
      {item?.distanceM > 0 && <FollowButtons kind={kind} item={item} />}
      <FiguresCard {...line} onScrub={scrubbed.set} />
      {item && <DetailButtons kind={kind} item={item} />}
      <ComparisonsCard kind={kind} id={id} />
      <ActionsCard {...line} />
      {item && <FactsCard route={item} />}
    </ScrollPage>
  );
}
