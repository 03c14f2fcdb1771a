import { sum } from '@tarnway/core/numbers';

const usageOf = (collection, label, icon) => ({
  label,
  icon,
  measure: async () => ({
    bytes: await collection.sizeInBytes(),
    count: collection.store.getState().records.size,
  }),
});

function mapCacheOwner(caches) {
  const clear = () => Promise.all(caches.map((cache) => cache.clear()));
  async function measure() {
    const sizes = await Promise.all(caches.map((cache) => cache.size()));
    return { bytes: sum(sizes) };
  }
  return { erase: clear, usage: { label: 'Map cache', icon: 'map-outline', measure, clear } };
}

/**
 * Who keeps data on the phone, in the order that Settings shows them.
 *
 * @returns {import('../services/dataOwners').DataOwner[]}
 */
export function listDataOwners(services) {
  const { routes, tracks, bookmarks, comparisons } = services;
  return [
    { erase: services.drivers.documents.removeCopies },
    { erase: services.recorder.erase },
    { erase: services.guide.stop },
    { erase: services.dashboard.actions.cancel },
    { erase: services.planner.forgetHistory },
    {
      usage: usageOf(routes, 'Routes', 'material:route'),
      backup: { name: 'routes', noun: ['route', 'routes'], ...routes.forBackup },
    },
    {
      usage: usageOf(tracks, 'Tracks', 'footsteps-outline'),
      backup: { name: 'tracks', noun: ['track', 'tracks'], ...tracks.forBackup },
    },
    {
      usage: usageOf(bookmarks, 'Bookmarks', 'bookmark-outline'),
      backup: {
        name: 'bookmarks',
        noun: ['bookmark', 'bookmarks'],
        collection: bookmarks,
        traitsOf: ({ name, coords }) => [name, coords],
      },
    },
    {
      backup: { name: 'comparisons', noun: ['comparison', 'comparisons'], collection: comparisons },
    },
    services.ownPhotos.dataOwner,
    services.areas.dataOwner,
    mapCacheOwner([services.tileCache, services.poiCache, services.horizons]),
  ];
}
