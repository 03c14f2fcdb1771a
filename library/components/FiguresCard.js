import Banner from '../../ui/components/Banner';
import { Card } from '../../ui/components/layout';
import Spinner from '../../ui/components/Spinner';
import { space } from '../../ui/theme';
import useHeights from '../hooks/useHeights';
import HeightsChart from './HeightsChart';
import RouteProfile from './RouteProfile';
import TrackFigures from './TrackFigures';

export default function FiguresCard({ kind, item, isUnreadable, onScrub }) {
  const heights = useHeights(item);
  if (isUnreadable) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        title="Its points can’t be read"
        text="Their file is damaged or missing. If you have a backup, delete this and restore it."
      />
    );
  }
  if (!item) return <Spinner />;
  return (
    <Card $gap={space.edge}>
      {kind === 'routes' ? (
        <RouteProfile route={item} heights={heights} onScrub={onScrub} />
      ) : (
        <>
          <HeightsChart heights={heights} onScrub={onScrub} />
          <TrackFigures track={item} climb={heights?.climb} />
        </>
      )}
    </Card>
  );
}
