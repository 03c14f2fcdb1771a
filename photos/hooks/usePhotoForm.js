import { useMutation } from '@tanstack/react-query';
import { photoFormSchema } from '@tarnway/core/photos/photoRules';
import { useRef, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useSetting } from '../../services/settings';

/** The upload form of a PhotoDraft at a `place`. `errors` holds a message for each faulty field. */
export default function usePhotoForm({ image, takenAt }, place) {
  const { ownPhotos, settings } = useServices();
  const savedName = useSetting('displayName');
  const [values, setValues] = useState({ caption: '', category: null, displayName: '' });
  const [wasSubmitted, setWasSubmitted] = useState(false);
  // A second tap can come before the button is drawn as busy.
  const isTaken = useRef(false);

  const queueing = useMutation({
    async mutationFn(fields) {
      await ownPhotos.add({ ...image, ...place, ...fields, takenAt });
      if (!savedName) settings.setState({ displayName: fields.displayName });
    },
    onError: () => (isTaken.current = false),
  });

  const { data, error } = photoFormSchema.safeParse({
    ...values,
    displayName: savedName ?? values.displayName,
  });
  const faults = { place: place ? null : 'Say where it was taken.' };
  error?.issues.forEach(({ path, message }) => (faults[path[0]] ??= message));

  return {
    values,
    savedName,
    errors: wasSubmitted ? faults : { caption: faults.caption },
    status: queueing.status,
    setter: (name) => (value) => setValues((others) => ({ ...others, [name]: value })),
    submit() {
      setWasSubmitted(true);
      if (!data || !place || isTaken.current) return;
      isTaken.current = true;
      queueing.mutate(data);
    },
  };
}
