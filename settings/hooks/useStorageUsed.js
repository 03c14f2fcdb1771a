import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { sumBy } from '@tarnway/core/numbers';
import { useServices } from '../../services/ServicesContext';

const KEY = 'storageUsed';

export const measureAgain = (queries) => queries.invalidateQueries({ queryKey: [KEY] });

/** Each owner's Usage with its `bytes` and `count`, measured whenever the screen comes to the front. */
export default function useStorageUsed() {
  const usages = useServices().dataOwners.flatMap((owner) => owner.usage ?? []);
  const isFocused = useIsFocused();
  const results = useQueries({
    queries: usages.map(({ label, measure }) => ({
      queryKey: [KEY, label],
      queryFn: () => measure(),
      enabled: isFocused,
      staleTime: 0,
    })),
  });
  const rows = usages.map((usage, index) => ({ ...usage, ...results[index].data }));
  const isWhole = results.every((result) => result.data);
  return {
    rows,
    totalBytes: isWhole ? sumBy(rows, (row) => row.bytes) : null,
    hasFailed: results.some((result) => result.isError),
  };
}
