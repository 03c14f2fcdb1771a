const usageOf = (collection, label, icon) => ({
  label,
  icon,
  measure: async () => ({
    bytes: await collection.sizeInBytes(),
    count: collection.store.getState().records.size,
  }),
});

/**
 * Who keeps data on the phone, in the order that Settings shows them.
 *
 * @returns {import('../services/dataOwners').DataOwner[]}
 */
export function listDataOwners(services) {
  const { routes, tracks, bookmarks, comparisons, poiCache, tileCache } = services;
  const clearMapCache = () => Promise.all([tileCache.clear(), poiCache.clear()]);
  return [
    { erase: services.drivers.documents.removeCopies },
    { erase: services.recorder.erase },
    { erase: services.guide.stop },
    { erase: services.planner.forgetHistory },
    { erase: services.horizons.clear },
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
    {
      erase: clearMapCache,
      usage: {
        label: 'Map cache',
        icon: 'map-outline',
        measure: async () => ({ bytes: (await tileCache.size()) + (await poiCache.size()) }),
        clear: clearMapCache,
      },
    },
  ];
}
