import { decodeRecords } from '@tarnway/core/areas/areaFiles';
import { openAreaRouter } from '@tarnway/core/routing/openAreaRouter';
import { UNKNOWN_LAND } from '@tarnway/core/terrain/land';
import { decodeLand } from '@tarnway/core/terrain/landFile';

/** The large files stay open for this many areas. */
const MOST_OPEN = { graph: 2, land: 2 };

/**
 * Opens an area's files as they are needed. `open(area, name)` resolves to a router, a Land or
 * records. For a file that is damaged it calls `onDamage(area)`, and resolves to null.
 */
export function createAreaOpener({ disk, run, onDamage }) {
  let opened = [];

  async function decode(area, name) {
    const bytes = await disk.readFile(area, name);
    if (!bytes) throw new Error('It is missing, or fails its checksum.');
    if (name === 'land') return decodeLand(bytes);
    if (name !== 'graph') return run(decodeRecords(bytes));
    const { terrain } = (await open(area, 'land')) ?? UNKNOWN_LAND;
    return openAreaRouter(bytes, terrain, run);
  }

  function startOpening(area, name) {
    const entry = { id: area.id, name, checksum: area.files[name].checksum };
    entry.content = decode(area, name).catch(() => {
      opened = opened.filter((other) => other !== entry);
      onDamage(area);
      return null;
    });
    return entry;
  }

  function open(area, name) {
    const alike = opened.filter((entry) => entry.name === name);
    const isWanted = ({ id, checksum }) => id === area.id && checksum === area.files[name].checksum;
    const entry = alike.find(isWanted) ?? startOpening(area, name);
    const kept = [entry, ...alike.filter(({ id }) => id !== area.id)].slice(0, MOST_OPEN[name]);
    opened = [...kept, ...opened.filter((other) => other.name !== name)];
    return entry.content;
  }

  return {
    open,
    close(id) {
      opened = opened.filter((entry) => entry.id !== id);
    },
  };
}
