import Button from './Button';
import Dialog from './Dialog';
import ProgressBar from './ProgressBar';

/**
 * Long work that is `share` (0 to 1) done or, with no `share`, how it ended. One dialog shows both,
 * since iOS can't open one while another closes.
 */
export default function ProgressDialog({ title, text, share, onClose }) {
  const isRunning = share !== undefined;
  const look = isRunning ? { kind: 'plain', label: 'Cancel' } : { label: 'OK' };
  const actions = <Button {...look} onPress={onClose} />;
  return (
    <Dialog title={title} text={text} actions={actions} onClose={onClose}>
      {isRunning && <ProgressBar label={title} share={share} />}
    </Dialog>
  );
}
