import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';

/** The draft and its planned line as one Route, less its id, name and dates. */
export function routeOfPlan({ activity, options, waypoints }, planned) {
  return {
    ...planned,
    activity,
    options,
    waypoints: waypoints.map(({ id, ...waypoint }) => waypoint),
  };
}

/** `mutate({name, replaced})` stores the plan: as a new route, or over the summary `replaced`. */
export default function useSavePlan(draft, planned) {
  const { routes, activeLine, notices, drivers } = useServices();
  return useMutation({
    async mutationFn({ name, replaced }) {
      const now = new Date().toISOString();
      const { id, createdAt } = replaced ?? { id: drivers.newId(), createdAt: now };
      await routes.put([{ ...routeOfPlan(draft, planned), id, name, createdAt, updatedAt: now }]);
      activeLine.setState({ kind: 'routes', id });
      notices.confirm('Saved to your library.');
    },
  });
}
