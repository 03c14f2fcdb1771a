import { z } from 'zod';
import { isFinalRefusal, TIMEOUT_MS } from '../services/api';
import { untilSilent } from '../services/untilSilent';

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
  return { trouble: error.message, isFinal: isFinalRefusal(status) };
}

/** What the queue asks of the server. */
export function createPhotoCalls({ drivers, api, connection }) {
  function post(uri, fields, { signal, onProgress }) {
    return untilSilent(signal, TIMEOUT_MS, (callSignal, expectMore) =>
      drivers.uploadJpeg({
        url: api.urlOf('/photos'),
        uri,
        fields,
        signal: callSignal,
        onProgress(share, aheadMs = 0) {
          expectMore(TIMEOUT_MS + aheadMs);
          onProgress(share);
        },
      }),
    );
  }

  return {
    /**
     * @returns {Promise<{published?: object, trouble?: string, isFinal?: boolean}>} `isFinal` marks
     *   a refusal that no retry can cure.
     */
    async upload(photo, options) {
      const uri = photo.localUri && (await drivers.photoFiles.uriOf(photo.localUri));
      if (!uri) return { trouble: 'Its image is no longer on this phone.', isFinal: true };
      const outcome = await post(uri, fieldsOf(photo), options)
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
