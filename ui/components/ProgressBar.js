import styled from 'styled-components/native';
import { color } from '../theme';

/** Work that is `share` (0 to 1) done. */
export default function ProgressBar({ label, share }) {
  const percent = Math.round(100 * share);
  return (
    <Groove
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Done style={{ width: `${percent}%` }} />
    </Groove>
  );
}

const Groove = styled.View`
  height: 6px;
  overflow: hidden;
  border-radius: 3px;
  background-color: ${color('border')};
`;

const Done = styled.View`
  height: 100%;
  background-color: ${color('accent')};
`;
