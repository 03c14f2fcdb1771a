import { clamp } from '@tarnway/core/numbers';
import styled from 'styled-components/native';
import Label from '../../ui/components/Label';
import { radius, space } from '../../ui/theme';
import Picture from './Picture';

const [TALLEST, WIDEST] = [3 / 4, 3];

/** A whole photo, as wide as the page. */
export default function LargePicture({ uri, width, height, label }) {
  return (
    <Rounded
      uri={uri}
      label={label}
      fit="contain"
      style={{ aspectRatio: clamp(width / height, TALLEST, WIDEST) }}
      fallback={
        <Note variant="secondary" tone="muted" isCentered>
          The picture can’t be loaded. Check your connection.
        </Note>
      }
    />
  );
}

const Rounded = styled(Picture)`
  border-radius: ${radius.card}px;
`;

const Note = styled(Label)`
  margin: ${space.gap}px ${space.gutter}px;
`;
