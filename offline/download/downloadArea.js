import { AREA_FILES } from '@tarnway/core/areas/areaFiles';
import { MAX_TILES_PER_PACK, tilesOfCells } from '@tarnway/core/areas/areaTiles';
import { isSoundPng } from '@tarnway/core/areas/isSoundPng';
import { createPacer } from '@tarnway/core/jobs/runInSlices';
import { fileBytesOf, SPARE_BYTES, tileBytesOf, totalBytesOf } from '../areaRecord';

/** The server draws the next packs while this one travels and is stored. */
const PACKS_AT_ONCE = 3;

const fault = (code) => Object.assign(new Error(`The download stopped: ${code}.`), { code });

async function checkRoom(disk, bytes) {
  if ((await disk.freeBytes()) < bytes + SPARE_BYTES) throw fault('full');
}

function packsOf({ cells, layers }) {
  const tiles = tilesOfCells(cells);
  return layers.flatMap((layer, layerIndex) =>
    Array.from({ length: Math.ceil(tiles.length / MAX_TILES_PER_PACK) }, (_, index) => {
      const end = Math.min((index + 1) * MAX_TILES_PER_PACK, tiles.length);
      const countAfter = layerIndex * tiles.length + end;
      return { layer, tiles: tiles.slice(index * MAX_TILES_PER_PACK, end), countAfter };
    }),
  );
}

/** Goes on from whatever is on the disk already. */
async function fetchFile({ area, manifest, disk, calls, signal }, name, onPiece) {
  const target = { id: area.id, files: manifest.files };
  const { bytes } = manifest.files[name];
  let offset = (await disk.sizeOfFile(target, name)) ?? 0;
  if (offset >= bytes) {
    if (await disk.readFile(target, name)) return;
    await disk.removeFile(target, name);
    offset = 0;
  }
  do {
    const request = { version: manifest.version, cells: area.cells, name, offset };
    const piece = await calls.piece(request, signal);
    await disk.appendToFile(target, name, piece);
    if (piece.length === 0) break;
    offset += piece.length;
    await onPiece(offset);
  } while (offset < bytes);
  if (await disk.readFile(target, name)) return;
  await disk.removeFile(target, name);
  throw fault('garbled');
}

async function fetchFiles(work) {
  const { area, manifest, note } = work;
  let bytesBefore = 0;
  for (const name of AREA_FILES) {
    const shareAt = (offset) => (bytesBefore + offset) / totalBytesOf(manifest);
    await fetchFile(work, name, (offset) =>
      note({ share: Math.max(shareAt(offset), area.download.share) }),
    );
    bytesBefore += manifest.files[name].bytes;
  }
}

/** Resolves to the bytes that the pack takes on the disk. A repair keeps the tiles that are sound. */
async function fetchPack({ area, manifest, disk, calls, signal, pace }, { layer, tiles }) {
  const { version } = manifest;
  const missing = [];
  let bytes = 0;
  for (const tile of tiles) {
    const kept = area.held?.version === version && (await disk.readTile(layer, tile));
    if (kept) bytes += kept.length;
    else missing.push(tile);
    await pace();
  }
  if (missing.length === 0) return bytes;
  // The size was an estimate, and a repair's is unknown.
  await checkRoom(disk, 0);
  const pngs = await calls.tiles({ version, layer, tiles: missing }, signal);
  for (const [index, tile] of missing.entries()) {
    if (!pngs[index] || !isSoundPng(pngs[index])) throw fault('garbled');
    await disk.writeTile(layer, tile, pngs[index]);
    bytes += pngs[index].length;
    await pace();
  }
  return bytes;
}

async function fetchTiles(work) {
  const { area, manifest, note } = work;
  const all = packsOf(area);
  const due = all.filter((pack) => pack.countAfter > area.download.tileCount);
  const outcomes = [];
  let { tileBytes } = area.download;
  try {
    for (const [index, { countAfter }] of due.entries()) {
      for (const pack of due.slice(outcomes.length, index + PACKS_AT_ONCE)) {
        outcomes.push(Promise.allSettled([fetchPack(work, pack)]));
      }
      const [{ value, reason }] = await outcomes[index];
      if (reason) throw reason;
      tileBytes += value;
      const leftBytes = tileBytesOf(manifest) * (1 - countAfter / all.at(-1).countAfter);
      await note({
        tileCount: countAfter,
        tileBytes,
        share: 1 - leftBytes / totalBytesOf(manifest),
      });
    }
    return tileBytes;
  } finally {
    // Nothing may be written once the download is over.
    await Promise.all(outcomes);
  }
}

/**
 * Fetches what an area's download still lacks, and resolves to its new `held`. It tells
 * `note(changes)` how far it is, and rejects with an error whose `code` says why it stopped.
 */
export async function downloadArea(area, { disk, calls, opener, signal, note }) {
  const manifest = area.download.manifest ?? (await calls.manifest(area, signal));
  await note({ manifest });
  const work = { area, manifest, disk, calls, signal, note, pace: createPacer({ signal }) };
  const { version, files } = manifest;
  // An update's tiles take the place of the old ones.
  const leftBytes = totalBytesOf(manifest) * (1 - area.download.share);
  await checkRoom(disk, area.held ? fileBytesOf(manifest) : leftBytes);
  await fetchFiles(work);
  // A file that this app can't read must fail now, and not on the mountain.
  for (const name of area.download.tileCount === 0 ? AREA_FILES : []) {
    if (!(await opener.open({ id: area.id, files }, name))) throw fault('otherFormat');
  }
  opener.close(area.id);
  const tileBytes = await fetchTiles(work);
  if (!(await disk.isAllThere({ ...area, files }, signal))) throw fault('incomplete');
  const savedAt = new Date().toISOString();
  return { version, files, bytes: fileBytesOf(manifest) + tileBytes, savedAt };
}
