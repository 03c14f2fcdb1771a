import { latToWorldY, worldSize, worldYToLat } from '@tarnway/core/geo/mercator';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PLACE_ZOOM } from '../../map/camera';
import { useServices } from '../../services/ServicesContext';
import { size } from '../../ui/theme';

/** The height of a full place sheet, with some air above it. */
const SHEET_ROOM = 350;
/** On a phone held sideways a sheet is lower than that: it leaves a strip of the map in view. */
const MOST_COVERED = 0.83;

/** Ways to open a place's sheet, none of which leaves the place hidden under it. */
export default function useOpenPlace({ mapRef, open }) {
  const { lastView } = useServices();
  const mapHeight = useWindowDimensions().height - useSafeAreaInsets().bottom - size.tabBar;
  const clearBelowCenter = mapHeight / 2 - Math.min(SHEET_ROOM, MOST_COVERED * mapHeight);
  const latAbove = ({ lat }, points, zoom) =>
    worldYToLat(latToWorldY(lat) - points / worldSize(zoom));

  /** For what was touched on the map, which moves only as far as it must. */
  function keepAboveSheet(place) {
    const { center, zoom } = mapRef.current.camera();
    const lat = latAbove(place, clearBelowCenter, zoom);
    if (lat < center.lat) mapRef.current.move({ center: { ...center, lat }, zoom });
  }

  return {
    /** Centres the map on a place from a list. */
    goTo(place) {
      const zoom = Math.max(lastView.getState().camera.zoom, PLACE_ZOOM);
      const lat = latAbove(place, Math.min(clearBelowCenter, 0), zoom);
      const camera = { center: { lat, lon: place.lon }, zoom };
      // A map that is just coming to the front goes to the remembered view.
      lastView.setState({ camera });
      mapRef.current.move(camera);
      open('place', { place });
    },

    select(place) {
      keepAboveSheet(place);
      open('place', { place });
    },

    selectIncident(incident, signPlace) {
      keepAboveSheet(signPlace);
      open('incident', { incident });
    },
  };
}
