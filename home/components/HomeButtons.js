import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import GuidanceBar from '../../guidance/components/GuidanceBar';
import LocateButton from '../../map/components/LocateButton';
import MapChrome from '../../map/components/MapChrome';
import WhereAmIButton from '../../map/components/WhereAmIButton';
import PhotosButton from '../../photos/components/PhotosButton';
import LiveBar from '../../recording/components/LiveBar';
import RecordButton from '../../recording/components/RecordButton';
import DockButton from '../../ui/components/DockButton';
import RoundButton from '../../ui/components/RoundButton';
import { color, floating, radius, space } from '../../ui/theme';
import { CLEAR_OF_CHROME } from '../clearance';
import ActiveLineCard from './ActiveLineCard';
import PlanButton from './PlanButton';

/** From the top: round buttons along the right edge, cards, and the dock of main actions. */
export default function HomeButtons({ home: { mapRef, open } }) {
  const navigation = useNavigation();
  const openRecording = () => navigation.navigate('Recording');
  return (
    <MapChrome bottom={0}>
      <PhotosButton onPress={() => navigation.navigate('OwnPhotos')} />
      <RoundButton
        icon="bookmarks-outline"
        label="Bookmarks"
        onPress={() => navigation.navigate('Bookmarks')}
      />
      <WhereAmIButton />
      <LocateButton onLocate={(place) => mapRef.current.show(place)} />
      <ActiveLineCard onShow={(bbox) => mapRef.current.fit(bbox, CLEAR_OF_CHROME)} />
      <GuidanceBar
        onPress={(route) => navigation.navigate(route.activity === 'car' ? 'Car' : 'Guidance')}
      />
      <LiveBar onPress={openRecording} />
      <Dock style={floating}>
        <RecordButton onStarted={openRecording} />
        <DockButton
          icon="material:navigation"
          label="Where to?"
          onPress={() => open('destination')}
        />
        <DockButton
          icon="material:directions-car"
          label="Car"
          aria-label="Car dashboard"
          onPress={() => navigation.navigate('Car')}
        />
        <PlanButton onPress={() => navigation.navigate('Planner')} />
      </Dock>
    </MapChrome>
  );
}

const Dock = styled.View`
  flex-direction: row;
  width: 100%;
  max-width: 420px;
  padding: ${space.hair}px;
  border-radius: ${radius.chip}px;
  background-color: ${color('card')};
`;
