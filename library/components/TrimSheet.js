import { useState } from 'react';
import Button from '../../ui/components/Button';
import Sheet from '../../ui/components/Sheet';
import useQuantities from '../../ui/hooks/useQuantities';
import CutSlider from './CutSlider';
import NameDialog from '../../ui/components/NameDialog';

export const SHEET_HEIGHT = 228;

export default function TrimSheet({ track, range, keptM, onChange, onSave }) {
  const { distance } = useQuantities();
  const [isNaming, setIsNaming] = useState(false);
  const { fromM, toM } = range;
  const lengthM = track.distanceM;
  const canSave = keptM > 0 && (fromM > 0 || toM < lengthM);
  return (
    <>
      <Sheet
        title="Trim the ends"
        subtitle={`Keeps ${distance(keptM)} of ${distance(lengthM)}`}
        action={
          <Button label="Save a copy" disabled={!canSave} onPress={() => setIsNaming(true)} />
        }
      >
        <CutSlider
          label="Start"
          atM={fromM}
          lengthM={lengthM}
          onChange={(atM) => onChange({ fromM: atM, toM: Math.max(atM, toM) })}
        />
        <CutSlider
          label="End"
          atM={toM}
          lengthM={lengthM}
          onChange={(atM) => onChange({ fromM: Math.min(atM, fromM), toM: atM })}
        />
      </Sheet>
      {isNaming && (
        <NameDialog
          title="Save a trimmed copy"
          text="The whole track stays in your library too."
          initialName={`${track.name} (trimmed)`}
          onSave={onSave}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
