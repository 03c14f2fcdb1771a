import { sketchLines } from '@tarnway/core/geo/sketch';
import { trackLinesJob } from '@tarnway/core/tracks/trackLines';
import useJob from '../../ui/hooks/useJob';
import TrackLinesLayer from './TrackLinesLayer';

function* sketchTrack(segments) {
  return yield* sketchLines(yield* trackLinesJob(segments));
}

export default function SavedTrackLayer({ track }) {
  const lines = useJob(sketchTrack, track.segments);
  return lines && <TrackLinesLayer lines={lines} />;
}
