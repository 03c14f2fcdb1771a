import { ringsAround } from '@tarnway/core/areas/cells';
import { useMemo } from 'react';
import { ink } from '../../ui/theme';
import { STACKING } from '../stacking';
import LineLayer from './LineLayer';

/** The outline of an offline area's cells. */
export default function AreaEdgeLayer({ cells }) {
  const rings = useMemo(() => ringsAround(cells), [cells]);
  return rings.map((ring, index) => (
    <LineLayer key={index} line={ring} color={ink.area} width={3} zIndex={STACKING.areaEdge} />
  ));
}
