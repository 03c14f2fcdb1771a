import { bboxOfLine } from '@tarnway/core/geo/bbox';
import { z } from 'zod';
import { createStore } from 'zustand';

const ringSchema = z.array(z.array(z.number()).min(2)).min(3);

const layerShapeSchema = z.object({
  id: z.string(),
  name: z.string(),
  polygons: z.array(z.array(ringSchema).min(1)).min(1),
});

/** A bookmark is looked up, so that edits to it show. A layer shape is kept whole, for offline. */
const choiceSchema = z.object({
  bookmarkId: z.string().nullable().default(null),
  layerShape: layerShapeSchema.nullable().default(null),
});

const NO_CHOICE = choiceSchema.parse({});

/**
 * @typedef {object} FocusedShape
 * @property {'bookmark' | 'layer'} kind
 * @property {string} id
 * @property {string} name
 * @property {import('@tarnway/core/geo/polygon').Polygon[]} polygons
 * @property {import('@tarnway/core/geo/bbox').Bbox} bbox
 *
 * @returns {FocusedShape}
 */
function focusedShape({ id, name, coords, polygons = [[coords]] }) {
  const bbox = bboxOfLine(polygons.flatMap(([outline]) => outline));
  return { kind: coords ? 'bookmark' : 'layer', id, name, polygons, bbox };
}

/** The one shape that stands out on every map. Its `store` holds `{shape}`: a FocusedShape or null. */
export function createShapeFocus({ storage, api, settings, bookmarks }) {
  const choice = storage.state('focus', choiceSchema);
  const store = createStore(() => ({ shape: null }));
  let shownRecord = null;
  let pickCount = 0;

  function follow() {
    const { bookmarkId, layerShape } = choice.getState();
    const bookmark = bookmarks.store.getState().records.get(bookmarkId);
    const record = bookmark?.shape === 'polygon' ? bookmark : layerShape;
    if (record === shownRecord) return;
    shownRecord = record;
    store.setState({ shape: record && focusedShape(record) });
  }
  choice.subscribe(follow);
  bookmarks.store.subscribe(follow);

  function choose(picked) {
    pickCount += 1;
    choice.setState({ ...NO_CHOICE, ...picked });
    if (picked && settings.getState().focusMode === 'off') {
      settings.setState({ focusMode: 'darken' });
    }
  }

  return {
    store,
    clear: () => choose(null),
    focusBookmark: (bookmarkId) => choose({ bookmarkId }),

    /** Resolves to the shape's bbox. If the call fails it rejects, and the focus stays as it was. */
    async focusLayerShape(shapeId) {
      const thisPick = ++pickCount;
      const answer = await api.get(`/shapes/${encodeURIComponent(shapeId)}`);
      const layerShape = layerShapeSchema.parse(answer);
      if (thisPick === pickCount) choose({ layerShape });
      return focusedShape(layerShape).bbox;
    },
  };
}
