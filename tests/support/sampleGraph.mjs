import { readExtract } from '@tarnway/server/region/extract/readExtract';
import { importTerrain } from '@tarnway/server/region/terrain/importTerrain';
import { buildGraph } from '@tarnway/server/routing/graph/buildGraph';
import { regionSources, tempFolder } from './testRegion.mjs';

/** The routing graph and the terrain of a sample region, without the rest of its import. */
export async function sampleGraph(sample) {
  const sources = regionSources({ sample });
  const extract = await readExtract(sources.extract);
  const { bbox } = extract;
  const { terrain } = await importTerrain({ source: sources.terrain, bbox, workDir: tempFolder() });
  return { graph: buildGraph(extract, terrain), terrain };
}
