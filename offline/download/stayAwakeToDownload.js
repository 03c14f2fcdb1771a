/** A phone that locks itself suspends the app, and with it a download that the user is waiting for. */
export function stayAwakeToDownload({ areas, drivers }) {
  let letGo = null;
  areas.store.subscribe(({ all }) => {
    if (all.some(({ state }) => state === 'downloading')) {
      letGo ??= drivers.keepAwake();
    } else {
      letGo?.();
      letGo = null;
    }
  });
}
