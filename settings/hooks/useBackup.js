import { BackupError } from '@tarnway/core/backup/limits';
import { useRef, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { restoreBackup } from '../backup/restoreBackup';
import { backupFileName, backupOutcome, restoreOutcome } from '../backup/words';
import { writeBackup } from '../backup/writeBackup';
import { measureAgain } from './useStorageUsed';

const OTHER_FAILURE =
  'Something could not be read or stored. Check that the phone has free space, and try again.';

async function backUp(services, options) {
  const label = { name: backupFileName(new Date()), mimeType: 'application/octet-stream' };
  let written;
  options.onProgress(0);
  await services.drivers.documents.share(label, async (append) => {
    written = await writeBackup(services, append, options);
    options.onProgress(1);
  });
  return backupOutcome({
    ...written,
    isRecording: services.recorder.store.getState().status !== 'idle',
  });
}

async function restore(services, options) {
  const file = await services.drivers.documents.pick();
  if (!file) return null;
  options.onProgress(0);
  try {
    return restoreOutcome(await restoreBackup(services, file, options));
  } finally {
    await Promise.allSettled([file.discard()]);
    measureAgain(services.queries);
  }
}

/** Backing up and restoring. While either runs or reports, `dialog` has a ProgressDialog's props. */
export default function useBackup() {
  const services = useServices();
  const [shown, setShown] = useState(null);
  const running = useRef(null);

  async function run(work, title, failureTitle) {
    if (running.current) return;
    running.current = new AbortController();
    const onProgress = (share) => setShown({ title, text: 'Keep Tarnway open.', share });
    try {
      setShown(await work(services, { signal: running.current.signal, onProgress }));
    } catch (error) {
      const text = error instanceof BackupError ? error.message : OTHER_FAILURE;
      setShown(error.name === 'AbortError' ? null : { title: failureTitle, text });
    }
    running.current = null;
  }

  const onClose = () => (running.current ? running.current.abort() : setShown(null));

  return {
    dialog: shown && { ...shown, onClose },
    backUp: () => run(backUp, 'Backing up', 'No backup was made'),
    restore: () => run(restore, 'Restoring', 'Nothing was restored'),
  };
}
