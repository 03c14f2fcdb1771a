import { useStore } from 'zustand';
import { LAYER_NAMES } from '../map/picker/layerNames';
import { useServices } from '../services/ServicesContext';
import EmptyState from '../ui/components/EmptyState';
import { Card, ScrollPage } from '../ui/components/layout';
import NoteRow from '../ui/components/NoteRow';
import { space } from '../ui/theme';
import { CONTENTS_TEXT, STATE_BADGES } from './areaWords';
import AreaActionsCard from './components/AreaActionsCard';
import AreaHeading from './components/AreaHeading';
import AreaProgress from './components/AreaProgress';
import ReadinessRow from './components/ReadinessRow';

/** One offline area. Its params are `{id}`. */
export default function AreaScreen({ route }) {
  const { areas } = useServices();
  const area = useStore(areas.store, ({ all }) => all.find(({ id }) => id === route.params.id));
  if (!area) {
    return <EmptyState icon="trash-outline" title="It’s gone" text="This area was deleted." />;
  }
  return (
    <ScrollPage>
      <AreaHeading name={area.name} cells={area.cells} />
      <Card $gap={space.gutter}>
        {area.held && <ReadinessRow area={area} />}
        {area.download && (
          <NoteRow
            icon="cloud-download-outline"
            title={STATE_BADGES[area.state].label}
            text="It downloads while Tarnway is open, and carries on where it left off."
          />
        )}
        <AreaProgress area={area} />
        <NoteRow
          icon="layers-outline"
          title={area.layers.map((layer) => LAYER_NAMES[layer]).join(', ')}
          text={CONTENTS_TEXT}
        />
      </Card>
      <AreaActionsCard area={area} />
    </ScrollPage>
  );
}
