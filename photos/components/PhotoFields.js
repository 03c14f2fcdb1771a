import { captionLength, MAX_CAPTION, PHOTO_CATEGORIES } from '@tarnway/core/photos/photoRules';
import styled from 'styled-components/native';
import ChoiceChips from '../../ui/components/ChoiceChips';
import Label from '../../ui/components/Label';
import Section from '../../ui/components/Section';
import TextField from '../../ui/components/TextField';
import { size } from '../../ui/theme';
import { CATEGORY_LOOKS } from '../photoWords';
import FaultLabel from './FaultLabel';

const CATEGORIES = PHOTO_CATEGORIES.map((value) => ({ value, label: CATEGORY_LOOKS[value].label }));

/** What the user chooses and types. `form` comes from usePhotoForm. */
export default function PhotoFields({ form: { values, errors, savedName, setter } }) {
  return (
    <Section title="What does it show?">
      <ChoiceChips
        label="Category"
        choices={CATEGORIES}
        value={values.category}
        onChange={setter('category')}
      />
      <FaultLabel text={errors.category} />
      <CaptionField
        label="Caption"
        placeholder="What should others know?"
        multiline
        textAlignVertical="top"
        value={values.caption}
        error={errors.caption}
        onChangeText={setter('caption')}
      />
      <Counter variant="caption" tone={errors.caption ? 'danger' : 'muted'}>
        {captionLength(values.caption)} of {MAX_CAPTION}
      </Counter>
      {!savedName && (
        <TextField
          label="Display name"
          placeholder="Shown beside your photos"
          autoComplete="nickname"
          enterKeyHint="done"
          value={values.displayName}
          error={errors.displayName}
          onChangeText={setter('displayName')}
        />
      )}
    </Section>
  );
}

const CaptionField = styled(TextField)`
  min-height: ${2 * size.target}px;
`;

const Counter = styled(Label)`
  align-self: flex-end;
`;
