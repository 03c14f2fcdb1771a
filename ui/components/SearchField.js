import styled, { useTheme } from 'styled-components/native';
import { color, size, space, type } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';

/** A rounded search field. With `onBack`, an arrow takes the magnifier's place. */
export default function SearchField({
  label,
  value,
  onChange,
  onBack,
  backLabel,
  style,
  ...props
}) {
  const theme = useTheme();
  return (
    <Frame style={style}>
      {onBack ? (
        <IconButton icon="arrow-back" label={backLabel} onPress={onBack} />
      ) : (
        <Magnifier>
          <Icon name="search" size={20} tone="muted" />
        </Magnifier>
      )}
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.muted}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </Frame>
  );
}

const Frame = styled.View`
  flex-direction: row;
  align-items: center;
  min-height: ${size.mapButton}px;
  padding: 0 ${space.hair}px;
  border-radius: ${size.mapButton / 2}px;
  border: 1px solid ${color('border')};
  background-color: ${color('card')};
`;

const Magnifier = styled.View`
  width: ${size.target}px;
  align-items: center;
`;

const Input = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: ${size.target}px;
  color: ${color('text')};
  font-size: ${type.title[0]}px;
  outline-style: solid;
  outline-width: 0;
`;
