import { workerData } from 'piscina';
import { bboxOfCell, bboxOfCells } from '@tarnway/core/areas/cells';
import { growBbox } from '@tarnway/core/geo/bbox';
import { encodeGraph } from '@tarnway/core/routing/graphFile';
import { HORIZON_REACH_M } from '@tarnway/core/sky/horizon';
import { cutLand } from '@tarnway/core/terrain/land';
import { encodeLand } from '@tarnway/core/terrain/landFile';
import { createTerrain } from '@tarnway/core/terrain/terrain';
import { cutGraph } from '../routing/cutGraph.js';

const { graph, grid, cover } = workerData;
const land = { terrain: createTerrain(grid), cover };

export default function cutGraphAndLand(cells) {
  return {
    graph: encodeGraph(cutGraph(graph, cells.map(bboxOfCell))),
    land: encodeLand(cutLand(land, growBbox(bboxOfCells(cells), HORIZON_REACH_M))),
  };
}
