import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ImportDialog from './components/ImportDialog';
import ShelfBar from './components/ShelfBar';
import useGpxImport from './hooks/useGpxImport';
import ShelfScreen from './ShelfScreen';

const Tabs = createBottomTabNavigator();
const SHELVES = { routes: 'Routes', tracks: 'Tracks' };
const renderBar = (props) => <ShelfBar {...props} />;

export default function LibraryScreen({ navigation }) {
  const gpxImport = useGpxImport(handleImported);

  function handleImported(items) {
    const lineCount = items.tracks.length + items.routes.length;
    const kind = items.tracks.length > 0 ? 'tracks' : 'routes';
    if (lineCount > 0) navigation.navigate('Library', { screen: SHELVES[kind] });
    if (lineCount === 1) navigation.navigate('Detail', { kind, id: items[kind][0].id });
  }

  return (
    <>
      <Tabs.Navigator
        tabBar={renderBar}
        backBehavior="none"
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        {Object.entries(SHELVES).map(([kind, name]) => (
          <Tabs.Screen key={kind} name={name}>
            {() => <ShelfScreen kind={kind} onImport={gpxImport.start} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      {gpxImport.state && <ImportDialog {...gpxImport.state} onCancel={gpxImport.cancel} />}
    </>
  );
}
