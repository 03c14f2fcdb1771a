import { createStore } from 'zustand';
import { createDashboard } from '../car/createDashboard';
import { serveHeadUnit } from '../car/headUnit/serveHeadUnit';
import { createGuide } from '../guidance/createGuide';
import { lastViewSchema } from '../map/camera';
import { createShapeFocus } from '../map/focus/createShapeFocus';
import { createTileCache } from '../map/tiles/createTileCache';
import { createAreas } from '../offline/createAreas';
import { stayAwakeToDownload } from '../offline/download/stayAwakeToDownload';
import { keepRouterReady } from '../offline/keepRouterReady';
import { runJob } from '../offline/runJob';
import { createOwnPhotos } from '../photos/createOwnPhotos';
import { createPoiCache } from '../places/poiCache';
import { createRecentSearches } from '../places/recentSearches';
import { createPlanner } from '../planner/createPlanner';
import { createRecorder } from '../recording/createRecorder';
import { activeLineSchema } from '../services/activeLine';
import { createApi } from '../services/api';
import { createBookmarks } from '../services/bookmarks';
import { comparisonSchema } from '../services/comparisons';
import { createConnection } from '../services/connection';
import { createFixStream } from '../services/fixStream';
import { createNotices } from '../services/notices';
import { createPosition } from '../services/position';
import { createQueries } from '../services/queries';
import { routeLayout, trackLayout } from '../services/savedLines';
import { createServerOrArea } from '../services/serverOrArea';
import { createSettings } from '../services/settings';
import { createStorage } from '../services/storage/createStorage';
import { knownRegionSchema } from '../services/useRegion';
import { createEraser } from '../settings/createEraser';
import { createKeptHorizons } from '../sky/keptHorizons';
import { listDataOwners } from './listDataOwners';
import { onReturn } from './onReturn';

/**
 * Builds the stores and long-lived objects from an entry point's drivers. They exist before any
 * screen does, and screens reach them through `useServices`.
 */
export function createServices(drivers) {
  const notices = createNotices();
  const storage = createStorage(drivers, notices);
  const connection = createConnection(drivers.network);
  const server = createApi({ baseUrl: drivers.apiUrl, connection });
  const queries = createQueries(connection);
  const headUnit = createStore(() => ({ isCarConnected: false }));
  const run = (job) => runJob(job, headUnit.getState());
  const areas = createAreas({ drivers, storage, server, connection, notices, run });
  const api = createServerOrArea({ server, askAreas: areas.answer, connection, queries });
  const fixStream = createFixStream(drivers.backgroundLocation);
  const tracks = storage.lines('tracks', trackLayout);
  const settings = createSettings({ storage, newId: drivers.newId });
  const bookmarks = createBookmarks(storage);
  const services = {
    drivers,
    notices,
    storage,
    connection,
    fixStream,
    api,
    queries,
    areas,
    headUnit,
    areaOffer: createStore(() => ({ isDue: false })),
    position: createPosition(drivers.location),
    settings,
    knownRegion: storage.state('region', knownRegionSchema),
    lastView: storage.state('view', lastViewSchema),
    activeLine: storage.state('activeLine', activeLineSchema),
    routes: storage.lines('routes', routeLayout),
    tracks,
    bookmarks,
    shapeFocus: createShapeFocus({ storage, api, settings, bookmarks }),
    tileCache: createTileCache({ drivers, storage, api, connection, notices }),
    comparisons: storage.collection('comparisons', comparisonSchema),
    recorder: createRecorder({ drivers, fixStream, tracks, notices }),
    guide: createGuide({ drivers, storage, settings, api, fixStream, notices }),
    ownPhotos: createOwnPhotos({ drivers, storage, api, connection, queries, notices, settings }),
    recentSearches: createRecentSearches(storage),
    poiCache: createPoiCache({ api, files: drivers.files }),
    horizons: createKeptHorizons({ api, files: drivers.files }),
    planner: createPlanner({ storage, notices, newId: drivers.newId }),
  };
  services.dashboard = createDashboard(services);
  serveHeadUnit(services);
  keepRouterReady(services);
  stayAwakeToDownload(services);
  onReturn(services.position.checkPermission);
  onReturn(fixStream.refresh);
  const dataOwners = listDataOwners(services);
  return { ...services, dataOwners, eraser: createEraser(services, dataOwners) };
}
