import styled from 'styled-components/native';
import { ink, mapTheme, type } from '../theme';

export default function WaypointDisc({ number }) {
  return (
    <Disc>
      <Digits allowFontScaling={false}>{number}</Digits>
    </Disc>
  );
}

const Disc = styled.View`
  width: 26px;
  height: 26px;
  align-items: center;
  justify-content: center;
  border-radius: 13px;
  border: 2px solid ${ink.casing};
  background-color: ${ink.waypoint};
`;

const Digits = styled.Text`
  color: ${mapTheme.text};
  font-size: ${type.caption[0]}px;
  font-weight: 800;
`;
