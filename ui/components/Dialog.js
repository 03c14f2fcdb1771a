import { Modal } from 'react-native';
import styled from 'styled-components/native';
import { ink, space } from '../theme';
import Label from './Label';
import { Card, Wrap } from './layout';

/** A question over the screen. Render it only while it is open. */
export default function Dialog({ title, text, actions, onClose, children }) {
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Scrim behavior="padding">
        <Middle>
          <Panel $gap={space.edge}>
            <Label variant="section" role="heading">
              {title}
            </Label>
            {text && <Label tone="muted">{text}</Label>}
            {children}
            <Actions>{actions}</Actions>
          </Panel>
        </Middle>
      </Scrim>
    </Modal>
  );
}

const Scrim = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${ink.scrim};
`;

const Middle = styled.ScrollView.attrs({
  contentContainerStyle: { flexGrow: 1, justifyContent: 'center', padding: space.gutter },
  keyboardShouldPersistTaps: 'handled',
})``;

const Panel = styled(Card)`
  width: 100%;
  max-width: 358px;
  align-self: center;
`;

const Actions = styled(Wrap)`
  justify-content: flex-end;
  margin-top: ${space.hair}px;
`;
