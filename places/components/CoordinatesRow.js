import { useServices } from '../../services/ServicesContext';
import IconButton from '../../ui/components/IconButton';
import NoteRow from '../../ui/components/NoteRow';
import useQuantities from '../../ui/hooks/useQuantities';
import { coordinateText } from '../../ui/quantities';

export default function CoordinatesRow({ place }) {
  const { drivers, notices } = useServices();
  const { height } = useQuantities();
  const coordinates = coordinateText(place);

  function handleShare() {
    const lines = [
      place.name !== coordinates && place.name,
      coordinates,
      place.ele != null && `Height ${height(place.ele)}`,
    ];
    drivers
      .shareText(lines.filter(Boolean).join('\n'))
      .catch(() => notices.warn('This place could not be shared.'));
  }

  return (
    <NoteRow icon="location-outline" title={coordinates}>
      <IconButton icon="share-outline" tone="accent" label="Share" onPress={handleShare} />
    </NoteRow>
  );
}
