import { placeToPoint } from '@tarnway/core/geo/coordinates';
import { placeToward } from '@tarnway/core/geo/distance';
import { Fragment } from 'react';
import styled from 'styled-components/native';
import useMapDriver from '../../map/hooks/useMapDriver';
import DotLayer from '../../map/layers/DotLayer';
import LineLayer from '../../map/layers/LineLayer';
import { STACKING } from '../../map/stacking';
import Icon from '../../ui/components/Icon';
import { ink } from '../../ui/theme';
import { BODY_LOOKS } from '../skyWords';

export const DIRECTION_LENGTH_M = 1500;

/** A line from a place towards each Sighting, dashed while that body is hidden. */
export default function DirectionLayer({ place, sightings }) {
  const { Pin } = useMapDriver();

  function renderDirection({ body, azimuth, isShining }) {
    const { name, icon } = BODY_LOOKS[body];
    const end = placeToward(place, azimuth, DIRECTION_LENGTH_M);
    const line = [place, end].map(placeToPoint);
    const color = ink.sky.directions[body];
    return (
      <Fragment key={body}>
        <LineLayer
          line={line}
          color={color}
          width={3}
          isDashed={!isShining}
          zIndex={STACKING.route}
        />
        <Pin place={end} label={`${name} direction`} look={body} zIndex={STACKING.waypointPin}>
          <Disc $color={color}>
            <Icon name={icon} size={16} color={ink.casing} />
          </Disc>
        </Pin>
      </Fragment>
    );
  }

  return (
    <>
      {sightings.map(renderDirection)}
      <DotLayer place={place} color={ink.position} label={place.name} />
    </>
  );
}

const Disc = styled.View`
  padding: 4px;
  border-radius: 14px;
  border: 2px solid ${ink.casing};
  background-color: ${({ $color }) => $color};
`;
