import useOffline from '../../services/useOffline';
import Banner from '../../ui/components/Banner';
import Button from '../../ui/components/Button';
import { compassText } from '../skyWords';

/** Says what is not known about the terrain, and why. */
export default function TerrainBanner({ skyline, query }) {
  const isOffline = useOffline();
  if (query.isLoading) return null;
  if (!query.data) {
    const cause = isOffline
      ? 'You’re offline, and this horizon isn’t on the phone yet.'
      : 'The horizon could not be loaded.';
    return (
      <Banner icon="cloud-offline-outline" text={`${cause} Only plain times are known.`}>
        <Button kind="plain" label="Retry" onPress={() => query.refetch()} />
      </Banner>
    );
  }
  if (!skyline) {
    return (
      <Banner
        icon="material:terrain"
        text="There is no terrain data here, so only plain times are known. Hills may hide the sun for longer."
      />
    );
  }
  const gaps = skyline.ridges.filter((ridge) => ridge.isPartial);
  if (gaps.length === 0) return null;
  const directions = [...new Set(gaps.map((ridge) => compassText(ridge.azimuth)))].join(', ');
  return (
    <Banner
      icon="material:terrain"
      text={`Some terrain data is missing to the ${directions}. The skyline may be higher there.`}
    />
  );
}
