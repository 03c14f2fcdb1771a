import CarScreen from '../car/CarScreen';
import CompareScreen from '../compare/CompareScreen';
import PartnerScreen from '../compare/PartnerScreen';
import DestinationScreen from '../guidance/DestinationScreen';
import GuidanceScreen from '../guidance/GuidanceScreen';
import HomeScreen from '../home/HomeScreen';
import DetailScreen from '../library/DetailScreen';
import LibraryScreen from '../library/LibraryScreen';
import LineMapScreen from '../library/LineMapScreen';
import TrimScreen from '../library/TrimScreen';
import AreaFrameScreen from '../offline/AreaFrameScreen';
import AreaScreen from '../offline/AreaScreen';
import AreasScreen from '../offline/AreasScreen';
import NewAreaScreen from '../offline/NewAreaScreen';
import WhereAmIScreen from '../offline/WhereAmIScreen';
import OwnPhotosScreen from '../photos/OwnPhotosScreen';
import PhotoClusterScreen from '../photos/PhotoClusterScreen';
import PhotoPlaceScreen from '../photos/PhotoPlaceScreen';
import PhotoScreen from '../photos/PhotoScreen';
import PhotoUploadScreen from '../photos/PhotoUploadScreen';
import BookmarksScreen from '../places/BookmarksScreen';
import PlannerScreen from '../planner/PlannerScreen';
import RecordingScreen from '../recording/RecordingScreen';
import SettingsScreen from '../settings/SettingsScreen';
import SkyScreen from '../sky/SkyScreen';

/** These are reached from every tab. */
const OFFLINE_SCREENS = {
  Areas: { component: AreasScreen, title: 'Offline areas' },
  Area: { component: AreaScreen, title: 'Offline area' },
  AreaFrame: { component: AreaFrameScreen },
  NewArea: { component: NewAreaScreen, title: 'Download an area' },
  WhereAmI: { component: WhereAmIScreen, title: 'Where am I' },
};

/** The tabs, and the stack of screens in each. A screen with no title has no header bar. */
export const TABS = {
  MapTab: {
    title: 'Map',
    icon: 'map',
    screens: {
      Home: { component: HomeScreen },
      Planner: { component: PlannerScreen },
      Bookmarks: { component: BookmarksScreen, title: 'Bookmarks' },
      Recording: { component: RecordingScreen },
      Destination: { component: DestinationScreen },
      Guidance: { component: GuidanceScreen },
      Car: { component: CarScreen, hidesTabs: true },
      OwnPhotos: { component: OwnPhotosScreen, title: 'Your photos' },
      PhotoUpload: { component: PhotoUploadScreen, title: 'Share a photo' },
      PhotoPlace: { component: PhotoPlaceScreen },
      PhotoCluster: { component: PhotoClusterScreen, title: 'Photos here' },
      Photo: { component: PhotoScreen, title: 'Photo' },
      Sky: { component: SkyScreen, title: 'Sun & moon' },
      ...OFFLINE_SCREENS,
    },
  },
  LibraryTab: {
    title: 'Library',
    icon: 'albums',
    screens: {
      Library: { component: LibraryScreen, title: 'Library' },
      Detail: { component: DetailScreen, title: 'Details' },
      LineMap: { component: LineMapScreen },
      Trim: { component: TrimScreen },
      Partner: { component: PartnerScreen, title: 'Compare' },
      Compare: { component: CompareScreen },
      ...OFFLINE_SCREENS,
    },
  },
  SettingsTab: {
    title: 'Settings',
    icon: 'settings',
    screens: {
      Settings: { component: SettingsScreen, title: 'Settings' },
      ...OFFLINE_SCREENS,
    },
  },
};
