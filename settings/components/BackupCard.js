import ActionRow from '../../ui/components/ActionRow';
import Icon from '../../ui/components/Icon';
import { Card, Row } from '../../ui/components/layout';
import ProgressDialog from '../../ui/components/ProgressDialog';
import Section from '../../ui/components/Section';
import { space } from '../../ui/theme';
import useBackup from '../hooks/useBackup';
import HintLabel from './HintLabel';

export default function BackupCard() {
  const { dialog, backUp, restore } = useBackup();
  return (
    <Card>
      <Section title="Backup">
        <ActionRow
          icon="share-outline"
          label="Back up everything"
          hint="Makes one file, to keep where you like."
          onPress={backUp}
        />
        <ActionRow
          icon="download-outline"
          label="Restore a backup"
          hint="Adds what is missing, and replaces nothing."
          onPress={restore}
        />
        <Row $gap={space.edge}>
          <Icon name="lock-closed-outline" tone="warning" />
          <HintLabel>
            Keep the file private. It shows where you have been, and holds the key that can delete
            your published photos.
          </HintLabel>
        </Row>
      </Section>
      {dialog && <ProgressDialog {...dialog} />}
    </Card>
  );
}
