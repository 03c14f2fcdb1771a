import { useQuery } from '@tanstack/react-query';
import { ScrollView } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { useServices } from '../../services/ServicesContext';
import Chip from '../../ui/components/Chip';
import Label from '../../ui/components/Label';
import { placeIcon } from '../../ui/placeLooks';
import { space } from '../../ui/theme';

/** The lakes, forests, reserves and municipalities that a place lies in. `onPick` gets an id. */
export default function ShapeChips({ place: { lat, lon }, onPick }) {
  const { api } = useServices();
  const { data: shapes = [] } = useQuery({
    queryKey: ['shapesAt', lat, lon],
    queryFn: ({ signal }) => api.get('/shapes', { params: { lat, lon }, signal }),
  });
  if (shapes.length === 0) return null;
  return (
    <Strip>
      <Label variant="secondary" tone="muted">
        Focus on
      </Label>
      {shapes.map((shape) => (
        <Chip
          key={shape.id}
          role="button"
          label={shape.name}
          aria-label={`Focus on ${shape.name}`}
          icon={placeIcon(shape)}
          onPress={() => onPick(shape.id)}
        />
      ))}
    </Strip>
  );
}

// React Native's own ScrollView loses its drags to the sheet around it.
const Strip = styled(ScrollView).attrs({
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  contentContainerStyle: { alignItems: 'center', gap: 6, paddingHorizontal: space.gutter },
})`
  margin: 0 -${space.gutter}px;
`;
