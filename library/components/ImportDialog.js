import Button from '../../ui/components/Button';
import Dialog from '../../ui/components/Dialog';
import ProgressBar from '../../ui/components/ProgressBar';
import { countText } from '../../ui/quantities';
import { MAX_BOOKMARKS } from '../gpxImport';

/** Each step of an import. All are one Dialog, since iOS can't open one while another closes. */
export default function ImportDialog({ fileName, share, question, refusal, onAnswer, onCancel }) {
  const cancel = <Button kind="plain" label="Cancel" onPress={onCancel} />;

  if (refusal) {
    const close = <Button label="OK" onPress={onCancel} />;
    return (
      <Dialog title="Nothing was imported" text={refusal} actions={close} onClose={onCancel} />
    );
  }
  if (question) {
    return (
      <Dialog
        title={`This file has ${countText(question.count, 'waypoint')}`}
        text={
          question.isTooMany
            ? `They don’t fit: an import may bring you up to ${countText(MAX_BOOKMARKS, 'bookmark')}.`
            : 'Each would become a bookmark on your map.'
        }
        actions={
          <>
            {cancel}
            <Button kind="secondary" label="Skip them" onPress={() => onAnswer(false)} />
            {!question.isTooMany && <Button label="Import all" onPress={() => onAnswer(true)} />}
          </>
        }
        onClose={onCancel}
      />
    );
  }
  return (
    <Dialog title="Importing" text={fileName} actions={cancel} onClose={onCancel}>
      <ProgressBar label="Importing" share={share} />
    </Dialog>
  );
}
