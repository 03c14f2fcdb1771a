import useOpenPlace from './useOpenPlace';

/** The home map's `onPress` and `onLongPress`. */
export default function useMapPresses(home) {
  const { sheet, open, close } = home;
  const { select } = useOpenPlace(home);
  if (sheet?.name !== 'drawing') return { onPress: close, onLongPress: select };
  return {
    onPress: ({ lat, lon }) => open('drawing', { corners: [...sheet.corners, [lon, lat]] }),
  };
}
