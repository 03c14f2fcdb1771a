import { fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { launchApp } from './support/launchApp';
import { nativeModule } from './support/nativeModules';

jest.useFakeTimers();

const PUBLISHED = { remoteId: 'r1', url: 'http://localhost:8080/photos/r1/image.jpg' };

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

/** A native context on an upright 3024 × 4032 image. What it saves says how it was made. */
function manipulatorContext() {
  let height = 4032;
  const size = () => ({ width: (height * 3) / 4, height });
  async function saveAsync({ format, compress }) {
    const file = new File(Paths.cache, 'ImageManipulator', 'saved.jpg');
    file.create({ intermediates: true, overwrite: true });
    file.write(`${format} of ${height} px at ${compress}`);
    return { uri: file.uri, ...size() };
  }
  return {
    renderAsync: async () => ({ ...size(), saveAsync, release() {} }),
    resize(wanted) {
      ({ height } = wanted);
      return this;
    },
    release() {},
  };
}

test('a HEIC from the gallery goes up as a JPEG of 2,560 px, through the real drivers', async () => {
  await launchApp();
  const picker = nativeModule('ExponentImagePicker');
  const exif = {
    GPSLatitude: 37.7,
    GPSLatitudeRef: 'N',
    GPSLongitude: Platform.OS === 'ios' ? 119.5 : -119.5,
    GPSLongitudeRef: 'W',
  };
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.heic', exif }] });
  nativeModule('ExpoImageManipulator').manipulate.mockImplementation(manipulatorContext);
  const sent = {};
  jest.spyOn(File.prototype, 'upload').mockImplementation(async function upload(url, options) {
    Object.assign(sent, {
      url,
      ...options,
      folder: this.parentDirectory.uri,
      content: await this.text(),
    });
    return { status: 200, body: JSON.stringify(PUBLISHED) };
  });

  await press('Your photos');
  await press('Take photo');
  await screen.findByText('The camera is off');
  await press('Cancel');
  await press('Gallery');
  await press('Viewpoint', 'radio');
  fireEvent.changeText(screen.getByLabelText('Display name'), 'Mara');
  await press('Upload');
  await screen.findByText('Published');

  expect(sent).toMatchObject({
    url: 'http://localhost:8080/photos',
    fieldName: 'image',
    parameters: { lat: '37.7000000', lon: '-119.5000000', displayName: 'Mara' },
    folder: expect.stringContaining(Paths.document.uri),
    content: 'jpeg of 2560 px at 0.8',
  });
});

test('a shot that was taken while the app was killed opens in the form at the next start', async () => {
  const takenAt = new Date().toISOString().replaceAll('-', ':').replace('T', ' ');
  const exif = { DateTimeOriginal: takenAt, OffsetTimeOriginal: '+00:00' };
  let deliver;
  const pending = new Promise((resolve) => (deliver = resolve));
  nativeModule('ExponentImagePicker').getPendingResultAsync = jest
    .fn()
    .mockReturnValueOnce(pending);
  await launchApp();
  deliver({ canceled: false, assets: [{ uri: 'file:///shot.jpg', exif }] });
  expect(await screen.findByRole('button', { name: 'Use my position' })).toBeOnTheScreen();
});
