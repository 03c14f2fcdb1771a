import { checksumOf } from '@tarnway/core/areas/areaFiles';
import { tilesOfCells } from '@tarnway/core/areas/areaTiles';
import { isSoundPng } from '@tarnway/core/areas/isSoundPng';
import { createPacer } from '@tarnway/core/jobs/runInSlices';
import { savedTileName } from '../services/savedTiles';

const FOLDER = 'areas';

const folderOfLayer = (layer) => `${FOLDER}/tiles/${layer}`;

/**
 * Where areas lie on the phone. A file's name holds its checksum, so an update is written beside
 * the files in use. Tiles are shared: the map then needs one layer for any number of areas, and
 * where two overlap, nothing is stored or drawn twice.
 */
export function createAreaDisk({ areaFiles, map }) {
  const tilePath = (layer, tile) => `${folderOfLayer(layer)}/${savedTileName(map, tile)}`;
  const filePath = ({ id, files }, name) => `${FOLDER}/${id}/${name}-${files[name].checksum}`;
  const filePaths = (area) => Object.keys(area.files).map((name) => filePath(area, name));
  const sizeAt = async (path) => (await areaFiles.describe(path))?.bytes ?? null;

  function tilePaths({ cells, layers }) {
    const tiles = tilesOfCells(cells);
    return layers.flatMap((layer) => tiles.map((tile) => tilePath(layer, tile)));
  }

  /** Null if it is missing, or is not what the server sent. */
  async function readFile(area, name) {
    const bytes = await areaFiles.read(filePath(area, name)).catch(() => null);
    const checksum = bytes && (await checksumOf(bytes, areaFiles));
    return checksum === area.files[name].checksum ? bytes : null;
  }

  async function soundTileAt(path) {
    const bytes = await areaFiles.read(path).catch(() => null);
    return bytes && isSoundPng(bytes) ? bytes : null;
  }

  async function passes(area, { file, tile }, signal) {
    const pace = createPacer({ signal });
    for (const name of Object.keys(area.files)) if (!(await file(name))) return false;
    for (const path of tilePaths(area)) {
      if (!(await tile(path))) return false;
      await pace();
    }
    return true;
  }

  async function removeFilesBut(id, files) {
    const kept = filePaths({ id, files });
    for (const name of await areaFiles.list(`${FOLDER}/${id}`)) {
      const path = `${FOLDER}/${id}/${name}`;
      if (!kept.includes(path)) await areaFiles.remove(path);
    }
  }

  return {
    readFile,
    removeFilesBut,
    sizeOfFile: (area, name) => sizeAt(filePath(area, name)),
    appendToFile: (area, name, bytes) => areaFiles.append(filePath(area, name), bytes),
    removeFile: (area, name) => areaFiles.remove(filePath(area, name)),
    readTile: (layer, tile) => soundTileAt(tilePath(layer, tile)),
    writeTile: (layer, tile, bytes) => areaFiles.write(tilePath(layer, tile), bytes),
    uriOfLayer: (layer) => areaFiles.uriOf(folderOfLayer(layer)),
    freeBytes: areaFiles.freeBytes,
    usedBytes: () => areaFiles.sizeOf(FOLDER),
    removeAll: () => areaFiles.removeFolder(FOLDER),

    /** Looks only at names and sizes, which is quick enough for every start. */
    isAllThere(area, signal) {
      const file = async (name) => (await sizeAt(filePath(area, name))) === area.files[name].bytes;
      const listings = new Map();
      async function tile(path) {
        const folder = path.slice(0, path.lastIndexOf('/'));
        if (!listings.has(folder)) listings.set(folder, new Set(await areaFiles.list(folder)));
        return listings.get(folder).has(path.slice(folder.length + 1));
      }
      return passes(area, { file, tile }, signal);
    },

    /** Reads every byte. */
    isSound: (area, signal) =>
      passes(area, { file: (name) => readFile(area, name), tile: soundTileAt }, signal),

    async remove(area, otherAreas) {
      const pace = createPacer({});
      const unwanted = new Set(tilePaths(area));
      for (const other of otherAreas) {
        for (const path of tilePaths(other)) unwanted.delete(path);
        await pace();
      }
      await areaFiles.removeFolder(`${FOLDER}/${area.id}`);
      for (const path of unwanted) {
        await areaFiles.remove(path);
        await pace();
      }
    },
  };
}
