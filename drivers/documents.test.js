import { File, Paths } from 'expo-file-system';
import { nativeModule } from '../tests/phone/support/nativeModules';
import { documents } from './documents';

const picker = nativeModule('ExpoDocumentPicker').getDocumentAsync;
const shareSheet = nativeModule('ExpoSharing').shareAsync;
const mimeType = 'application/gpx+xml';
afterEach(() => shareSheet.mockReset());

async function shared(name, ...chunks) {
  await documents.share({ name, mimeType }, async (append) => chunks.forEach(append));
  return new File(shareSheet.mock.lastCall[0]);
}

test('any kind of file can be picked, and its size is known before it is read', async () => {
  const copy = new File(Paths.cache, 'copy');
  copy.write('Hütte');
  picker.mockResolvedValue({ canceled: false, assets: [{ name: 'Walk.gpx', uri: copy.uri }] });

  const picked = await documents.pick();
  expect(picker.mock.lastCall[0]).toMatchObject({ type: ['*/*'] });
  expect(picked).toMatchObject({ name: 'Walk.gpx', size: 6 });
  expect(new TextDecoder().decode(await picked.readBytes())).toBe('Hütte');
});

test('closing the chooser picks nothing', async () => {
  picker.mockResolvedValue({ canceled: true, assets: null });
  expect(await documents.pick()).toBeNull();
});

test('the share sheet gets the whole file under its name, which lasts until the next', async () => {
  const first = await shared('Hütte am See.gpx', '<gpx>', new Uint8Array([65]), '</gpx>');
  expect(shareSheet.mock.lastCall[1]).toMatchObject({ mimeType });
  expect(decodeURI(first.uri)).toMatch(/\/Hütte am See\.gpx$/);
  expect(await first.text()).toBe('<gpx>A</gpx>');

  expect(await (await shared('Hütte am See.gpx', 'new')).text()).toBe('new');
  await shared('Other.gpx', 'other');
  expect(first.exists).toBe(false);
});

test('half a file is never shared', async () => {
  const sharing = documents.share({ name: 'Walk.gpx', mimeType }, async (append) => {
    append('<gpx>');
    throw new Error('No space');
  });
  await expect(sharing).rejects.toThrow('No space');
  expect(shareSheet).not.toHaveBeenCalled();
});
