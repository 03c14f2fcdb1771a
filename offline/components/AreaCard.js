import styled from 'styled-components/native';
import Badge from '../../ui/components/Badge';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Card, Column, Wrap } from '../../ui/components/layout';
import Touchable from '../../ui/components/Touchable';
import { space } from '../../ui/theme';
import { heldText, STATE_BADGES } from '../areaWords';
import AreaOutline from './AreaOutline';
import AreaProgress from './AreaProgress';

export default function AreaCard({ area, onPress }) {
  const { name, cells, held, download, state, isDamaged } = area;
  return (
    <Frame $gap={space.edge}>
      <Summary onPress={onPress}>
        <AreaOutline cells={cells} />
        <Words $gap={3}>
          <Label variant="title" numberOfLines={2}>
            {name}
          </Label>
          <Label variant="secondary" tone="muted">
            {held ? heldText(held) : 'Not ready for offline use yet'}
          </Label>
          <Wrap $gap={space.hair}>
            {held && download && <Badge {...STATE_BADGES[isDamaged ? 'damaged' : 'ready']} />}
            <Badge {...STATE_BADGES[state]} />
          </Wrap>
        </Words>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Summary>
      <AreaProgress area={area} />
    </Frame>
  );
}

const Frame = styled(Card)`
  padding: ${space.edge}px;
`;

const Summary = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.edge}px;
`;

const Words = styled(Column)`
  flex: 1;
`;
