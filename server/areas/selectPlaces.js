import { bboxOfCell, CELL_ZOOM, columnOf, rowOf } from '@tarnway/core/areas/cells';
import { growBbox } from '@tarnway/core/geo/bbox';
import { inBatches } from '@tarnway/core/jobs/runInSlices';
import { openPois } from '../places/poiTable.js';
import { openShapes } from '../places/shapeTable.js';
import { openAddresses } from '../search/addressTable.js';
import { openPlaceIndex } from '../search/createSearch.js';
import { openNames } from '../search/nameIndex.js';

/** So that a route along an area's edge still finds the water beside it. */
const POI_MARGIN_M = 250;
const RECORDS_PER_BATCH = 100;

/** Each record that any of the cells finds, once and in the table's order. */
function* gather(cells, numbersIn, read) {
  const found = new Set();
  yield* inBatches(cells.length, 1, (i) => numbersIn(cells[i]).forEach((one) => found.add(one)));
  const numbers = [...Uint32Array.from(found).sort()];
  const records = [];
  yield* inBatches(numbers.length, RECORDS_PER_BATCH, (start, end) => {
    records.push(...read(numbers.slice(start, end)));
  });
  return records;
}

/** @returns A job for some cells, which answers the records of their `names`, `pois` and `shapes`. */
export function createPlaceSelector(db) {
  const [names, addresses] = [openNames(db), openAddresses(db)];
  const [pois, shapes] = [openPois(db), openShapes(db)];
  const { hitOf } = openPlaceIndex(db);

  function namedPlace(place) {
    const { number, ...candidate } = place;
    return { ...candidate, hit: hitOf(place), houses: addresses.allOnStreet(number) };
  }

  return function* selectPlaces(cells) {
    return {
      names: yield* gather(
        cells,
        (cell) => names.numbersInTile(CELL_ZOOM, columnOf(cell), rowOf(cell)),
        (numbers) => names.byNumbers(numbers).map(namedPlace),
      ),
      pois: yield* gather(
        cells,
        (cell) => pois.numbersWithin(growBbox(bboxOfCell(cell), POI_MARGIN_M)),
        (numbers) => numbers.map(pois.byNumber),
      ),
      shapes: yield* gather(
        cells,
        (cell) => shapes.numbersOver(bboxOfCell(cell)),
        (numbers) => numbers.map(shapes.byNumber),
      ),
    };
  };
}
