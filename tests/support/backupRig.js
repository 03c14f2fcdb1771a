import { createBookmarks } from '../../services/bookmarks';
import { createNotices } from '../../services/notices';
import { routeLayout, trackLayout } from '../../services/savedLines';
import { createSettings } from '../../services/settings';
import { createStorage } from '../../services/storage/createStorage';

/** As much of the app's services as a backup of routes, tracks and bookmarks needs. */
export async function backupRig(drivers) {
  const storage = createStorage(drivers, createNotices());
  const settings = createSettings({ storage, newId: drivers.newId });
  const tracks = storage.lines('tracks', trackLayout);
  const routes = storage.lines('routes', routeLayout);
  const bookmarks = createBookmarks(storage);
  const dataOwners = [
    { backup: { name: 'routes', noun: ['route', 'routes'], ...routes.forBackup } },
    { backup: { name: 'tracks', noun: ['track', 'tracks'], ...tracks.forBackup } },
    { backup: { name: 'bookmarks', noun: ['bookmark', 'bookmarks'], collection: bookmarks } },
  ];
  await settings.storedDeviceId();
  return { drivers, storage, settings, routes, tracks, bookmarks, dataOwners };
}

export const trackNamed = (name, points) => ({
  id: name,
  name,
  activity: 'hike',
  distanceM: points.length,
  createdAt: '2027-01-01T08:00:00Z',
  segments: [points],
});
