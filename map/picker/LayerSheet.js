import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useSetting } from '../../services/settings';
import Button from '../../ui/components/Button';
import Sheet from '../../ui/components/Sheet';
import BaseChoices from './BaseChoices';
import FocusSection from './FocusSection';
import LegendSection from './LegendSection';
import OverlaySection from './OverlaySection';

/** On a usual phone, these shares of the screen show all but the legend. A focus has more controls. */
const PEEK_SHARES = { plain: 0.61, focusing: 0.72 };

/** The layer picker. `onShow(bbox)` asks for the map to be moved to the focused shape. */
export default function LayerSheet({ leftInView, onShow, onClose }) {
  const navigation = useNavigation();
  const share = useSetting('focusMode') === 'off' ? PEEK_SHARES.plain : PEEK_SHARES.focusing;
  const peekHeight = Math.round(share * useWindowDimensions().height);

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
      peekHeight={peekHeight}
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
