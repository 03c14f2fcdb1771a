import { useState } from 'react';

const MAX_NAME_LENGTH = 120;

/**
 * A name that must not be empty. Spread `field` on a TextField, and wrap each way of submitting
 * in `withName`, which calls it with the trimmed name or shows the error.
 */
export default function useNameField(initialName) {
  const [value, setValue] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const name = value.trim();
  return {
    field: {
      label: 'Name',
      value,
      onChangeText: setValue,
      maxLength: MAX_NAME_LENGTH,
      selectTextOnFocus: true,
      enterKeyHint: 'done',
      error: wasSubmitted && !name ? 'Enter a name.' : null,
    },
    withName: (submit) => () => {
      setWasSubmitted(true);
      if (name) submit(name);
    },
  };
}
