import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import GuidanceBar from '../../guidance/components/GuidanceBar';
import LocateButton from '../../map/components/LocateButton';
import MapButtons from '../../map/components/MapButtons';
import MapChrome from '../../map/components/MapChrome';
import WhereAmIButton from '../../map/components/WhereAmIButton';
import PhotosButton from '../../photos/components/PhotosButton';
import LiveBar from '../../recording/components/LiveBar';
import RecordButton from '../../recording/components/RecordButton';
import DockButton from '../../ui/components/DockButton';
import { Column } from '../../ui/components/layout';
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
      <MapButtons left={<WhereAmIButton />}>
        <PhotosButton onPress={() => navigation.navigate('OwnPhotos')} />
        <RoundButton
          icon="bookmarks-outline"
          label="Bookmarks"
          onPress={() => navigation.navigate('Bookmarks')}
        />
        <LocateButton onLocate={(place) => mapRef.current.show(place)} />
      </MapButtons>
      <Cards>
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
      </Cards>
    </MapChrome>
  );
}

const Cards = styled(Column)`
  width: 100%;
  max-width: 420px;
`;

const Dock = styled.View`
  flex-direction: row;
  padding: ${space.hair}px;
  border-radius: ${radius.chip}px;
  background-color: ${color('card')};
`;
