import { useAreasOfLine } from '../../services/useAreas';
import Badge from '../components/Badge';

/** Marks a saved route that a downloaded area covers. */
export default function OfflineBadge({ summary }) {
  return useAreasOfLine('routes', summary) && <Badge tone="success" label="Available offline" />;
}
