import { createOwnPhotos } from '../../../photos/createOwnPhotos';
import { ApiError } from '../../../services/api';
import { createConnection } from '../../../services/connection';
import { createNotices } from '../../../services/notices';
import { createSettings } from '../../../services/settings';
import { createStorage } from '../../../services/storage/createStorage';
import { memoryDrivers } from '../../support/memoryDrivers.mjs';

/** Lets all that waits for no time run to its end. It needs Jest's fake timers. */
const settle = () => jest.advanceTimersByTimeAsync(0);

function handTurnedClock() {
  const timers = new Set();
  let nowMs = 0;
  return {
    now: () => nowMs,
    after(delayMs, task) {
      const timer = { dueMs: nowMs + delayMs, task };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    pass(ms) {
      nowMs += ms;
      for (const timer of timers) if (timer.dueMs <= nowMs && timers.delete(timer)) timer.task();
      return settle();
    },
  };
}

/** What a phone keeps across restarts. `images` holds its photo files. */
function photoPhone() {
  const images = new Map();
  const photoFiles = {
    copyIn: async (name, uri) => images.set(name, new TextEncoder().encode(uri)),
    uriOf: async (name) => (images.has(name) ? `file:///${name}` : null),
    readBytes: async (name) => images.get(name),
    writeBytes: async (name, bytes) => images.set(name, bytes),
    list: async () => [...images.keys()],
    remove: async (name) => images.delete(name),
  };
  return {
    ...memoryDrivers(),
    newId: () => crypto.randomUUID(),
    images,
    photoFiles,
    photoPicker: { removeCopies() {} },
  };
}

const DRAFT = {
  uri: 'file:///cache/picked.jpg',
  width: 40,
  height: 30,
  lat: 47,
  lon: 9,
  caption: 'Mud',
  category: 'trailCondition',
  takenAt: null,
  displayName: 'Mara',
};

/** Starts the photo service on a phone. Each of its `uploads` waits for the test to `answer` it. */
export async function startPhotos(phone = photoPhone()) {
  const uploads = [];
  const uploadJpeg = (upload) =>
    new Promise((resolve, reject) => {
      uploads.push({ ...upload, resolve });
      upload.signal.addEventListener('abort', reject);
    });
  const clock = handTurnedClock();
  const notices = createNotices();
  const connection = createConnection({ watch() {} });
  const api = {
    urlOf: String,
    delete: jest.fn(async () => {
      if (!connection.getState().hasNetwork) throw new ApiError({ code: 'offline' });
    }),
  };
  const storage = createStorage(phone, notices);
  const photos = createOwnPhotos({
    drivers: { ...phone, uploadJpeg },
    settings: createSettings({ storage, newId: phone.newId }),
    queries: { invalidateQueries() {} },
    storage,
    api,
    connection,
    notices,
    clock,
  });
  await settle();

  const list = () => [...photos.store.getState().records.values()];
  const thenSettle =
    (act) =>
    async (...args) => {
      await act(...args);
      await settle();
    };
  return {
    phone,
    photos,
    uploads,
    clock,
    api,
    notices,
    list,
    add: thenSettle(() => photos.add(DRAFT)),
    remove: thenSettle(() => photos.remove(list()[0].id)),
    retry: thenSettle(() => photos.retry(list()[0].id)),
    setNetwork: thenSettle((hasNetwork) => connection.setState({ hasNetwork })),
    answer: thenSettle((answer) => uploads.at(-1).resolve(answer)),
  };
}
