import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/settings';
import SwitchRow from '../../ui/components/SwitchRow';
import { LAYER_NAMES } from './layerNames';

/** Switches one name in the `overlays` setting. Its other props are a SwitchRow's. */
export default function OverlayRow({ overlay, disabled, ...props }) {
  const { settings } = useServices();
  const overlays = useSetting('overlays');

  function handleChange(isOn) {
    const others = overlays.filter((name) => name !== overlay);
    settings.setState({ overlays: isOn ? [...others, overlay] : others });
  }

  return (
    <SwitchRow
      label={LAYER_NAMES[overlay]}
      value={!disabled && overlays.includes(overlay)}
      disabled={disabled}
      onChange={handleChange}
      {...props}
    />
  );
}
