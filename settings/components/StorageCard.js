import { useState } from 'react';
import styled from 'styled-components/native';
import ActionRow from '../../ui/components/ActionRow';
import Banner from '../../ui/components/Banner';
import Label from '../../ui/components/Label';
import { Card, Grow, Row } from '../../ui/components/layout';
import { bytesText } from '../../ui/quantities';
import { color } from '../../ui/theme';
import useStorageUsed from '../hooks/useStorageUsed';
import DeleteAllDialog from './DeleteAllDialog';
import UsageRow from './UsageRow';

export default function StorageCard() {
  const { rows, totalBytes, hasFailed } = useStorageUsed();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Card>
      <Row>
        <Grow>
          <Label variant="title" role="heading">
            Storage used
          </Label>
        </Grow>
        <Label variant="title">{bytesText(totalBytes)}</Label>
      </Row>
      {hasFailed && (
        <Banner icon="warning-outline" text="Some sizes could not be read. Restart Tarnway." />
      )}
      <Rows>
        {rows.map((row) => (
          <UsageRow key={row.label} {...row} />
        ))}
      </Rows>
      <ActionRow
        icon="trash-outline"
        label="Delete all data"
        tone="danger"
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && <DeleteAllDialog onClose={() => setIsDeleting(false)} />}
    </Card>
  );
}

const Rows = styled.View`
  border-bottom-width: 1px;
  border-color: ${color('border')};
`;
