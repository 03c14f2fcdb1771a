import { useState } from 'react';
import { useSetting } from '../../services/settings';
import ActionRow from '../../ui/components/ActionRow';
import { Card } from '../../ui/components/layout';
import Section from '../../ui/components/Section';
import DisplayNameDialog from './DisplayNameDialog';

export default function DisplayNameCard() {
  const displayName = useSetting('displayName');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <Section title="Display name">
        <ActionRow
          icon={displayName ? 'pencil-outline' : 'person-add-outline'}
          label={displayName ?? 'Choose a name'}
          hint="Everyone sees it on the photos you publish."
          onPress={() => setIsEditing(true)}
        />
      </Section>
      {isEditing && <DisplayNameDialog onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
