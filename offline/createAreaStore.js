import { bboxOfCells } from '@tarnway/core/areas/cells';
import { createStore } from 'zustand';

/**
 * @typedef {'ready' | 'damaged' | 'queued' | 'downloading' | 'waiting' | 'paused' | 'stopped'} AreaState
 */

function stateOf({ id, download, isDamaged }, { runningId, isWaiting, faults }) {
  if (!download) return isDamaged ? 'damaged' : 'ready';
  if (faults[id]) return 'stopped';
  if (download.isPaused) return 'paused';
  if (id !== runningId) return 'queued';
  return isWaiting ? 'waiting' : 'downloading';
}

function heldArea({ id, name, cells, layers, isDamaged, held: { version, files, savedAt } }) {
  const bbox = bboxOfCells(cells);
  return { id, name, cells: new Set(cells), bbox, layers, version, files, savedAt, isDamaged };
}

/**
 * What screens see: the collection's `status` and `unreadableCount`, `all` records with their
 * AreaState and `fault`, and the `held` areas, which a download's progress leaves untouched.
 */
export function createAreaStore(records, downloads) {
  const store = createStore(() => ({ status: 'loading', unreadableCount: 0, all: [], held: [] }));
  let heldAs = '[]';

  function publish() {
    const { status, unreadableCount } = records.state();
    const progress = downloads.getState();
    const all = records.list().map((area) => ({
      ...area,
      state: stateOf(area, progress),
      fault: progress.faults[area.id],
    }));
    const held = all
      .filter((area) => area.held)
      .sort((a, b) => Date.parse(b.held.savedAt) - Date.parse(a.held.savedAt));
    const before = heldAs;
    heldAs = JSON.stringify(held.map((area) => [area.id, area.name, area.isDamaged, area.held]));
    const changes = heldAs === before ? {} : { held: held.map(heldArea) };
    store.setState({ status, unreadableCount, all, ...changes });
  }

  records.subscribe(publish);
  downloads.subscribe(publish);
  return store;
}
