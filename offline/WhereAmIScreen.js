import { useEffect } from 'react';
import { useStore } from 'zustand';
import useLivePosition from '../map/hooks/useLivePosition';
import { canLocate } from '../services/position';
import { useServices } from '../services/ServicesContext';
import EmptyState from '../ui/components/EmptyState';
import { ScrollPage } from '../ui/components/layout';
import Spinner from '../ui/components/Spinner';
import PermissionBanner from './components/PermissionBanner';
import PositionReport from './components/PositionReport';

/** The position, to read out or send to rescuers. It needs only the GPS. */
export default function WhereAmIScreen() {
  const { position } = useServices();
  const fix = useLivePosition();
  const permission = useStore(position.store, (state) => state.permission);

  useEffect(() => {
    if (permission === 'unasked') position.askPermission();
  }, [permission, position]);

  return (
    <ScrollPage>
      <PermissionBanner permission={permission} />
      {fix && <PositionReport fix={fix} />}
      {!fix && canLocate(permission) && (
        <EmptyState
          icon="material:location-searching"
          title="Finding you…"
          text="GPS needs no network, but without one it can take a few minutes. Check that location is on, and find open sky."
        >
          <Spinner $isInline />
        </EmptyState>
      )}
    </ScrollPage>
  );
}
