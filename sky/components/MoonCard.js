import Label from '../../ui/components/Label';
import { Card, Grow, Row } from '../../ui/components/layout';
import { percentText } from '../../ui/quantities';
import { space } from '../../ui/theme';
import PhaseDisc from './PhaseDisc';
import RiseAndSet from './RiseAndSet';

export default function MoonCard({ outlook, day: { moon, phase } }) {
  return (
    <Card $gap={space.edge}>
      <Row $gap={space.edge} accessible>
        <PhaseDisc
          litShare={phase.litShare}
          isLitOnRight={phase.isWaxing === outlook.place.lat >= 0}
        />
        <Grow>
          <Label variant="title">{phase.name}</Label>
          <Label variant="secondary" tone="muted">
            {percentText(phase.litShare * 100)} of the moon is lit
          </Label>
        </Grow>
      </Row>
      <RiseAndSet body="moon" course={moon} outlook={outlook} />
    </Card>
  );
}
