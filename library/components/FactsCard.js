import { Card } from '../../ui/components/layout';
import RouteFacts from '../../ui/route/RouteFacts';
import { space } from '../../ui/theme';

/** Only a route from the planner knows the ways that it follows. */
export default function FactsCard({ route }) {
  if (!route.surfaces) return null;
  return (
    <Card $gap={space.gutter}>
      <RouteFacts route={route} />
    </Card>
  );
}
