import { useMemo } from 'react';
import { Polygon } from 'react-native-maps';
import { fromLine } from './coordinates';

let shapeCount = 0;

export default function GoogleArea({ outline, holes, strokeColor, strokeWidth = 0, ...style }) {
  // A new key for each new shape: iOS redraws one only when its number of corners changes.
  const { key, ...shape } = useMemo(
    () => ({
      key: ++shapeCount,
      coordinates: fromLine(outline),
      holes: holes?.map(fromLine) ?? [],
    }),
    [outline, holes],
  );
  return (
    <Polygon
      key={key}
      {...shape}
      {...style}
      strokeColor={strokeColor ?? 'transparent'}
      strokeWidth={strokeWidth}
    />
  );
}
