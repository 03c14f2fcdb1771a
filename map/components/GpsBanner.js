import { useServices } from '../../services/ServicesContext';
import Banner from '../../ui/components/Banner';
import Button from '../../ui/components/Button';
import useGpsTrouble from '../hooks/useGpsTrouble';
import usePreciseLocation from '../hooks/usePreciseLocation';

const NOTES = {
  forbidden: {
    tone: 'danger',
    icon: 'material:location-disabled',
    title: 'Precise location is off',
    text: 'Tarnway can’t follow you.',
    action: 'Allow',
  },
  failed: {
    tone: 'danger',
    icon: 'material:location-disabled',
    title: 'GPS did not start',
    text: 'Check that location is on.',
    action: 'Retry',
  },
  silent: {
    icon: 'material:location-searching',
    title: 'Waiting for GPS',
    text: 'Check that location is on, and find open sky.',
  },
  weak: {
    icon: 'material:location-searching',
    title: 'GPS is weak',
    text: 'Positions this vague are left out. Open sky helps.',
  },
};

/** For a screen that holds the background stream: says so while it gives no good fixes. */
export default function GpsBanner() {
  const { fixStream } = useServices();
  const trouble = useGpsTrouble();
  const location = usePreciseLocation('To follow you');
  if (!trouble) return null;
  const { action, ...note } = NOTES[trouble];

  async function handleAction() {
    if (await location.require()) fixStream.refresh();
  }

  return (
    <Banner {...note}>
      {action && <Button kind="plain" label={action} onPress={handleAction} />}
      {location.dialog}
    </Banner>
  );
}
