// The app's offline areas and API client, in Node, on storage that a test can look into or damage.
import { runInSlices } from '@tarnway/core/jobs/runInSlices';
import { sumBy } from '@tarnway/core/numbers';
import { importApp } from '../../bench/support/importApp.mjs';
import { memoryDrivers } from './memoryDrivers.mjs';

const { createAreas } = await importApp('offline/createAreas');
const { createApi } = await importApp('services/api');
const { createConnection } = await importApp('services/connection');
const { createNotices } = await importApp('services/notices');
const { createQueries } = await importApp('services/queries');
const { createServerOrArea } = await importApp('services/serverOrArea');
const { createStorage } = await importApp('services/storage/createStorage');

/** `memoryDrivers`, with the areas' files in the map `contents`. */
export function areaDrivers() {
  const contents = new Map();
  const pathsIn = (folder) => [...contents.keys()].filter((path) => path.startsWith(`${folder}/`));
  const areaFiles = {
    describe: async (path) => (contents.has(path) ? { bytes: contents.get(path).length } : null),
    read: async (path) => contents.get(path).slice(),
    write: async (path, bytes) => void contents.set(path, new Uint8Array(bytes)),
    append: (path, bytes) =>
      areaFiles.write(path, Buffer.concat([contents.get(path) ?? new Uint8Array(), bytes])),
    list: async (folder) => pathsIn(folder).map((path) => path.slice(folder.length + 1)),
    remove: async (path) => void contents.delete(path),
    removeFolder: async (folder) => pathsIn(folder).forEach((path) => contents.delete(path)),
    sizeOf: async (folder) => sumBy(pathsIn(folder), (path) => contents.get(path).length),
    freeBytes: async () => 1e10,
    digest: (algorithm, bytes) => crypto.subtle.digest(algorithm, bytes),
  };
  return { ...memoryDrivers(), contents, areaFiles, map: { savesTiles: false } };
}

/** Drivers that hold what these do now, as after a kill. */
export function copyOfDrivers({ values, contents }) {
  const copy = areaDrivers();
  values.forEach((value, key) => copy.values.set(key, value));
  contents.forEach((bytes, path) => copy.contents.set(path, new Uint8Array(bytes)));
  return copy;
}

/** Starts the app on a server's `url`. To restart it, hand in the `drivers` of the one before. */
export async function startPhone(url, { drivers = areaDrivers(), hasNetwork = true } = {}) {
  let setNetwork;
  const connection = createConnection({ watch: (tell) => (setNetwork = tell) });
  setNetwork(hasNetwork);
  const notices = createNotices();
  const storage = createStorage(drivers, notices);
  const server = createApi({ baseUrl: url, connection });
  const areas = createAreas({ drivers, storage, server, connection, notices, run: runInSlices });
  const queries = createQueries(connection);
  const api = createServerOrArea({ server, askAreas: areas.answer, connection, queries });
  await areas.started;

  /** Resolves to an area's record, once it is in a state or passes a test. */
  const until = (id, wish) =>
    new Promise((resolve) => {
      function look({ all }) {
        const area = all.find((one) => one.id === id);
        if (area && (typeof wish === 'string' ? area.state === wish : wish(area))) resolve(area);
      }
      areas.store.subscribe(look);
      look(areas.store.getState());
    });

  const add = (cells, layers = []) => areas.add({ name: 'Area', cells, layers, manifest: null });
  const download = async (cells, layers) => until(await add(cells, layers), 'ready');
  return { drivers, areas, api, setNetwork, until, add, download };
}
