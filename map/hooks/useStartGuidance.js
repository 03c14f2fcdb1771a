import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import usePreciseLocation from './usePreciseLocation';

/**
 * `start(makeRoute, options)` asks for the location if need be, starts the guide on the route that
 * `makeRoute` answers, and calls `onStarted`. Render `dialog`, which explains a refused permission.
 */
export default function useStartGuidance(onStarted) {
  const { guide, areaOffer, notices } = useServices();
  const location = usePreciseLocation('To guide you');
  const starting = useMutation({
    async mutationFn({ makeRoute, options }) {
      if (!(await location.require())) return;
      const route = await makeRoute();
      await guide.start(route, options);
      areaOffer.setState({ isDue: route.activity !== 'car' });
      onStarted();
    },
    onError: () => notices.warn('Guidance could not start on this line.'),
    gcTime: 0,
  });
  return {
    start: (makeRoute, options) => starting.mutate({ makeRoute, options }),
    isStarting: starting.isPending,
    dialog: location.dialog,
  };
}
