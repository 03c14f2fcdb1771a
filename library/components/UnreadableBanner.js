import Banner from '../../ui/components/Banner';
import { countText } from '../../ui/quantities';
import { KIND_LOOKS } from '../../ui/route/kindLooks';

export default function UnreadableBanner({ kind, count }) {
  if (count === 0) return null;
  return (
    <Banner
      icon="warning-outline"
      title={`${countText(count, KIND_LOOKS[kind].noun)} can’t be read`}
      text="The data is damaged or from a newer Tarnway, and is kept as it is. Try updating the app."
    />
  );
}
