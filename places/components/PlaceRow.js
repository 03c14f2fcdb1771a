import styled, { useTheme } from 'styled-components/native';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Grow } from '../../ui/components/layout';
import Touchable from '../../ui/components/Touchable';
import useQuantities from '../../ui/hooks/useQuantities';
import { placeColor, placeIcon } from '../../ui/placeLooks';
import { space } from '../../ui/theme';
import useDistanceTo from '../hooks/useDistanceTo';
import { placeDetails } from '../place';

export default function PlaceRow({ place, onPress }) {
  const quantities = useQuantities();
  const distanceM = useDistanceTo(place);
  const { accentFill } = useTheme();
  const fill = placeColor(place);
  return (
    <Frame onPress={() => onPress(place)}>
      <Disc $fill={fill ?? accentFill}>
        <Icon name={placeIcon(place)} size={20} tone={fill ? 'onPrimary' : 'accent'} />
      </Disc>
      <Grow>
        <Label variant="label" numberOfLines={2}>
          {place.name}
        </Label>
        <Label variant="secondary" tone="muted" numberOfLines={2}>
          {placeDetails(place, quantities)}
        </Label>
      </Grow>
      <Label variant="secondary" tone="muted">
        {quantities.distance(distanceM)}
      </Label>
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
  width: 40px;
  height: 40px;
  align-items: center;
  justify-content: center;
  border-radius: 20px;
  background-color: ${({ $fill }) => $fill};
`;
