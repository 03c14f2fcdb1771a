import { placeAt } from './leafletParts';

const LONG_PRESS_MS = 500;

/** Tells taps from long presses, which Leaflet knows only for touch. */
export function watchPresses(leaflet, { onPress, onLongPress }) {
  let timer;
  let wasLong = false;

  function pressLong({ latlng }) {
    clearTimeout(timer);
    wasLong = true;
    onLongPress(placeAt(latlng.wrap()));
  }

  leaflet.on('mousedown', (event) => {
    wasLong = false;
    timer = setTimeout(pressLong, LONG_PRESS_MS, event);
  });
  leaflet.on('mouseup mouseout dragstart', () => clearTimeout(timer));
  leaflet.on('contextmenu', pressLong);
  leaflet.on('click', ({ latlng }) => wasLong || onPress(placeAt(latlng.wrap())));
}
