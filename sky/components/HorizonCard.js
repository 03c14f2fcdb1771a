import { growBbox } from '@tarnway/core/geo/bbox';
import { sightingOf } from '@tarnway/core/sky/skyDay';
import { useState } from 'react';
import styled from 'styled-components/native';
import MapPreviewCard from '../../map/components/MapPreviewCard';
import { useServices } from '../../services/ServicesContext';
import ChoiceChips from '../../ui/components/ChoiceChips';
import FactRow from '../../ui/components/FactRow';
import Icon from '../../ui/components/Icon';
import { Card, Column } from '../../ui/components/layout';
import TimeSlider from '../../ui/components/TimeSlider';
import { ink, space } from '../../ui/theme';
import CrestKey from '../chart/CrestKey';
import HorizonChart from '../chart/HorizonChart';
import DirectionLayer, { DIRECTION_LENGTH_M } from '../layers/DirectionLayer';
import { BODY_LOOKS, skyPointText } from '../skyWords';

const VIEWS = [
  { value: 'all', label: 'All round' },
  { value: 'sun', label: 'Sun' },
  { value: 'moon', label: 'Moon' },
];
const STANDINGS = { inView: 'in view', behindTerrain: 'hidden', up: 'up', down: 'down' };

/** The chart and the map, and the slider that moves the sun and the moon on both. */
export default function HorizonCard({ outlook, day }) {
  const { place, clock, skyline } = outlook;
  const { drivers } = useServices();
  const [minutes, setMinutes] = useState(() => Math.floor(clock.minutesAt(drivers.now())));
  const [view, setView] = useState('all');
  const atMs = clock.instantOf(day.date, minutes);
  const sightings = ['sun', 'moon'].map((body) => sightingOf(outlook, body, atMs));

  return (
    <>
      <Frame $gap={0}>
        <HorizonChart outlook={outlook} day={day} view={view} sightings={sightings} />
        <Controls>
          {skyline && <CrestKey ridges={skyline.ridges} />}
          <TimeSlider
            label="Time of day"
            text={clock.timeText(atMs)}
            minutes={minutes}
            onChange={setMinutes}
          />
          {sightings.map(({ body, standing, ...point }) => (
            <FactRow
              key={body}
              mark={<Icon name={BODY_LOOKS[body].icon} size={18} color={ink.sky[body]} />}
              label={`${BODY_LOOKS[body].name} ${STANDINGS[standing]}`}
              value={skyPointText(point)}
            />
          ))}
          <ChoiceChips label="The chart shows" choices={VIEWS} value={view} onChange={setView} />
        </Controls>
      </Frame>
      <MapPreviewCard
        bbox={growBbox([place.lon, place.lat, place.lon, place.lat], DIRECTION_LENGTH_M)}
      >
        <DirectionLayer place={place} sightings={sightings} />
      </MapPreviewCard>
    </>
  );
}

const Frame = styled(Card)`
  padding: 0;
  overflow: hidden;
`;

const Controls = styled(Column)`
  padding: ${space.edge}px ${space.gutter}px;
`;
