import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import RoundButton from '../../ui/components/RoundButton';
import { size, space } from '../../ui/theme';

/** In a MapChrome's column of buttons, it takes no room and sits left of the one that follows. */
export default function WhereAmIButton() {
  const navigation = useNavigation();
  return (
    <Aside>
      <RoundButton
        icon="material:emergency-share"
        tone="danger"
        label="Where am I"
        onPress={() => navigation.navigate('WhereAmI')}
      />
    </Aside>
  );
}

const Aside = styled.View`
  align-self: flex-start;
  margin-bottom: -${size.mapButton + space.gap}px;
`;
