import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import LocationNeededDialog from '../components/LocationNeededDialog';

const EXPLAINERS = {
  approximate: {
    title: 'Precise location is off',
    need: 'your exact position, and an approximate one can be kilometres out. Turn on precise location',
  },
  denied: { title: 'Location is off', need: 'your location. Allow it' },
};

/**
 * `require()` asks for the precise location if need be, and answers whether it is allowed. Render
 * `dialog`, which explains a refusal and opens with `purpose`, such as "To record a track".
 */
export default function usePreciseLocation(purpose) {
  const { position } = useServices();
  const [explainer, setExplainer] = useState(null);

  return {
    async require() {
      if ((await position.checkPermission()) === 'precise') return true;
      const permission = await position.askPermission();
      if (permission !== 'precise') setExplainer(EXPLAINERS[permission] ?? EXPLAINERS.denied);
      return permission === 'precise';
    },

    dialog: explainer && (
      <LocationNeededDialog
        title={explainer.title}
        text={`${purpose}, Tarnway needs ${explainer.need} in the phone’s settings.`}
        onClose={() => setExplainer(null)}
      />
    ),
  };
}
