import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../services/ServicesContext';
import useRegion from '../../services/useRegion';

const REGION_ZOOM = 13;

/**
 * Makes a map carry on where the user last looked, across screens and restarts. A region that is
 * new to the app opens at its centre. Returns props for the OutdoorMap.
 */
export default function useRememberedView(mapRef) {
  const { lastView } = useServices();
  const region = useRegion();
  const isFocused = useIsFocused();

  useFocusEffect(
    useCallback(() => {
      if (region && region.name !== lastView.getState().regionName) {
        const camera = { center: region.center, zoom: REGION_ZOOM };
        lastView.setState({ camera, regionName: region.name });
      }
      mapRef.current.move(lastView.getState().camera, 0);
    }, [lastView, mapRef, region]),
  );

  return {
    ref: mapRef,
    initialCamera: lastView.getState().camera,
    onSettle: ({ center, zoom }) => isFocused && lastView.setState({ camera: { center, zoom } }),
  };
}
