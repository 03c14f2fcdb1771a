import { z } from 'zod';
import { TIMEOUT_MS } from '../services/api';

const TOO_MANY_REQUESTS = 429;
const UNREACHABLE = { trouble: 'The server can’t be reached.' };

/** Anything else, such as a Wi-Fi sign-in page, did not come from our server. */
const answerSchema = z.union([
  z.object({ remoteId: z.string(), url: z.string() }),
  z.object({ error: z.object({ message: z.string() }) }),
]);

const fieldsOf = (photo) => ({
  clientId: photo.id,
  deviceId: photo.deviceId,
  displayName: photo.authorName,
  lat: photo.lat.toFixed(7),
  lon: photo.lon.toFixed(7),
  caption: photo.caption,
  category: photo.category,
  takenAt: photo.takenAt ?? '',
});

function outcomeOf({ status, body }) {
  const { error, ...published } = answerSchema.parse(JSON.parse(body));
  if (!error) return { published };
  return { trouble: error.message, isFinal: status < 500 && status !== TOO_MANY_REQUESTS };
}

/** What the queue asks of the server. */
export function createPhotoCalls({ drivers, api, connection, clock }) {
  /** A large photo may take minutes on a weak signal, so only a standstill times out. */
  async function post({ uri, fields, signal, onProgress }) {
    const call = new AbortController();
    const abort = () => call.abort();
    let stopTimer = clock.after(TIMEOUT_MS, abort);
    signal.addEventListener('abort', abort);
    if (signal.aborted) abort();

    function handleProgress(share) {
      stopTimer();
      stopTimer = clock.after(TIMEOUT_MS, abort);
      onProgress(share);
    }

    try {
      const url = api.urlOf('/photos');
      return await drivers.uploadJpeg({
        url,
        uri,
        fields,
        signal: call.signal,
        onProgress: handleProgress,
      });
    } finally {
      stopTimer();
    }
  }

  return {
    /**
     * @returns {Promise<{published?: object, trouble?: string, isFinal?: boolean}>} `isFinal` marks
     *   a refusal that no retry can cure.
     */
    async upload(photo, options) {
      const uri = photo.localUri && (await drivers.photoFiles.uriOf(photo.localUri));
      if (!uri) return { trouble: 'Its image is no longer on this phone.', isFinal: true };
      const outcome = await post({ uri, fields: fieldsOf(photo), ...options })
        .then(outcomeOf)
        .catch(() => UNREACHABLE);
      if (!options.signal.aborted) connection.setState({ serverAnswers: outcome !== UNREACHABLE });
      return outcome;
    },

    /** An upload whose answer was lost has no `remoteId` here, but the server knows its `id` too. */
    async remove({ id, remoteId = id, deviceId }) {
      try {
        await api.delete(`/photos/${encodeURIComponent(remoteId)}`, { 'X-Device-Id': deviceId });
      } catch (error) {
        if (error.code !== 'noSuchPhoto') throw error;
      }
    },
  };
}
