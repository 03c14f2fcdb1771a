import { UrlTile } from 'react-native-maps';

export default function GoogleTiles({ urlTemplate, zIndex }) {
  // The key remounts it, because iOS never attaches a changed template.
  return <UrlTile key={urlTemplate} urlTemplate={urlTemplate} tileSize={512} zIndex={zIndex} />;
}
