import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';

/** A function that does something to an area, such as `pause`, and says so if that fails. */
export default function useAreaAction(id) {
  const { areas, notices } = useServices();
  return useMutation({
    mutationFn: (action) => areas[action](id),
    onError: () => notices.warn('That did not work. Is the phone full?'),
    gcTime: 0,
  }).mutate;
}
