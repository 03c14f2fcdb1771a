import { useServices } from '../../services/ServicesContext';
import Banner from '../../ui/components/Banner';
import Button from '../../ui/components/Button';
import useRecorder from '../hooks/useRecorder';

export default function UnstoredBanner() {
  const { recorder } = useServices();
  if (!useRecorder('hasUnstored')) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title="The phone is full"
      text="Free some space, and keep Tarnway running. The newest part of your track is not stored yet."
    >
      <Button kind="plain" label="Retry" onPress={recorder.storeAgain} />
    </Banner>
  );
}
