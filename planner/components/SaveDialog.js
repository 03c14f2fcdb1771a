import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import Button from '../../ui/components/Button';
import Dialog from '../../ui/components/Dialog';
import NotSavedBanner from '../../ui/components/NotSavedBanner';
import TextField from '../../ui/components/TextField';
import useNameField from '../../ui/hooks/useNameField';
import { suggestName } from '../draft';
import useSavePlan from '../hooks/useSavePlan';

export default function SaveDialog({ draft, plan, onSaved, onClose }) {
  const { routes, planner } = useServices();
  const original = useStore(routes.store, (state) => state.records.get(draft.routeId));
  const { field, withName } = useNameField(original?.name ?? suggestName(draft));
  const saving = useSavePlan(draft, plan.route);
  const isBusy = saving.isPending || !plan.isSettled;

  function handleSuccess() {
    onClose();
    onSaved();
    planner.startOver();
  }

  const save = (replaced) =>
    withName((name) => !isBusy && saving.mutate({ name, replaced }, { onSuccess: handleSuccess }));
  const actions = (
    <>
      <Button kind="plain" label="Cancel" onPress={onClose} />
      {original && (
        <Button kind="secondary" label="Save a copy" disabled={isBusy} onPress={save()} />
      )}
      <Button
        label={original ? 'Replace' : 'Save route'}
        isBusy={isBusy}
        onPress={save(original)}
      />
    </>
  );

  return (
    <Dialog
      title={original ? 'Save your changes' : 'Save this route'}
      actions={actions}
      onClose={onClose}
    >
      <TextField {...field} autoFocus onSubmitEditing={original ? undefined : save()} />
      {saving.isError && <NotSavedBanner kept="plan" />}
    </Dialog>
  );
}
