import { imagePath } from '@tarnway/core/photos/photoRules';
import { useState } from 'react';
import styled from 'styled-components/native';
import PlacePinLayer from '../../map/layers/PlacePinLayer';
import { STACKING } from '../../map/stacking';
import { useServices } from '../../services/ServicesContext';
import Label from '../../ui/components/Label';
import { countText } from '../../ui/quantities';
import { color, ink, mapTheme, radius, space } from '../../ui/theme';
import Picture from '../components/Picture';
import { titleOf } from '../photoWords';

/** It stands above its place, so that a peak or a hut there can still be tapped. */
const TIP = { x: 0.5, y: 1 };

const shortCount = (count) => (count < 1000 ? count : `${Math.floor(count / 1000)}k`);

/** A thumbnail on the map, which stands for `count` photos. A trail condition has an amber rim. */
export default function PhotoPin({ photo, count, onPress }) {
  const { api } = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const rimColor = photo.category === 'trailCondition' ? mapTheme.warningBorder : ink.casing;
  return (
    <PlacePinLayer
      place={photo}
      anchor={TIP}
      label={count === 1 ? `Photo: ${titleOf(photo)}` : countText(count, 'photo')}
      look={`${count} ${isLoaded}`}
      zIndex={STACKING.photoPin}
      onPress={onPress}
    >
      <Target collapsable={false}>
        <Tail $color={rimColor} />
        <Rim $color={rimColor}>
          <Thumbnail
            uri={api.urlOf(imagePath(photo.remoteId, 'thumbnail'))}
            onLoad={() => setIsLoaded(true)}
          />
        </Rim>
        {count > 1 && (
          <Count>
            <Label variant="badge" tone="onPrimary" allowFontScaling={false}>
              {shortCount(count)}
            </Label>
          </Count>
        )}
      </Target>
    </PlacePinLayer>
  );
}

const Target = styled.View`
  align-items: center;
  padding: ${space.hair}px ${space.hair}px 6px;
`;

const Rim = styled.View`
  padding: 2px;
  border-radius: ${radius.button}px;
  border: 0.5px solid ${color('outline')};
  background-color: ${({ $color }) => $color};
`;

const Tail = styled(Rim)`
  position: absolute;
  bottom: 2px;
  width: 10px;
  height: 10px;
  border-radius: 1px;
  transform: rotate(45deg);
`;

const Thumbnail = styled(Picture)`
  width: 36px;
  height: 36px;
  border-radius: ${radius.field}px;
`;

const Count = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  padding: 1px 5px;
  border-radius: ${radius.button}px;
  border: 1px solid ${ink.casing};
  background-color: ${color('primary')};
`;
