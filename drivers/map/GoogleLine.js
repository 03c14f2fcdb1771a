import { metresPerPoint } from '@tarnway/core/geo/mercator';
import { useContext, useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { fromLine } from './coordinates';
import Feature from './Feature';
import ZoomContext from './ZoomContext';

/** Android measures dashes in pixels, and iOS in metres on the ground. */
function dashPattern(width, lat, zoom) {
  const unit = Platform.OS === 'ios' ? metresPerPoint(lat, zoom) : PixelRatio.get();
  return [2.5 * width * unit, 2 * width * unit];
}

export default function GoogleLine({ points, color, width, isDashed = false, zIndex }) {
  const zoom = useContext(ZoomContext);
  const coordinates = useMemo(() => fromLine(points), [points]);
  return (
    <Feature>
      <Polyline
        // Neither platform clears a pattern once it is set.
        key={isDashed ? 'dashed' : 'solid'}
        coordinates={coordinates}
        strokeColor={color}
        strokeWidth={width}
        lineCap={isDashed ? 'butt' : 'round'}
        lineJoin="round"
        zIndex={zIndex}
        {...(isDashed && { lineDashPattern: dashPattern(width, points[0][1], zoom) })}
      />
    </Feature>
  );
}
