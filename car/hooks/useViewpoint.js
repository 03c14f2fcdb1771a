import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import useIsInView from '../../ui/hooks/useIsInView';
import { createViewpoint } from '../createViewpoint';

/** The phone's viewpoint, which moves the map of `mapRef`. `setFrame` takes the map's MapFrame. */
export default function useViewpoint() {
  const services = useServices();
  const mapRef = useRef(null);
  const [viewpoint] = useState(() => createViewpoint(services));
  const [frame, setFrame] = useState(null);
  const isFree = useStore(viewpoint.store, (state) => state.isFree);
  const isInView = useIsInView();

  useEffect(
    () =>
      viewpoint.store.subscribe(({ camera, glideMs }, before) => {
        if (camera !== before.camera && glideMs !== null) mapRef.current?.move(camera, glideMs);
      }),
    [viewpoint],
  );
  useEffect(() => (isInView ? viewpoint.open() : undefined), [isInView, viewpoint]);
  useEffect(() => {
    if (frame) viewpoint.resize(frame);
  }, [frame, viewpoint]);

  return { viewpoint, mapRef, frame, setFrame, isFree };
}
