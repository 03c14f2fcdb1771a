import styled from 'styled-components/native';
import useRegion from '../../services/useRegion';
import Label from '../../ui/components/Label';
import { ink, radius, space } from '../../ui/theme';

/** The credit for the map data. It keeps right, because Google's logo is on the left. */
export default function Attribution({ bottom }) {
  const region = useRegion();
  if (!region) return null;
  return (
    <Corner $bottom={bottom}>
      <Credit variant="badge" maxFontSizeMultiplier={1.2}>
        {region.attribution}
      </Credit>
    </Corner>
  );
}

const Corner = styled.View`
  position: absolute;
  right: ${space.hair}px;
  bottom: ${({ $bottom }) => $bottom + space.hair}px;
  max-width: 76%;
  padding: 1px 6px;
  border-radius: ${radius.field}px;
  background-color: ${ink.caption};
  pointer-events: none;
`;

const Credit = styled(Label)`
  font-weight: 400;
`;
