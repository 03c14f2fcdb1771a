import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import useNameField from '../../ui/hooks/useNameField';
import { suggestTrackName } from '../words';

function lastRecordedActivity(tracks) {
  const summaries = [...tracks.store.getState().records.values()];
  const [latest] = summaries
    .filter((track) => track.source === 'recorded')
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
  return latest?.activity ?? 'hike';
}

/** The name and activity of a new track. The name follows the activity until the user changes it. */
export default function useTrackForm(startedAt) {
  const { tracks } = useServices();
  const [activity, setActivity] = useState(() => lastRecordedActivity(tracks));
  const suggestion = suggestTrackName(activity, startedAt);
  const { field, withName } = useNameField(suggestion);

  function chooseActivity(chosen) {
    if (field.value === suggestion) field.onChangeText(suggestTrackName(chosen, startedAt));
    setActivity(chosen);
  }

  return { field, withName, activity, chooseActivity };
}
