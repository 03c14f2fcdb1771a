import { PIN_SIZE } from '@tarnway/core/places/pinGroups';
import { memo } from 'react';
import styled from 'styled-components/native';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { ink, size } from '../../ui/theme';

const HALO_ALPHA_HEX = '4D';

/** The face of a pin: an `icon` or a short `text` on a small disc, inside a full-sized target. */
function PinDisc({ icon, text, color, hasHalo }) {
  return (
    <Target collapsable={false} $halo={hasHalo ? color + HALO_ALPHA_HEX : 'transparent'}>
      <Disc $color={color}>
        {icon ? (
          <Icon name={icon} size={13} color={ink.casing} />
        ) : (
          <Count variant="badge" tone="onPrimary" allowFontScaling={false}>
            {text}
          </Count>
        )}
      </Disc>
    </Target>
  );
}

export default memo(PinDisc);

const Target = styled.View`
  min-width: ${size.target}px;
  height: ${size.target}px;
  align-items: center;
  justify-content: center;
  border-radius: ${size.target / 2}px;
  background-color: ${({ $halo }) => $halo};
`;

const Disc = styled.View`
  min-width: ${PIN_SIZE}px;
  height: ${PIN_SIZE}px;
  align-items: center;
  justify-content: center;
  border-radius: ${PIN_SIZE / 2}px;
  border: 1.5px solid ${ink.casing};
  background-color: ${({ $color }) => $color};
`;

const Count = styled(Label)`
  padding: 0 5px;
`;
