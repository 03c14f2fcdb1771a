import { crossesItself, MIN_CORNERS } from '@tarnway/core/places/outline';
import { ringAreaM2 } from '@tarnway/core/geo/polygon';
import { useState } from 'react';
import Banner from '../../ui/components/Banner';
import Button from '../../ui/components/Button';
import ConfirmDialog from '../../ui/components/ConfirmDialog';
import { Wrap } from '../../ui/components/layout';
import Sheet from '../../ui/components/Sheet';
import useBackPress from '../../ui/hooks/useBackPress';
import useQuantities from '../../ui/hooks/useQuantities';
import { countText } from '../../ui/quantities';
import BookmarkDialog from './BookmarkDialog';

/** Goes with a DrawnAreaLayer, while taps on the map add `corners`. */
export default function DrawAreaSheet({ corners, onChange, onSaved, onClose }) {
  const { area } = useQuantities();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);
  const hasShape = corners.length >= MIN_CORNERS;
  const isCrossed = crossesItself(corners);
  const canFinish = hasShape && !isCrossed;
  const handleCancel = () => (hasShape ? setDialog('discard') : onClose());
  useBackPress(handleCancel);

  return (
    <>
      <Sheet
        title="Draw an area"
        subtitle={
          canFinish
            ? `${countText(corners.length, 'corner')} · ${area(ringAreaM2(corners))}`
            : 'Tap the map at each corner.'
        }
        action={<Button label="Finish" disabled={!canFinish} onPress={() => setDialog('save')} />}
      >
        {isCrossed && (
          <Banner
            tone="danger"
            icon="alert-circle"
            text="The outline crosses itself. Undo or drag a corner."
          />
        )}
        <Wrap>
          <Button
            kind="secondary"
            icon="arrow-undo"
            label="Undo"
            disabled={corners.length === 0}
            onPress={() => onChange(corners.slice(0, -1))}
          />
          <Button kind="plain" label="Stop drawing" onPress={handleCancel} />
        </Wrap>
      </Sheet>
      {dialog === 'save' && (
        <BookmarkDialog
          bookmark={{ name: 'My area', shape: 'polygon', coords: corners }}
          onSaved={onSaved}
          onClose={closeDialog}
        />
      )}
      {dialog === 'discard' && (
        <ConfirmDialog
          title="Discard this area?"
          action="Discard"
          onConfirm={onClose}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
