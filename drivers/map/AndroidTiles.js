import { MAX_TILE_ZOOM, TILE_PIXELS } from '@tarnway/core/cartography/layers';
import { UrlTile } from 'react-native-maps';
import Feature from './Feature';

// With an age of 0 the library would date a file anew at each reading, and hide how old it is.
const NEVER_STALE_S = 2 ** 31 - 1;

const pathOf = (uri) => decodeURIComponent(uri.replace('file://', ''));

export default function AndroidTiles({ urlTemplate, folderUri, isOffline, deepestZoom, zIndex }) {
  return (
    <Feature>
      <UrlTile
        // Changed in place, a download under way could put one layer's tile in another's folder.
        key={folderUri}
        urlTemplate={urlTemplate}
        tileSize={TILE_PIXELS}
        maximumZ={MAX_TILE_ZOOM}
        maximumNativeZ={deepestZoom ?? MAX_TILE_ZOOM}
        // Offline, it only stops gaps being filled with blurred tiles. Online it crashes the library.
        minimumZ={isOffline ? deepestZoom : undefined}
        tileCachePath={pathOf(folderUri)}
        tileCacheMaxAge={NEVER_STALE_S}
        offlineMode={isOffline}
        zIndex={zIndex}
      />
    </Feature>
  );
}
