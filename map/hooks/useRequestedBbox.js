import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

/** Fits the map, once, to a `bbox` param of its screen. Call it after useRememberedView. */
export default function useRequestedBbox(mapRef, clearance) {
  const navigation = useNavigation();
  const bbox = useRoute().params?.bbox;
  useFocusEffect(
    useCallback(() => {
      if (!bbox) return;
      mapRef.current.fit(bbox, clearance);
      navigation.setParams({ bbox: undefined });
    }, [bbox, clearance, mapRef, navigation]),
  );
}
