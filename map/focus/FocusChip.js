import styled from 'styled-components/native';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/settings';
import Icon from '../../ui/components/Icon';
import IconButton from '../../ui/components/IconButton';
import Label from '../../ui/components/Label';
import { Row } from '../../ui/components/layout';
import Touchable from '../../ui/components/Touchable';
import { color, floating, radius, space } from '../../ui/theme';
import useFocusedShape from '../hooks/useFocusedShape';

/** Says why the map is dimmed, leads back to the shape with `onShow(bbox)`, and ends the focus. */
export default function FocusChip({ onShow }) {
  const { settings } = useServices();
  const shape = useFocusedShape();
  if (useSetting('focusMode') === 'off' || !shape) return null;
  return (
    <Frame $gap={0} style={floating}>
      <Caption aria-label={`Show ${shape.name}`} onPress={() => onShow(shape.bbox)}>
        <Icon name="material:center-focus-strong" size={18} tone="accent" />
        <Label variant="label" numberOfLines={1}>
          {shape.name}
        </Label>
      </Caption>
      <IconButton
        icon="close"
        tone="muted"
        label="Turn the focus off"
        onPress={() => settings.setState({ focusMode: 'off' })}
      />
    </Frame>
  );
}

const Frame = styled(Row)`
  align-self: flex-start;
  max-width: 100%;
  border-radius: ${radius.chip}px;
  background-color: ${color('card')};
`;

const Caption = styled(Touchable)`
  flex-shrink: 1;
  flex-direction: row;
  align-self: stretch;
  align-items: center;
  gap: 6px;
  padding-left: ${space.edge}px;
`;
