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
  const { routes, tracks, bookmarks, tileCache } = services;
  return [
    { erase: services.recorder.erase },
    { erase: services.planner.forgetHistory },
    { usage: usageOf(routes, 'Routes', 'trail-sign-outline') },
    { usage: usageOf(tracks, 'Tracks', 'footsteps-outline') },
    { usage: usageOf(bookmarks, 'Bookmarks', 'bookmark-outline') },
    { erase: tileCache.clear },
  ];
}
