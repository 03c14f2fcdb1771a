import styled from 'styled-components/native';
import Label from '../../ui/components/Label';
import Touchable from '../../ui/components/Touchable';
import { color, size } from '../../ui/theme';

/** The library's tab bar. */
export default function ShelfBar({ state, navigation }) {
  return (
    <Bar role="tablist">
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          role="tab"
          aria-selected={index === state.index}
          onPress={() => navigation.navigate(name)}
        >
          <Label variant="title" tone={index === state.index ? 'text' : 'muted'}>
            {name}
          </Label>
        </Tab>
      ))}
    </Bar>
  );
}

const Bar = styled.View`
  flex-direction: row;
  background-color: ${color('bar')};
`;

const Tab = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  min-height: ${size.target + 2}px;
  border-bottom-width: 2px;
  border-bottom-color: ${(props) => props.theme[props['aria-selected'] ? 'accent' : 'border']};
`;
