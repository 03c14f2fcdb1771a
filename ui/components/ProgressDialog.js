import Button from './Button';
import Dialog from './Dialog';
import ProgressBar from './ProgressBar';

/** Long work that is `share` (0 to 1) done. Render it only while the work runs. */
export default function ProgressDialog({ title, text, share, onCancel }) {
  const actions = <Button kind="plain" label="Cancel" onPress={onCancel} />;
  return (
    <Dialog title={title} text={text} actions={actions} onClose={onCancel}>
      <ProgressBar label={title} share={share} />
    </Dialog>
  );
}
