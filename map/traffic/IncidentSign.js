import { memo } from 'react';
import styled from 'styled-components/native';
import Icon from '../../ui/components/Icon';
import { ink, radius, size } from '../../ui/theme';
import { INCIDENT_LOOKS } from './incidentLooks';

const PLATE_SIZE = 30;

/** A square plate, so that it is never taken for a place's round pin, inside a full-sized target. */
function IncidentSign({ kind }) {
  const { icon, color } = INCIDENT_LOOKS[kind];
  return (
    <Target collapsable={false}>
      <Plate $color={color}>
        <Icon name={icon} size={20} color={ink.casing} />
      </Plate>
    </Target>
  );
}

export default memo(IncidentSign);

const Target = styled.View`
  width: ${size.target}px;
  height: ${size.target}px;
  align-items: center;
  justify-content: center;
`;

const Plate = styled.View`
  width: ${PLATE_SIZE}px;
  height: ${PLATE_SIZE}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.field}px;
  border: 2px solid ${ink.casing};
  background-color: ${({ $color }) => $color};
`;
