import styled from 'styled-components/native';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import Touchable from '../../ui/components/Touchable';
import { color, floating, size, space } from '../../ui/theme';

/** Looks like the search field, and opens it. Put it in a Row. */
export default function SearchButton({ label, style, onPress }) {
  return (
    <Field aria-label={label} style={[floating, style]} onPress={onPress}>
      <Icon name="search" size={20} tone="muted" />
      <Prompt variant="title" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Prompt>
    </Field>
  );
}

const Field = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${space.edge}px;
  min-height: ${size.mapButton}px;
  padding: 0 ${space.gutter}px;
  border-radius: ${size.mapButton / 2}px;
  background-color: ${color('card')};
`;

const Prompt = styled(Label)`
  font-weight: 400;
`;
