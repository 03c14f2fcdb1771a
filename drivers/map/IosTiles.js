import { useEffect, useState } from 'react';
import { UrlTile } from 'react-native-maps';
import Feature from './Feature';

const TIME_TO_MOUNT_MS = 100;

export default function IosTiles({ urlTemplate, zIndex }) {
  const [mountedTemplate, setMountedTemplate] = useState(null);

  // Props arrive in no set order, and a zIndex that comes before the template is lost.
  // So it starts a step too low, and is sent again once the layer exists.
  useEffect(() => {
    const timer = setTimeout(() => setMountedTemplate(urlTemplate), TIME_TO_MOUNT_MS);
    return () => clearTimeout(timer);
  }, [urlTemplate]);

  return (
    <Feature>
      <UrlTile
        // A changed template is never attached to the map.
        key={urlTemplate}
        urlTemplate={urlTemplate}
        zIndex={mountedTemplate === urlTemplate ? zIndex : zIndex - 1}
      />
    </Feature>
  );
}
