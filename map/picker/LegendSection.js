import { LEGENDS } from '@tarnway/core/cartography/legends';
import styled from 'styled-components/native';
import Label from '../../ui/components/Label';
import { Row, Wrap } from '../../ui/components/layout';
import Section from '../../ui/components/Section';
import { space } from '../../ui/theme';
import useShownTileLayers from '../hooks/useShownTileLayers';
import { LAYER_NAMES } from './layerNames';
import LegendSwatch from './LegendSwatch';

export default function LegendSection() {
  return useShownTileLayers().map((layer) => (
    <Section key={layer} title={`${LAYER_NAMES[layer]} legend`}>
      <Wrap $gap={0}>
        {LEGENDS[layer].map(({ label, symbol }) => (
          <Entry key={label}>
            <LegendSwatch symbol={symbol} />
            <Label variant="secondary">{label}</Label>
          </Entry>
        ))}
      </Wrap>
    </Section>
  ));
}

const Entry = styled(Row)`
  width: 50%;
  padding: ${space.hair}px ${space.gap}px ${space.hair}px 0;
`;
