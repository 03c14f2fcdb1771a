import styled from 'styled-components/native';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Grow, Row } from '../../ui/components/layout';
import useQuantities from '../../ui/hooks/useQuantities';
import { CATEGORY_ICONS } from '../../ui/placeLooks';
import { ink } from '../../ui/theme';
import { countdownText } from '../directions';
import useKeptSupplies from '../hooks/useKeptSupplies';

const NAMES = { spring: 'Water', shelter: 'Shelter' };
/** Whoever has just passed a spring should not read that the nearest is an hour away. */
const STILL_HERE_M = 50;

/** The next water and the next shelter beyond `atM`. */
export default function SuppliesRow({ route, atM }) {
  const quantities = useQuantities();
  const { supplies, isLoading } = useKeptSupplies(route);
  const unknown = isLoading ? 'Looking…' : 'Not known offline';
  const ahead = supplies?.filter((supply) => supply.atM >= atM - STILL_HERE_M);
  const whereIs = (supply) =>
    supply.atM > atM ? countdownText(supply.atM - atM, quantities) : 'here';
  return (
    <Row>
      {Object.entries(NAMES).map(([category, name]) => {
        const next = ahead?.find((supply) => supply.category === category);
        return (
          <Half key={category} accessible>
            <Icon name={CATEGORY_ICONS[category]} tone="muted" color={next && ink.pois[category]} />
            <Grow>
              <Label variant="label" numberOfLines={1}>
                {next ? `${name} ${whereIs(next)}` : name}
              </Label>
              <Label variant="caption" tone="muted" numberOfLines={1}>
                {next?.name ?? (supplies ? 'None mapped ahead' : unknown)}
              </Label>
            </Grow>
          </Half>
        );
      })}
    </Row>
  );
}

const Half = styled(Row)`
  flex: 1;
`;
