import styled from 'styled-components/native';
import { color } from '../theme';
import Button from './Button';
import Dialog from './Dialog';

/** Long work that is `share` (0 to 1) done. Render it only while the work runs. */
export default function ProgressDialog({ title, text, share, onCancel }) {
  const percent = Math.round(100 * share);
  const actions = <Button kind="plain" label="Cancel" onPress={onCancel} />;
  return (
    <Dialog title={title} text={text} actions={actions} onClose={onCancel}>
      <Groove
        role="progressbar"
        accessible
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Done style={{ width: `${percent}%` }} />
      </Groove>
    </Dialog>
  );
}

const Groove = styled.View`
  height: 6px;
  overflow: hidden;
  border-radius: 3px;
  background-color: ${color('border')};
`;

const Done = styled.View`
  height: 100%;
  background-color: ${color('accent')};
`;
