import { useState } from 'react';
import Banner from '../../ui/components/Banner';
import Button from '../../ui/components/Button';
import ConfirmDialog from '../../ui/components/ConfirmDialog';
import IconButton from '../../ui/components/IconButton';
import Label from '../../ui/components/Label';
import { Column, Grow, Row } from '../../ui/components/layout';
import ProgressBar from '../../ui/components/ProgressBar';
import { faultText, progressText } from '../areaWords';
import useAreaAction from '../hooks/useAreaAction';

/** Whatever an area still needs: its download with the controls for it, or its repair. */
export default function AreaProgress({ area: { id, name, held, download, state, fault } }) {
  const act = useAreaAction(id);
  const [isCancelling, setIsCancelling] = useState(false);

  function handleCancel() {
    setIsCancelling(false);
    act('cancel');
  }

  if (state === 'ready') return null;
  if (state === 'damaged') {
    return (
      <Banner
        tone="danger"
        icon="alert-circle"
        text="Some of its files are damaged or missing. Repair it before you rely on it."
      >
        <Button kind="plain" label="Repair" onPress={() => act('renew')} />
      </Banner>
    );
  }
  return (
    <Column>
      {state === 'stopped' && <Banner tone="danger" icon="alert-circle" text={faultText(fault)} />}
      <Row>
        <Grow>
          <Column>
            <Label variant="secondary">{progressText(download)}</Label>
            <ProgressBar label={`Download of ${name}`} share={download.share} />
          </Column>
        </Grow>
        {['paused', 'stopped'].includes(state) ? (
          <Button kind="secondary" label="Resume" onPress={() => act('resume')} />
        ) : (
          <Button kind="secondary" label="Pause" onPress={() => act('pause')} />
        )}
        <IconButton
          icon="close"
          tone="muted"
          label="Cancel the download"
          onPress={() => setIsCancelling(true)}
        />
      </Row>
      {isCancelling && (
        <ConfirmDialog
          title="Discard this download?"
          text={held ? 'The area stays on your phone.' : 'What has arrived so far is deleted.'}
          action="Discard"
          onConfirm={handleCancel}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Column>
  );
}
