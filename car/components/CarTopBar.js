import styled from 'styled-components/native';
import SearchButton from '../../places/components/SearchButton';
import { useServices } from '../../services/ServicesContext';
import { Row } from '../../ui/components/layout';
import { size, space } from '../../ui/theme';
import { OVERLAYS_LABEL, SEARCH_LABEL } from '../words';
import CarRoundButton from './CarRoundButton';

export default function CarTopBar({ showsRoads, onSearch, onLeave }) {
  const { dashboard } = useServices();
  return (
    <Bar>
      <CarRoundButton icon="arrow-back" label="Leave the car dashboard" onPress={onLeave} />
      <LargeSearchButton label={SEARCH_LABEL} onPress={onSearch} />
      <CarRoundButton
        role="switch"
        aria-checked={showsRoads}
        icon={showsRoads ? 'material:layers' : 'material:layers-clear'}
        tone={showsRoads ? 'accent' : 'muted'}
        label={OVERLAYS_LABEL}
        onPress={dashboard.actions.overlays}
      />
    </Bar>
  );
}

const Bar = styled(Row)`
  max-width: 480px;
`;

const LargeSearchButton = styled(SearchButton)`
  gap: ${space.gap}px;
  min-height: ${size.carButton}px;
  padding-right: ${space.hair}px;
  border-radius: ${size.carButton / 2}px;
`;
