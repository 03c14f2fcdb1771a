import polyline from '@mapbox/polyline';
import { ACTIVITIES } from '@tarnway/core/activities';
import { bboxOfLine } from '@tarnway/core/geo/bbox';
import { thinLine } from '@tarnway/core/geo/simplify';
import { z } from 'zod';
import { createCollection } from './collection';
import { createPointAttachment } from './pointAttachment';
import { readPointFile, writePointFile } from './pointFile';
import { putTogether } from './putTogether';

const OUTLINE_POINTS = 40;

const timeSchema = z.string().refine((text) => !Number.isNaN(Date.parse(text)));

/** What a list shows of a route or track. `outline` is an encoded polyline. */
const summarySchema = z.looseObject({
  id: z.string(),
  name: z.string(),
  activity: z.enum(ACTIVITIES),
  distanceM: z.number(),
  createdAt: timeSchema,
  startedAt: timeSchema.nullish(),
  bbox: z.array(z.number()),
  outline: z.string(),
  file: z.string(),
});

/** The rough `[lon, lat]` shape of a route or track, from its summary alone. */
export const outlineOf = (summary) => polyline.toGeoJSON(summary.outline).coordinates;

/**
 * Routes or tracks: a summary under a key, and the points in a file.
 *
 * A file is written whole, under a new name, before a key points to it. So a kill at any moment
 * leaves the old item or the new one, and at worst a stray file for the next start to clear.
 *
 * @param {object} options
 * @param {(item: object) => {summary: object, details: object, parts: any[][], line: number[][]}}
 *   options.split Takes an item apart.
 * @param {(content: import('./pointFile').PointFile) => object} options.join Its file's fields.
 * @param {(point: unknown) => boolean} options.isPoint Checks the points of a backup.
 */
export function createLineCollection({ keyValue, files, newId, name, split, join, isPoint }) {
  const summaries = createCollection({ keyValue, name, schema: summarySchema });
  const pathOf = (file) => `${name}/${file}`;
  const newFileName = () => `${newId()}.jsonl`;
  const summaryOf = (id) => summaries.store.getState().records.get(id);
  const filesOf = (ids) => ids.flatMap((id) => summaryOf(id)?.file ?? []);
  const discard = (names) => Promise.allSettled(names.map((file) => files.remove(pathOf(file))));
  let loading = null;

  async function clearStrayFiles() {
    const { status, records, unreadableCount } = summaries.store.getState();
    // An unreadable summary may own any of the files, and no summary at all may mean lost keys.
    if (status !== 'ready' || unreadableCount > 0 || records.size === 0) return;
    const owned = new Set(filesOf([...records.keys()]));
    await discard((await files.list(name)).filter((file) => !owned.has(file)));
  }

  async function writeItem(item, file, pace) {
    const { summary, line, ...content } = split(item);
    await writePointFile(files, pathOf(file), content, pace);
    const coordinates = thinLine(line, OUTLINE_POINTS);
    const outline = polyline.fromGeoJSON({ type: 'LineString', coordinates });
    return { ...summary, bbox: bboxOfLine(line), outline, file };
  }

  /** @returns {Promise<import('./putTogether').StagedChange>} */
  async function stage(items, pace) {
    await loading;
    const newFiles = [];
    const oldFiles = filesOf(items.map((item) => item.id));
    const abandon = () => discard(newFiles);
    try {
      const list = [];
      for (const [index, item] of items.entries()) {
        newFiles.push(newFileName());
        list.push(await writeItem(item, newFiles[index], (share) => pace(index + share)));
      }
      const staged = await summaries.stage(list, () => pace(list.length));
      const finish = () => {
        staged.finish();
        return discard(oldFiles);
      };
      return { ...staged, finish, abandon };
    } catch (error) {
      await abandon();
      throw error;
    }
  }

  return {
    store: summaries.store,
    stage,

    /** Most of a BackedUpKind. */
    forBackup: {
      collection: summaries,
      attachment: createPointAttachment({ files, pathOf, newFileName, isPoint }),
      traitsOf: (item) => [item.name, item.activity, item.startedAt, item.distanceM, item.outline],
    },

    load() {
      loading = summaries.load().then(() => Promise.allSettled([clearStrayFiles()]));
      return loading;
    },

    sizeInBytes: async () => (await summaries.sizeInBytes()) + (await files.sizeOf(name)),

    async reset() {
      await loading;
      await summaries.reset();
      await files.removeFolder(name);
    },

    /** Adds or replaces whole items: all of them, or none. */
    put: (items, options) => putTogether(keyValue, [[{ stage }, items]], options),

    /** The whole item. Rejects if its file can't be read. */
    async open(id) {
      await loading;
      const summary = summaryOf(id);
      return { ...summary, ...join(await readPointFile(files, pathOf(summary.file))) };
    },

    /** Changes fields of the summary, such as the name. */
    amend: (id, changes) => summaries.put([{ ...summaryOf(id), ...changes }]),

    async remove(ids) {
      const oldFiles = filesOf(ids);
      await summaries.remove(ids);
      await discard(oldFiles);
    },
  };
}
