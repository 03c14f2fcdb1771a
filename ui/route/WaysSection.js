import styled from 'styled-components/native';
import FactRow from '../components/FactRow';
import Section from '../components/Section';
import useQuantities from '../hooks/useQuantities';
import { ink } from '../theme';
import { SURFACE_NAMES, WAY_TYPE_NAMES } from './routeWords';

const longestFirst = (metresByName) =>
  Object.entries(metresByName)
    .filter(([, metres]) => metres >= 1)
    .sort((a, b) => b[1] - a[1]);

export default function WaysSection({ surfaces, wayTypes }) {
  const { distance } = useQuantities();
  // A lift has no surface to know.
  const unknown = (surfaces.unknown ?? 0) - (wayTypes.lift ?? 0);
  const shares = longestFirst({ ...surfaces, unknown });
  if (shares.length === 0) return null;
  return (
    <>
      <Section title="Surfaces">
        <Bar>
          {shares.map(([name, metres]) => (
            <Share key={name} $surface={name} $metres={metres} />
          ))}
        </Bar>
        {shares.map(([name, metres]) => (
          <FactRow
            key={name}
            mark={<Key $surface={name} />}
            label={SURFACE_NAMES[name]}
            value={distance(metres)}
          />
        ))}
      </Section>
      <Section title="Way types">
        {longestFirst(wayTypes).map(([name, metres]) => (
          <FactRow key={name} label={WAY_TYPE_NAMES[name]} value={distance(metres)} />
        ))}
      </Section>
    </>
  );
}

const Bar = styled.View`
  flex-direction: row;
  gap: 2px;
  height: 12px;
  overflow: hidden;
  border-radius: 6px;
`;

const Fill = styled.View`
  background-color: ${({ $surface }) => ink.surfaces[$surface]};
`;

const Share = styled(Fill)`
  flex-grow: ${({ $metres }) => Math.round($metres)};
`;

const Key = styled(Fill)`
  width: 12px;
  height: 12px;
  border-radius: 6px;
`;
