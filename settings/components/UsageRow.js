import styled from 'styled-components/native';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Row, Wrap } from '../../ui/components/layout';
import { bytesText, wholeText } from '../../ui/quantities';
import { size, space } from '../../ui/theme';
import ClearButton from './ClearButton';
import HintLabel from './HintLabel';

export default function UsageRow({ icon, label, bytes, count, clear }) {
  return (
    <Frame role="group" aria-label={label} $gap={space.edge}>
      <Icon name={icon} tone="muted" />
      <Name>
        <Label>{label}</Label>
        {count > 0 && <HintLabel>{wholeText(count)}</HintLabel>}
      </Name>
      {clear && bytes > 0 && <ClearButton label={label} onClear={clear} />}
      <Label tone="muted">{bytesText(bytes)}</Label>
    </Frame>
  );
}

const Frame = styled(Row)`
  min-height: ${size.target}px;
`;

const Name = styled(Wrap)`
  flex: 1;
`;
