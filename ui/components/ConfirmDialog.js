import Button from './Button';
import Dialog from './Dialog';

export default function ConfirmDialog({ action, kind = 'danger', isBusy, onConfirm, ...props }) {
  const actions = (
    <>
      <Button kind="plain" label="Cancel" onPress={props.onClose} />
      <Button kind={kind} label={action} isBusy={isBusy} onPress={onConfirm} />
    </>
  );
  return <Dialog actions={actions} {...props} />;
}
