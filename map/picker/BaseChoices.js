import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import cycling from '../../assets/layers/cycling.png';
import outdoor from '../../assets/layers/outdoor.png';
import satellite from '../../assets/layers/satellite.png';
import topographic from '../../assets/layers/topographic.png';
import vector from '../../assets/layers/vector.png';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/settings';
import Label from '../../ui/components/Label';
import { Wrap } from '../../ui/components/layout';
import Touchable from '../../ui/components/Touchable';
import { radius, space } from '../../ui/theme';
import { LAYER_NAMES } from './layerNames';

const PREVIEWS = { outdoor, topographic, cycling, satellite, vector };
const LARGEST_PREVIEW = 72;
/** Leaves room for five previews, their rings and their names on the narrowest phone. */
const PREVIEW_SHARE_OF_WIDTH = 0.14;

export default function BaseChoices() {
  const { settings } = useServices();
  const chosen = useSetting('baseLayer');
  const side = Math.min(useWindowDimensions().width * PREVIEW_SHARE_OF_WIDTH, LARGEST_PREVIEW);
  return (
    <Wrap role="radiogroup" aria-label="Base map" $gap={0}>
      {Object.entries(PREVIEWS).map(([baseLayer, preview]) => (
        <Choice
          key={baseLayer}
          role="radio"
          aria-label={LAYER_NAMES[baseLayer]}
          aria-checked={baseLayer === chosen}
          onPress={() => settings.setState({ baseLayer })}
        >
          <Ring $isChosen={baseLayer === chosen}>
            <Preview source={preview} style={{ width: side, height: side }} />
          </Ring>
          <Label variant="badge" tone={baseLayer === chosen ? 'accent' : 'muted'}>
            {LAYER_NAMES[baseLayer]}
          </Label>
        </Choice>
      ))}
    </Wrap>
  );
}

const Choice = styled(Touchable)`
  flex-grow: 1;
  align-items: center;
  gap: ${space.hair}px;
`;

const Ring = styled.View`
  padding: 2px;
  border-radius: ${radius.card}px;
  border: 2px solid ${({ $isChosen, theme }) => ($isChosen ? theme.accent : theme.page)};
`;

const Preview = styled.Image`
  border-radius: ${radius.row}px;
`;
