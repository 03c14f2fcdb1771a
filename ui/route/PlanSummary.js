import { hasHeights } from '@tarnway/core/geo/coordinates';
import { useMemo } from 'react';
import ElevationChart from '../chart/ElevationChart';
import Button from '../components/Button';
import LightSection from './LightSection';
import LightStrip from './LightStrip';
import RouteFigures from './RouteFigures';
import UnroutedBanner from './UnroutedBanner';

export default function PlanSummary({ plan: { route, hasFailed, retry }, light, advice, onScrub }) {
  const lines = useMemo(() => [route.geometry], [route.geometry]);
  return (
    <>
      <RouteFigures route={route} climb={hasHeights(route.geometry) ? route : null} />
      <UnroutedBanner legs={route.legs} advice={advice}>
        {hasFailed && <Button kind="plain" label="Retry" onPress={retry} />}
      </UnroutedBanner>
      <ElevationChart lines={lines} onScrub={onScrub}>
        <LightStrip light={light} />
      </ElevationChart>
      <LightSection light={light} route={route} />
    </>
  );
}
