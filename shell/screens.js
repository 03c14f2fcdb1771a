/* global require */

// A screen's code, and every library that only it needs, loads when it is first opened.

/** These are reached from every tab. */
const OFFLINE_SCREENS = {
  Areas: { load: () => require('../offline/AreasScreen'), title: 'Offline areas' },
  Area: { load: () => require('../offline/AreaScreen'), title: 'Offline area' },
  AreaFrame: { load: () => require('../offline/AreaFrameScreen') },
  NewArea: { load: () => require('../offline/NewAreaScreen'), title: 'Download an area' },
  WhereAmI: { load: () => require('../offline/WhereAmIScreen'), title: 'Where am I' },
};

/** The tabs, and the stack of screens in each. A screen with no title has no header bar. */
export const TABS = {
  MapTab: {
    title: 'Map',
    icon: 'map',
    screens: {
      Home: { load: () => require('../home/HomeScreen') },
      Planner: { load: () => require('../planner/PlannerScreen') },
      Bookmarks: { load: () => require('../places/BookmarksScreen'), title: 'Bookmarks' },
      Recording: { load: () => require('../recording/RecordingScreen') },
      Destination: { load: () => require('../guidance/DestinationScreen') },
      Guidance: { load: () => require('../guidance/GuidanceScreen') },
      Car: { load: () => require('../car/CarScreen'), hidesTabs: true },
      OwnPhotos: { load: () => require('../photos/OwnPhotosScreen'), title: 'Your photos' },
      PhotoUpload: { load: () => require('../photos/PhotoUploadScreen'), title: 'Share a photo' },
      PhotoPlace: { load: () => require('../photos/PhotoPlaceScreen') },
      PhotoCluster: { load: () => require('../photos/PhotoClusterScreen'), title: 'Photos here' },
      Photo: { load: () => require('../photos/PhotoScreen'), title: 'Photo' },
      Sky: { load: () => require('../sky/SkyScreen'), title: 'Sun & moon' },
      ...OFFLINE_SCREENS,
    },
  },
  LibraryTab: {
    title: 'Library',
    icon: 'albums',
    screens: {
      Library: { load: () => require('../library/LibraryScreen'), title: 'Library' },
      Detail: { load: () => require('../library/DetailScreen'), title: 'Details' },
      LineMap: { load: () => require('../library/LineMapScreen') },
      Trim: { load: () => require('../library/TrimScreen') },
      Partner: { load: () => require('../compare/PartnerScreen'), title: 'Compare' },
      Compare: { load: () => require('../compare/CompareScreen') },
      ...OFFLINE_SCREENS,
    },
  },
  SettingsTab: {
    title: 'Settings',
    icon: 'settings',
    screens: {
      Settings: { load: () => require('../settings/SettingsScreen'), title: 'Settings' },
      ...OFFLINE_SCREENS,
    },
  },
};
