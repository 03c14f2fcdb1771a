import Chip from '../../ui/components/Chip';
import { Row } from '../../ui/components/layout';

const SORTS = [
  { by: 'date', label: 'Date', descending: 'newest first', ascending: 'oldest first' },
  { by: 'distance', label: 'Distance', descending: 'longest first', ascending: 'shortest first' },
];

/** A second tap on the chosen chip turns the order round. */
export default function SortChips({ order, onChange }) {
  return (
    <Row role="radiogroup" aria-label="Sort by" $gap={6}>
      {SORTS.map(({ by, label, descending, ascending }) => {
        const isChosen = by === order.by;
        const isAscending = isChosen && order.isAscending;
        return (
          <Chip
            key={by}
            label={label}
            aria-label={`${label}, ${isAscending ? ascending : descending}`}
            icon={isChosen && (isAscending ? 'arrow-up' : 'arrow-down')}
            isChosen={isChosen}
            onPress={() => onChange({ by, isAscending: isChosen && !isAscending })}
          />
        );
      })}
    </Row>
  );
}
