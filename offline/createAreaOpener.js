import { decodeRecords } from '@tarnway/core/areas/areaFiles';
import { createAreaRouter } from '@tarnway/core/routing/createAreaRouter';
import { decodeGraph } from '@tarnway/core/routing/graphFile';
import { joinGraphs } from '@tarnway/core/routing/joinGraphs';
import { decodeLand } from '@tarnway/core/terrain/landFile';

/** How many of each large thing stay in memory. */
const MOST_OPEN = { graph: 2, land: 2, router: 2 };

/**
 * Opens areas' files as they are needed. Where one is damaged it calls `onDamage(area)`, and
 * resolves to null.
 */
export function createAreaOpener({ disk, run, onDamage }) {
  let opened = [];
  const forget = (isUnwanted) => void (opened = opened.filter((entry) => !isUnwanted(entry)));

  /** What `make()` resolved to for these areas before, unless that failed. */
  function remembered(name, areas, make) {
    const key = JSON.stringify(areas.map(({ id, files }) => [id, files]));
    const alike = opened.filter((entry) => entry.name === name);
    const entry = alike.find((one) => one.key === key) ?? { name, key, areas, content: make() };
    const kept = [entry, ...alike.filter((one) => one !== entry)].slice(0, MOST_OPEN[name]);
    opened = [...kept, ...opened.filter((other) => other.name !== name)];
    return entry.content.catch(() => {
      forget((one) => one === entry);
      return null;
    });
  }

  async function decode(area, name) {
    try {
      const bytes = await disk.readFile(area, name);
      if (!bytes) throw new Error('It is missing, or fails its checksum.');
      if (name === 'land') return decodeLand(bytes);
      return await run(name === 'graph' ? decodeGraph(bytes) : decodeRecords(bytes));
    } catch (error) {
      onDamage(area);
      throw error;
    }
  }

  const open = (area, name) => remembered(name, [area], () => decode(area, name));

  async function join(areas) {
    const openAll = (name) => Promise.all(areas.map((area) => open(area, name)));
    const graphs = await openAll('graph');
    if (graphs.includes(null)) throw new Error('A graph is damaged.');
    const lands = await openAll('land');
    const heightAt = (lon, lat) =>
      lands.reduce((heightM, land) => heightM ?? land?.terrain.heightAt(lon, lat) ?? null, null);
    return createAreaRouter(await run(joinGraphs(graphs)), { heightAt }, run);
  }

  return {
    /** Resolves to a Graph, a Land or records. */
    open,
    /** Resolves to one router for areas of one version of the map. */
    openRouter: (areas) => remembered('router', areas, () => join(areas)),
    close: (id) => forget(({ areas }) => areas.some((area) => area.id === id)),
  };
}
