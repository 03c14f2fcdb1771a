import { useServices } from '../../services/ServicesContext';
import Button from '../../ui/components/Button';

/** Shows for a photo whose upload has failed. */
export default function RetryButton({ photo }) {
  const { ownPhotos, notices } = useServices();
  if (photo.status !== 'failed') return null;
  const handleRetry = () =>
    ownPhotos
      .retry(photo.id)
      .catch(() => notices.warn('It could not be queued. Is the phone full?'));
  return <Button kind="secondary" icon="refresh" label="Retry" onPress={handleRetry} />;
}
