import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import styled from 'styled-components/native';
import Button from '../../ui/components/Button';
import EmptyState from '../../ui/components/EmptyState';
import { Column, Wrap } from '../../ui/components/layout';
import SearchField from '../../ui/components/SearchField';
import SavedLineList from '../../ui/route/SavedLineList';
import { inOrder, matching } from '../shelfOrder';
import SortChips from './SortChips';

/** A shelf that holds something, under its search field, its buttons and a `note`. */
export default function ShelfList({ kind, records, note, onImport }) {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState({ by: 'date', isAscending: false });
  const sought = useDeferredValue(query);
  const sorted = useMemo(() => inOrder(records.values(), order), [records, order]);
  const shown = useMemo(() => matching(sorted, sought), [sorted, sought]);
  const handleOpen = useCallback(
    ({ id }) => navigation.navigate('Detail', { kind, id }),
    [navigation, kind],
  );

  return (
    <SavedLineList
      kind={kind}
      summaries={shown}
      onPress={handleOpen}
      header={
        <Column>
          <SearchField label={`Search ${kind}`} value={query} onChange={setQuery} />
          <Tools>
            <SortChips order={order} onChange={setOrder} />
            <Button kind="secondary" label="Import" aria-label="Import GPX" onPress={onImport} />
          </Tools>
          {note}
        </Column>
      }
      empty={
        <EmptyState
          icon="search"
          title={`No ${kind} match`}
          text="Try part of the name, or an activity such as Hike."
        />
      }
    />
  );
}

const Tools = styled(Wrap)`
  justify-content: space-between;
`;
