import { useEffect, useEffectEvent, useState } from 'react';
import { canLocate } from '../../services/position';
import { useServices } from '../../services/ServicesContext';
import LocationNeededDialog from '../components/LocationNeededDialog';
import useLivePosition from './useLivePosition';

const PATIENCE_MS = 15_000;

/**
 * `locate()` asks for the location permission if need be, and calls `onLocate` with the user's
 * place once the GPS knows it. Render `dialog`, which explains a refused permission.
 */
export default function useLocate(onLocate) {
  const { position, notices } = useServices();
  const fix = useLivePosition();
  const [stage, setStage] = useState('idle');

  const finish = useEffectEvent(() => {
    setStage('idle');
    if (fix) onLocate({ lat: fix.lat, lon: fix.lon });
    else notices.warn('No GPS position yet. Check that location is on, and find open sky.');
  });

  useEffect(() => {
    if (stage !== 'waiting') return undefined;
    const timer = setTimeout(() => finish(), fix ? 0 : PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [stage, fix]);

  return {
    hasFix: Boolean(fix),
    isWaiting: stage === 'waiting',

    async locate() {
      const isAllowed =
        canLocate(await position.checkPermission()) || canLocate(await position.askPermission());
      setStage(isAllowed ? 'waiting' : 'refused');
    },

    dialog: stage === 'refused' && (
      <LocationNeededDialog
        text="To know where you are, Tarnway needs your location. Allow it in the phone’s settings."
        onClose={() => setStage('idle')}
      />
    ),
  };
}
