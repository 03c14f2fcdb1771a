import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import useOpenPlace from './useOpenPlace';

/** Shows the `place` that another screen navigates here with. */
export default function usePlaceParam(home) {
  const navigation = useNavigation();
  const place = useRoute().params?.place;
  const { goTo } = useOpenPlace(home);
  const handlePlace = useEffectEvent(() => {
    goTo(place);
    navigation.setParams({ place: undefined });
  });
  useEffect(() => {
    if (place) handlePlace();
  }, [place]);
}
