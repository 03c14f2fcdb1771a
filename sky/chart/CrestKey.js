import { memo } from 'react';
import ColorKey from '../../ui/chart/ColorKey';
import { ink } from '../../ui/theme';
import { crestKindOf } from './crests';

const CREST_NAMES = {
  forest: 'Forest',
  open: 'Bare ridge',
  unmapped: 'Cover unknown',
  partial: 'May be higher',
};

function CrestKey({ ridges }) {
  const kinds = new Set(ridges.map(crestKindOf));
  const entries = Object.entries(CREST_NAMES)
    .filter(([kind]) => kinds.has(kind))
    .map(([kind, label]) => ({ fill: ink.sky.crests[kind], label }));
  return <ColorKey entries={entries} />;
}

export default memo(CrestKey);
