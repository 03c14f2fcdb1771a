import { useMutation } from '@tanstack/react-query';
import { writeSkyCsv } from '@tarnway/core/sky/skyCsv';
import { useServices } from '../../services/ServicesContext';

/** `mutate()` hands a day's times and their calculation to the share sheet. */
export default function useCsvExport(outlook, day) {
  const { drivers, notices } = useServices();
  return useMutation({
    mutationFn: () =>
      drivers.documents.share(
        { name: `sun-and-moon-${day.date}.csv`, mimeType: 'text/csv' },
        async (append) => append(writeSkyCsv(outlook, day)),
      ),
    onError: () => notices.warn('The CSV file could not be shared. Is the phone full?'),
  });
}
