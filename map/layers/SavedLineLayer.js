import SavedRouteLayer from './SavedRouteLayer';
import SavedTrackLayer from './SavedTrackLayer';

/** A saved route or track, once its `item` has been read. */
export default function SavedLineLayer({ kind, item }) {
  if (!item) return null;
  return kind === 'routes' ? (
    <SavedRouteLayer key={item.file} route={item} />
  ) : (
    <SavedTrackLayer key={item.file} track={item} />
  );
}
