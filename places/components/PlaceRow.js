import { PLACE_KINDS } from '@tarnway/core/places/kinds';
import styled from 'styled-components/native';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Grow } from '../../ui/components/layout';
import Touchable from '../../ui/components/Touchable';
import useQuantities from '../../ui/hooks/useQuantities';
import { placeIcon } from '../../ui/placeLooks';
import { color, space } from '../../ui/theme';

export default function PlaceRow({ place, onPress }) {
  const { distance, height } = useQuantities();
  const details = [
    PLACE_KINDS[place.kind]?.label,
    place.ele != null && height(place.ele),
    place.locality,
  ];
  return (
    <Frame onPress={() => onPress(place)}>
      <Disc>
        <Icon name={placeIcon(place)} size={20} tone="accent" />
      </Disc>
      <Grow>
        <Label variant="label" numberOfLines={2}>
          {place.name}
        </Label>
        <Label variant="secondary" tone="muted" numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </Label>
      </Grow>
      {place.distanceM != null && (
        <Label variant="secondary" tone="muted">
          {distance(place.distanceM)}
        </Label>
      )}
    </Frame>
  );
}

const Frame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.edge}px;
  padding: 10px ${space.hair}px;
`;

const Disc = styled.View`
  padding: 10px;
  border-radius: 20px;
  background-color: ${color('accentFill')};
`;
