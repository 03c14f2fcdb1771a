import { useMemo } from 'react';
import ElevationChart from '../../ui/chart/ElevationChart';
import Button from '../../ui/components/Button';
import LightSection from '../../ui/route/LightSection';
import LightStrip from '../../ui/route/LightStrip';
import RouteFigures from '../../ui/route/RouteFigures';
import UnroutedBanner from '../../ui/route/UnroutedBanner';

export default function PlanSummary({ plan: { route, hasFailed, retry }, light, onScrub }) {
  const lines = useMemo(() => [route.geometry], [route.geometry]);
  return (
    <>
      <RouteFigures route={route} />
      <UnroutedBanner legs={route.legs}>
        {hasFailed && <Button kind="plain" label="Retry" onPress={retry} />}
      </UnroutedBanner>
      <ElevationChart lines={lines} onScrub={onScrub}>
        <LightStrip light={light} />
      </ElevationChart>
      <LightSection light={light} distanceM={route.distanceM} />
    </>
  );
}
