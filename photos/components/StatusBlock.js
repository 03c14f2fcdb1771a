import { useStore } from 'zustand';
import { useServices } from '../../services/ServicesContext';
import Badge from '../../ui/components/Badge';
import Label from '../../ui/components/Label';
import { Column, Grow, Row } from '../../ui/components/layout';
import ProgressBar from '../../ui/components/ProgressBar';
import { space } from '../../ui/theme';
import useIsRemoved from '../hooks/useIsRemoved';
import RetryCountdown from './RetryCountdown';

const BADGES = {
  queued: { label: 'Queued', tone: 'warning' },
  uploading: { label: 'Uploading', tone: 'accent' },
  published: { label: 'Published', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  removed: { label: 'Removed', tone: 'danger' },
  deleting: { label: 'Deleting', tone: 'warning' },
};

/** Where one of the user's own photos is on its way to the map, and what it waits for. */
export default function StatusBlock({ photo }) {
  const { ownPhotos, connection } = useServices();
  const share = useStore(ownPhotos.queue, ({ sending }) =>
    sending?.id === photo.id ? sending.share : null,
  );
  const wait = useStore(ownPhotos.queue, ({ waits }) => waits[photo.id]);
  const hasNetwork = useStore(connection, (state) => state.hasNetwork);
  const idleStatus = useIsRemoved(photo) ? 'removed' : photo.status;
  const status = share === null ? idleStatus : 'uploading';
  const note = {
    queued: !hasNetwork && 'Uploads when you’re back online.',
    failed: photo.trouble,
    removed: 'A moderator, or another phone of yours, took it off the map.',
    deleting: 'Others see it until the server can be reached.',
  }[status];

  return (
    <Column $gap={space.hair}>
      <Row>
        <Badge {...BADGES[status]} />
        <Grow>{share !== null && <ProgressBar label="Upload" share={share} />}</Grow>
      </Row>
      {note && (
        <Label variant="secondary" tone="muted">
          {note}
        </Label>
      )}
      {status === 'queued' && wait && <RetryCountdown photo={photo} dueAtMs={wait.dueAtMs} />}
    </Column>
  );
}
