import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import RoundButton from '../../ui/components/RoundButton';
import useInterruptedPick from '../hooks/useInterruptedPick';

const USUAL = { icon: 'camera-outline', label: 'Your photos' };
const FAILED = { icon: 'camera', tone: 'danger', label: 'Your photos: an upload failed' };

export default function PhotosButton({ onPress }) {
  useInterruptedPick();
  const hasFailed = useStore(useServices().ownPhotos.store, ({ records }) =>
    [...records.values()].some(({ status }) => status === 'failed'),
  );
  return <RoundButton {...(hasFailed ? FAILED : USUAL)} onPress={onPress} />;
}
