import Label from '../../ui/components/Label';
import Sheet from '../../ui/components/Sheet';
import Spinner from '../../ui/components/Spinner';
import useRecorder from '../hooks/useRecorder';
import DiscardButton from './DiscardButton';
import SaveSheet from './SaveSheet';

/** What Stop opens: the save sheet, once there is something to save. */
export default function StopSheet({ isOpen, onSaved, onClose }) {
  const figures = useRecorder('figures');
  if (figures?.pointCount > 0) {
    return <SaveSheet isOpen={isOpen} figures={figures} onSaved={onSaved} onClose={onClose} />;
  }
  if (!isOpen) return null;
  return figures ? (
    <Sheet title="Nothing to save yet" onClose={onClose}>
      <Label tone="muted">
        No GPS position has been recorded. Close this and resume under open sky, or discard it.
      </Label>
      <DiscardButton />
    </Sheet>
  ) : (
    <Sheet title="Measuring your track" onClose={onClose}>
      <Spinner />
    </Sheet>
  );
}
