import { BASE_TILE_LAYERS, OVERLAY_TILE_LAYERS } from '@tarnway/core/cartography/layers';
import { LAYER_NAMES } from '../../map/picker/layerNames';
import useRegion from '../../services/useRegion';
import Chip from '../../ui/components/Chip';
import Label from '../../ui/components/Label';
import { Card, Wrap } from '../../ui/components/layout';
import Section from '../../ui/components/Section';
import { CONTENTS_TEXT } from '../areaWords';

export default function LayersCard({ layers, hasBase, onChange }) {
  const hasTerrain = Boolean(useRegion()?.terrainResolutionM);
  const offered = [...BASE_TILE_LAYERS, ...OVERLAY_TILE_LAYERS].filter(
    (layer) => layer !== 'slope' || hasTerrain,
  );
  const toggle = (layer) =>
    onChange(offered.filter((one) => layers.includes(one) !== (one === layer)));
  return (
    <Card>
      <Section title="Map layers">
        <Wrap $gap={6}>
          {offered.map((layer) => (
            <Chip
              key={layer}
              role="checkbox"
              label={LAYER_NAMES[layer]}
              isChosen={layers.includes(layer)}
              onPress={() => toggle(layer)}
            />
          ))}
        </Wrap>
        {!hasBase && (
          <Label variant="secondary" tone="danger" role="alert">
            Choose a base map, such as Outdoor.
          </Label>
        )}
        <Label variant="secondary" tone="muted">
          {CONTENTS_TEXT} Satellite pictures can’t be saved.
        </Label>
      </Section>
    </Card>
  );
}
