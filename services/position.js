import { createStore } from 'zustand';

/**
 * Where the user is, for the screens. The GPS runs only while one of them watches.
 * `permission` is null until it has been read.
 *
 * @param {import('../drivers/location').LocationDriver} location
 */
export function createPosition(location) {
  const store = createStore(() => ({ permission: null, fix: null }));
  let watchers = 0;
  let stopGps = null;

  function switchGps() {
    const isWanted = watchers > 0 && canLocate(store.getState().permission);
    if (isWanted && !stopGps) {
      stopGps = location.watch(
        (fix) => store.setState({ fix }),
        // The next look at the permission, such as a tap on the locate button, tries again.
        () => {
          stopGps?.();
          stopGps = null;
        },
      );
    } else if (!isWanted && stopGps) {
      stopGps();
      stopGps = null;
    }
  }

  function adopt(permission) {
    store.setState(canLocate(permission) ? { permission } : { permission, fix: null });
    switchGps();
    return permission;
  }

  const checkPermission = async () => adopt(await location.readPermission());

  return {
    store,
    checkPermission,
    askPermission: async () => adopt(await location.askPermission()),

    /** Takes a fix from a connected car's link, which has them also while no screen watches. */
    report: (fix) => store.setState({ fix }),

    /** Keeps `fix` fresh until the returned function is called. It never prompts. */
    watch() {
      watchers += 1;
      checkPermission();
      return () => {
        watchers -= 1;
        switchGps();
      };
    },
  };
}

export const canLocate = (permission) => permission === 'precise' || permission === 'approximate';
