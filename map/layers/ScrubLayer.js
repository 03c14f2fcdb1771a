import { useStore } from 'zustand';
import { mapTheme } from '../../ui/theme';
import DotLayer from './DotLayer';

/** The dot that follows a finger along a chart. `scrubbed` comes from useScrubbedPlace. */
export default function ScrubLayer({ scrubbed }) {
  const place = useStore(scrubbed.store, (state) => state.place);
  return <DotLayer place={place} color={mapTheme.text} label="Place on the chart" />;
}
