import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import { saveAsRoute } from '../edits';

/** `mutate(track)` stores a route along the track, and opens it. */
export default function useSaveAsRoute() {
  const navigation = useNavigation();
  const services = useServices();
  return useMutation({
    mutationFn: (track) => saveAsRoute(services, track),
    onSuccess(id) {
      services.notices.confirm('Saved as a route.');
      if (navigation.isFocused()) navigation.push('Detail', { kind: 'routes', id });
    },
    onError: () => services.notices.warn('The route could not be saved. Is the phone full?'),
    gcTime: 0,
  });
}
