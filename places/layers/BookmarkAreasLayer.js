import { bboxesOverlap } from '@tarnway/core/geo/bbox';
import { useMemo } from 'react';
import useViewport from '../../map/hooks/useViewport';
import useBookmarkEntries from '../hooks/useBookmarkEntries';
import OutlineLayer from './OutlineLayer';

const MAX_DRAWN_AREAS = 100;

const spanOf = ({ bbox }) => bbox[2] - bbox[0] + bbox[3] - bbox[1];

/** The bookmarked areas in view. Of very many, the smallest have only their pins. */
export default function BookmarkAreasLayer() {
  const { bbox } = useViewport();
  const entries = useBookmarkEntries();
  const areas = useMemo(
    () => entries.filter((entry) => entry.bbox).sort((a, b) => spanOf(b) - spanOf(a)),
    [entries],
  );
  return areas
    .filter((area) => bboxesOverlap(area.bbox, bbox))
    .slice(0, MAX_DRAWN_AREAS)
    .map(({ bookmark }) => (
      <OutlineLayer key={bookmark.id} corners={bookmark.coords} color={bookmark.color} />
    ));
}
