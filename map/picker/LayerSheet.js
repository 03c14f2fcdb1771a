import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useSetting } from '../../services/settings';
import Button from '../../ui/components/Button';
import Sheet from '../../ui/components/Sheet';
import BaseChoices from './BaseChoices';
import FocusSection from './FocusSection';
import LegendSection from './LegendSection';
import OverlaySection from './OverlaySection';

/** The height of all but the legend. A focus needs more controls. */
const CONTROLS_HEIGHT = { plain: 512, focusing: 660 };
/** Leaves room to watch the map change. */
const LARGEST_SHARE_OF_SCREEN = 0.72;

/** The layer picker. `onShow(bbox)` asks for the map to be moved to the focused shape. */
export default function LayerSheet({ leftInView, onShow, onClose }) {
  const navigation = useNavigation();
  const wanted = CONTROLS_HEIGHT[useSetting('focusMode') === 'off' ? 'plain' : 'focusing'];
  const largest = Math.round(LARGEST_SHARE_OF_SCREEN * useWindowDimensions().height);

  function handleOpenAreas() {
    onClose();
    navigation.navigate('Areas');
  }

  function handleShow(bbox) {
    onClose();
    onShow(bbox);
  }

  return (
    <Sheet
      title="Map layers"
      action={
        <Button
          kind="secondary"
          icon="cloud-download-outline"
          label="Offline"
          aria-label="Offline areas"
          onPress={handleOpenAreas}
        />
      }
      peekHeight={Math.min(wanted, largest)}
      leftInView={leftInView}
      onClose={onClose}
    >
      <BaseChoices />
      <OverlaySection />
      <FocusSection onShow={handleShow} />
      <LegendSection />
    </Sheet>
  );
}
