import { MIN_WAYPOINTS } from '@tarnway/core/routing/routeRequest';
import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import Button from '../../ui/components/Button';
import Dialog from '../../ui/components/Dialog';
import { suggestName } from '../draft';

/**
 * `planWith(edit)` changes the draft from outside the planner, and calls `onPlanned`. A whole plan
 * may be days old and is out of sight there, so render `dialog`, which asks whether to keep it.
 */
export default function usePlanWith(onPlanned) {
  const { planner } = useServices();
  const [asked, setAsked] = useState(null);
  const handleClose = () => setAsked(null);

  function apply(...edits) {
    setAsked(null);
    for (const edit of edits) edit();
    onPlanned();
  }

  return {
    planWith(edit) {
      const draft = planner.draft.getState();
      if (draft.waypoints.length < MIN_WAYPOINTS) apply(edit);
      else setAsked({ edit, name: suggestName(draft) });
    },
    dialog: asked && (
      <Dialog
        title="You have an unsaved plan"
        text={`Add this place to “${asked.name}”, or replace that plan with a new one?`}
        actions={
          <>
            <Button kind="plain" label="Cancel" onPress={handleClose} />
            <Button
              kind="secondary"
              label="Replace"
              onPress={() => apply(planner.startOver, asked.edit)}
            />
            <Button label="Add" onPress={() => apply(asked.edit)} />
          </>
        }
        onClose={handleClose}
      />
    ),
  };
}
