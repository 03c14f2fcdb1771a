import { GpxError } from '@tarnway/core/gpx/limits';
import { useRef, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { importedText, importGpx } from '../gpxImport';

const OTHER_FAILURE =
  'The file could not be read or stored. Check that the phone has free space, and try again.';

/**
 * An import, from the file chooser to the notice. While it needs a dialog, `state` is one of
 * `{fileName, share}`, `{question, onAnswer}` and `{refusal}`.
 */
export default function useGpxImport(onImported) {
  const services = useServices();
  const [state, setState] = useState(null);
  const running = useRef(null);

  async function pickAndImport(signal) {
    const file = await services.drivers.documents.pick();
    if (!file) return;
    const onProgress = (share) => setState({ fileName: file.name, share });
    const askWaypoints = (question) => new Promise((onAnswer) => setState({ question, onAnswer }));
    onProgress(0);
    const items = await importGpx(services, file, { signal, onProgress, askWaypoints });
    services.notices.confirm(importedText(items));
    onImported(items);
  }

  async function start() {
    if (running.current) return;
    running.current = new AbortController();
    try {
      await pickAndImport(running.current.signal);
      setState(null);
    } catch (error) {
      const refusal = error instanceof GpxError ? error.message : OTHER_FAILURE;
      setState(error.name === 'AbortError' ? null : { refusal });
    }
    running.current = null;
  }

  function cancel() {
    running.current?.abort();
    state.onAnswer?.(false);
    setState(null);
  }

  return { state, start, cancel };
}
