import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { phoneDrivers } from '../../drivers';
import { importGpx } from '../../library/gpxImport';
import { restoreBackup } from '../../settings/backup/restoreBackup';
import { writeBackup } from '../../settings/backup/writeBackup';
import { createServices } from '../../shell/createServices';
import { trackNamed } from '../support/backupRig';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const POINTS = Array.from({ length: 2500 }, (_, i) => ({ lat: Math.cos(i), lon: Math.sin(i) }));

const { documents, files, keyValue, tileFiles } = phoneDrivers;
const services = createServices(phoneDrivers);

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry.uri));

async function sharedBackup() {
  await documents.share({ name: 'a.tarnway' }, (append) => writeBackup(services, append));
  return new File(shareAsync.mock.lastCall[0]).bytes();
}

function pick(bytes) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'a.tarnway');
  copy.create({ intermediates: true });
  copy.write(bytes);
  getDocumentAsync.mockResolvedValue({ assets: [copy] });
  return documents.pick();
}

test('deleting all data leaves no trace on the phone, and a backup brings the work back', async () => {
  const { settings, tracks, planner, recorder } = services;
  const oldId = await settings.storedDeviceId();
  settings.setState({ displayName: 'Private name' });
  planner.add({ lat: 47, lon: 9, name: 'Private place' });
  await tracks.put([trackNamed('Private track', POINTS)]);
  await recorder.start();
  await keyValue.write([['tarnway/routes/torn', '{"Private']]);
  for (const folder of ['routes', 'recording', 'pois']) await files.write(`${folder}/torn`, '{');
  await tileFiles.write('tiles-1/outdoor/1/1/1.png', new Uint8Array(9));
  const backup = await sharedBackup();
  await pick(backup);

  await services.eraser.eraseAll();
  expect(services.notices.store.getState().notice.text).toBe('All data was deleted.');
  expect([Paths.document, Paths.cache].flatMap(filesIn)).toEqual([]);
  const stored = (await keyValue.readMany(await keyValue.keys())).join();
  expect(stored).not.toMatch(new RegExp(`Private|${oldId}`));
  expect(stored).toMatch(settings.getState().deviceId);
  expect(recorder.store.getState().status).toBe('idle');
  expect(planner.history.getState()).toEqual({ past: [], future: [] });

  const file = await pick(backup);
  await restoreBackup(services, file);
  await file.discard();
  expect((await tracks.open('Private track')).segments).toEqual([POINTS]);
  expect(settings.getState().displayName).toBe('Private name');
  expect(filesIn(Paths.cache)).toEqual([]);
});

test('what cannot be deleted is reported, and the rest still goes', async () => {
  await services.tracks.put([trackNamed('Ridge', POINTS)]);
  jest.spyOn(tileFiles, 'removeFolder').mockRejectedValueOnce(new Error('Busy'));
  await services.eraser.eraseAll();
  expect(services.notices.store.getState().notice.text).toMatch('could not be deleted');
  expect(filesIn(Paths.document)).toEqual([]);
});

test('an import leaves no copy of its file, whether or not it is refused', async () => {
  const importing = async (text) => importGpx(services, await pick(text), { onProgress() {} });
  const copies = () => filesIn(new Directory(Paths.cache, 'DocumentPicker'));
  await importing('<gpx><wpt lat="47" lon="9"/></gpx>');
  expect(copies()).toEqual([]);
  await expect(importing('<kml/>')).rejects.toThrow('Not a valid GPX file');
  expect(copies()).toEqual([]);
});
