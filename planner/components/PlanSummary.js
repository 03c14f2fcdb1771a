import { useMemo } from 'react';
import ElevationChart from '../../ui/chart/ElevationChart';
import Button from '../../ui/components/Button';
import RouteFigures from '../../ui/route/RouteFigures';
import UnroutedBanner from '../../ui/route/UnroutedBanner';

export default function PlanSummary({ plan: { route, hasFailed, retry }, onScrub }) {
  const lines = useMemo(() => [route.geometry], [route.geometry]);
  return (
    <>
      <RouteFigures route={route} />
      <UnroutedBanner legs={route.legs}>
        {hasFailed && <Button kind="plain" label="Retry" onPress={retry} />}
      </UnroutedBanner>
      <ElevationChart lines={lines} onScrub={onScrub} />
    </>
  );
}
