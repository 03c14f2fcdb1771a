import { worldPoint } from '@tarnway/core/geo/mercator';
import { shallow } from 'zustand/shallow';
import { drawnBbox, NO_PADDING } from '../../map/camera';
import { incidentsInView } from '../../map/traffic/incidentsInView';
import { quantitiesIn } from '../../ui/quantities';
import { originOf } from '../suggestions';
import { chooseTiles } from './chooseTiles';
import { cameraPart, incidentsPart, routePart, vehiclePart } from './mapParts';
import { controlsPart, noticePart, searchPart, tripPart } from './templateParts';

/** Larger than any car's screen, of which the head unit reports only the part that is clear. */
const WHOLE_SCREEN = { width: 2400, height: 1600, padding: NO_PADDING };

/** Tells cameras apart only once they are about a tile or a zoom level from each other. */
function roughly({ center, zoom }) {
  const { x, y } = worldPoint(center);
  const tileCount = 2 ** Math.floor(zoom);
  return [tileCount, Math.floor(x * tileCount), Math.floor(y * tileCount)];
}

/** Makes the function that tells the head unit of whatever has changed since its last call. */
export function createPainter(services, { viewpoint, search }) {
  const { dashboard, drivers, knownRegion, position, settings } = services;
  const lastSources = new Map();

  function hasChanged(name, sources) {
    const last = lastSources.get(name);
    lastSources.set(name, sources);
    return !shallow(last, sources);
  }

  /** For a large part, which is made again only when what it is made from has changed. */
  function sendFrom(name, sources, makePart) {
    if (hasChanged(name, sources)) drivers.carLink.send(name, makePart());
  }

  const send = (name, part) => sendFrom(name, JSON.stringify(part), () => part);

  function paintIncidents({ incidents }, camera) {
    if (!hasChanged('incidents in view', [incidents, ...roughly(camera)])) return;
    const inView = incidentsInView(incidents, { camera, bbox: drawnBbox(camera, WHOLE_SCREEN) });
    const shown = [...inView.signs.map(({ incident }) => incident), ...inView.stretched];
    sendFrom('setIncidents', shown, () => incidentsPart(inView));
  }

  function paintMap(state, { camera, glideMs }) {
    const { route, vehicle, traffic, trafficNote } = state;
    const { urlTemplate, deepestZoom } = chooseTiles(services, state);
    const credit = knownRegion.getState().region?.attribution;
    send('setTiles', urlTemplate && { urlTemplate });
    send('setCaption', [trafficNote.text, credit].filter(Boolean).join('\n'));
    sendFrom('setRoute', [route?.geometry], () => routePart(route));
    send('setVehicle', vehiclePart(vehicle));
    if (!camera) return;
    sendFrom('setCamera', [camera, deepestZoom], () => cameraPart(camera, glideMs, deepestZoom));
    paintIncidents(traffic, camera);
  }

  return function paint() {
    const state = dashboard.store.getState();
    const view = viewpoint.store.getState();
    const found = search.store.getState();
    const quantities = quantitiesIn(settings.getState().units);
    paintMap(state, view);
    send('setLocating', position.store.getState().permission === 'precise');
    send('setControls', controlsPart(state, view.isFree));
    send('setTrip', tripPart(state, quantities));
    send('setNotice', noticePart(state.notice));
    // Its distances stand still, since a car allows a list only so many changes.
    sendFrom('setSearch', [found], () => searchPart(found, originOf(services), quantities));
  };
}
