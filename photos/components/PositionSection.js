import Button from '../../ui/components/Button';
import Label from '../../ui/components/Label';
import { Grow, Row } from '../../ui/components/layout';
import Section from '../../ui/components/Section';
import { coordinateText } from '../../ui/quantities';
import FaultLabel from './FaultLabel';
import NoPlaceCard from './NoPlaceCard';
import PlaceCard from './PlaceCard';

export default function PositionSection({ draft, place, error, onLocate, onPin }) {
  return (
    <Section title="Position">
      {place ? (
        <>
          <PlaceCard place={place} onExpand={onPin} />
          <Row>
            <Grow>
              <Label variant="secondary">{coordinateText(place)}</Label>
              <Label variant="caption" tone="muted">
                {place === draft.place ? 'From the photo' : 'Set by you'}
              </Label>
            </Grow>
            <Button kind="plain" label="Move the pin" onPress={onPin} />
          </Row>
        </>
      ) : (
        <NoPlaceCard isJustTaken={draft.isJustTaken} onLocate={onLocate} onPin={onPin} />
      )}
      <FaultLabel text={error} />
    </Section>
  );
}
