import { PHOTOS_PER_PAGE } from '@tarnway/core/photos/photoRules';
import { squaresOver } from './spots.js';

export const MAX_LISTED = 500;
/** Enough squares that few photos outside a box are looked at. */
const SQUARES_TO_FIND = 16;

const IN_SQUARE_AND_BOX = `
  spot BETWEEN square.value ->> 0 AND square.value ->> 1
  AND lat BETWEEN :south AND :north AND lon BETWEEN :west AND :east`;
const NUMBERS_IN_BOX = `
  SELECT number FROM json_each(:squares) AS square CROSS JOIN photos ON ${IN_SQUARE_AND_BOX}`;

function boxParameters(bbox, squareCount) {
  const [west, south, east, north] = bbox;
  return { west, south, east, north, squares: JSON.stringify(squaresOver(bbox, squareCount)) };
}

/** Finds photos by box, the last shared first. The index alone picks them, before any is read. */
export function createPhotoFinder(db) {
  const column = (sql) => db.prepare(sql).pluck();
  const selectFew = column(`${NUMBERS_IN_BOX} LIMIT ${MAX_LISTED + 1}`);
  const selectPage = column(
    `${NUMBERS_IN_BOX} ORDER BY number DESC LIMIT ${PHOTOS_PER_PAGE} OFFSET :skipped`,
  );
  const selectTallies = column(`
    SELECT json_group_array(
      (SELECT json_array(max(number), count(*)) FROM photos WHERE ${IN_SQUARE_AND_BOX}) -> '$'
    ) FROM json_each(:squares) AS square
  `);
  const selectPhotos = db.prepare(`
    SELECT remote_id AS remoteId, width, height, lat, lon, caption, category,
      author_name AS authorName, taken_at AS takenAt, created_at AS createdAt,
      tally.value ->> 1 AS count
    FROM json_each(?) AS tally CROSS JOIN photos ON number = tally.value ->> 0
    ORDER BY number DESC
  `);

  const singly = (numbers) => selectPhotos.all(JSON.stringify(numbers.map((one) => [one, 1])));

  return {
    /** All of a box or, if those are too many, one for each square of a grid, with its count. */
    overview(bbox) {
      const numbers = selectFew.all(boxParameters(bbox, SQUARES_TO_FIND));
      if (numbers.length <= MAX_LISTED) return singly(numbers);
      return selectPhotos.all(selectTallies.get(boxParameters(bbox, MAX_LISTED)));
    },

    /** Pages count from 1. */
    page(bbox, page) {
      const skipped = (page - 1) * PHOTOS_PER_PAGE;
      return singly(selectPage.all({ ...boxParameters(bbox, SQUARES_TO_FIND), skipped }));
    },
  };
}
