import { useMemo } from 'react';
import { Polygon } from 'react-native-maps';
import { fromLine } from './coordinates';
import Feature from './Feature';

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
    <Feature>
      <Polygon
        key={key}
        {...shape}
        {...style}
        strokeColor={strokeColor ?? 'transparent'}
        strokeWidth={strokeWidth}
      />
    </Feature>
  );
}
