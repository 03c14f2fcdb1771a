import { wakeJobs } from '@tarnway/core/jobs/runInSlices';
import { NO_PADDING } from '../../map/camera';
import { placeKey } from '../../places/place';
import { createViewpoint } from '../createViewpoint';
import { createCarSearch } from './createCarSearch';
import { createPainter } from './createPainter';
import { createTestDrive } from './createTestDrive';
import { readGeoLink } from './geoLink';

/** One connection to a car: a handler for each of its events, and `close`. */
function openSession(services) {
  const { dashboard, connection, fixStream, knownRegion, position, recentSearches } = services;
  const viewpoint = createViewpoint(services);
  const search = createCarSearch(services);
  const testDrive = createTestDrive(services);
  const paint = createPainter(services, { viewpoint, search });
  const sources = [dashboard.store, viewpoint.store, search.store, knownRegion, connection];
  const stops = [
    viewpoint.open(),
    testDrive.stop,
    ...sources.map((source) => source.subscribe(paint)),
  ];

  const actions = {
    ...dashboard.actions,
    search: () => search.open(''),
    closeSearch: search.close,
    zoomIn: () => viewpoint.zoomBy(1),
    zoomOut: () => viewpoint.zoomBy(-1),
    recentre: viewpoint.recentre,
  };

  function choose(place) {
    recentSearches.add(place);
    search.close();
    dashboard.choose(place);
  }

  paint();
  position.checkPermission();

  return {
    close: () => stops.forEach((stop) => stop()),

    onResize: ({ width, height }) => viewpoint.resize({ width, height, padding: NO_PADDING }),
    onButton: ({ id }) => actions[id](),
    onPan: viewpoint.panBy,
    onPinch: ({ factor }) => viewpoint.zoomBy(Math.log2(factor), { isPinch: true }),
    onSearchText: ({ text }) => search.type(text),
    onTestDrive: testDrive.start,

    onPick({ id }) {
      const place = search.store.getState().places.find((found) => placeKey(found) === id);
      if (place) choose(place);
    },

    onNavigate({ uri }) {
      const { place, text } = readGeoLink(uri);
      if (place) choose(place);
      else search.open(text);
    },

    onFix(reading) {
      const fix = { ...reading, ele: null };
      position.report(fix);
      return fixStream.fillIn(fix);
    },
  };
}

/** Shows the dashboard on a car's screen, whenever one is connected. */
export function serveHeadUnit(services) {
  let session = null;
  services.drivers.carLink.listen((name, event) => {
    wakeJobs();
    if (name !== 'onConnect' && name !== 'onDisconnect') return session?.[name](event);
    session?.close();
    session = name === 'onConnect' ? openSession(services) : null;
    services.headUnit.setState({ isCarConnected: session !== null });
  });
}
