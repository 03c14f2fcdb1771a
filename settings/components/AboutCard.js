import { useServices } from '../../services/ServicesContext';
import useRegion from '../../services/useRegion';
import Label from '../../ui/components/Label';
import { Card, Column } from '../../ui/components/layout';
import Section from '../../ui/components/Section';
import HintLabel from './HintLabel';

export default function AboutCard() {
  const { appVersion } = useServices().drivers;
  const region = useRegion();
  const facts = [
    ['Tarnway', `Version ${appVersion}`],
    ...(region ? [[`Region: ${region.name}`, region.attribution]] : []),
    [
      'Map credits',
      'OpenStreetMap’s data is under the Open Database License: openstreetmap.org/copyright. The map view and its satellite images are Google’s.',
    ],
  ];
  return (
    <Card>
      <Section title="About">
        {facts.map(([name, text]) => (
          <Column key={name} $gap={0} accessible>
            <Label>{name}</Label>
            <HintLabel selectable>{text}</HintLabel>
          </Column>
        ))}
      </Section>
    </Card>
  );
}
