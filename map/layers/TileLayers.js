import { useServices } from '../../services/ServicesContext';
import useRegion from '../../services/useRegion';
import useMapDriver from '../hooks/useMapDriver';
import { STACKING } from '../stacking';

export default function TileLayers() {
  const { Tiles } = useMapDriver();
  const { api } = useServices();
  const region = useRegion();
  if (!region) return null;
  const urlTemplate = api.urlOf(`/tiles/outdoor/{z}/{x}/{y}?v=${region.version}`);
  return <Tiles urlTemplate={urlTemplate} zIndex={STACKING.baseTiles} />;
}
