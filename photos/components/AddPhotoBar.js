import styled from 'styled-components/native';
import { useServices } from '../../services/ServicesContext';
import Button from '../../ui/components/Button';
import ConfirmDialog from '../../ui/components/ConfirmDialog';
import { Wrap } from '../../ui/components/layout';
import { color, readable, space } from '../../ui/theme';
import usePhotoPicking from '../hooks/usePhotoPicking';

/** The camera and gallery buttons. `onPicked` gets a PhotoDraft. */
export default function AddPhotoBar({ onPicked }) {
  const { drivers } = useServices();
  const { pick, busySource, isCameraRefused, dismissRefusal } = usePhotoPicking(onPicked);
  const picking = (source) => ({
    isBusy: busySource === source,
    disabled: Boolean(busySource),
    onPress: () => pick(source),
  });

  function handleOpenSettings() {
    dismissRefusal();
    drivers.location.openSettings();
  }

  return (
    <Frame style={readable}>
      <Wide kind="secondary" icon="images-outline" label="Gallery" {...picking('gallery')} />
      <Wide icon="camera" label="Take photo" {...picking('camera')} />
      {isCameraRefused && (
        <ConfirmDialog
          title="The camera is off"
          text="To take a photo, Tarnway needs the camera. Allow it in the phone’s settings."
          kind="primary"
          action="Open settings"
          onConfirm={handleOpenSettings}
          onClose={dismissRefusal}
        />
      )}
    </Frame>
  );
}

const Frame = styled(Wrap)`
  padding: ${space.edge}px ${space.gutter}px;
  border-top-width: 1px;
  border-color: ${color('border')};
`;

const Wide = styled(Button)`
  flex-grow: 1;
`;
