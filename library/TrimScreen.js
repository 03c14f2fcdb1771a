import { useState } from 'react';
import FittedMapStage from '../map/components/FittedMapStage';
import { useServices } from '../services/ServicesContext';
import useSavedLine from '../services/useSavedLine';
import useJob from '../ui/hooks/useJob';
import LineGoneState from '../ui/route/LineGoneState';
import TrimSheet, { SHEET_HEIGHT } from './components/TrimSheet';
import { saveTrimmedCopy } from './edits';
import TrimLayer from './layers/TrimLayer';
import { keptLengthM, keptLines, prepareTrim } from './trimPreview';

/** Cuts the ends off a track, and saves the rest as a copy. Its params are `{id}`. */
export default function TrimScreen({ navigation, route }) {
  const services = useServices();
  const { summary, item } = useSavedLine('tracks', route.params.id);
  const preview = useJob(prepareTrim, item?.segments);
  const [range, setRange] = useState({ fromM: 0, toM: summary?.distanceM });
  if (!summary) return <LineGoneState />;
  const kept = preview ? keptLines(preview, range) : [];

  async function handleSave(name) {
    const id = await saveTrimmedCopy(services, item, { name, ...range });
    services.notices.confirm('Saved as a copy.');
    navigation.replace('Detail', { kind: 'tracks', id });
  }

  const sheet = (
    <TrimSheet
      track={summary}
      range={range}
      keptM={keptLengthM(kept)}
      onChange={setRange}
      onSave={handleSave}
    />
  );
  return (
    <FittedMapStage bbox={summary.bbox} sheet={sheet} sheetHeight={SHEET_HEIGHT}>
      {preview && <TrimLayer whole={preview.sketches} kept={kept} />}
    </FittedMapStage>
  );
}
