import { bboxOfLine } from '@tarnway/core/geo/bbox';
import { placeToPoint } from '@tarnway/core/geo/coordinates';
import { useEffect, useState } from 'react';
import { size } from '../../ui/theme';
import { cameraAhead } from '../camera';

const AHEAD_POINTS = 70;
/** About the time between two fixes, so that the map glides on without a halt. */
const GLIDE_MS = 900;
const CLEAR_OF_BUTTONS = { top: size.mapButton, right: size.mapButton };

/** Looks ahead along the line or, away from it, shows the way back. It yields until `resume()`. */
export default function useLeadingCamera(mapRef, outlook) {
  const [isLeading, setIsLeading] = useState(true);

  useEffect(() => {
    const { place, wayBack } = outlook;
    if (!isLeading || !place) return;
    if (wayBack) {
      const ends = [place, wayBack.place].map(placeToPoint);
      mapRef.current.fit(bboxOfLine(ends), CLEAR_OF_BUTTONS);
    } else {
      mapRef.current.move(cameraAhead(outlook, AHEAD_POINTS), GLIDE_MS);
    }
  }, [isLeading, outlook, mapRef]);

  return { isLeading, yieldToUser: () => setIsLeading(false), resume: () => setIsLeading(true) };
}
