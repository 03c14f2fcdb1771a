import { nativeModule } from '../tests/phone/support/nativeModules';
import { location } from './location';

const native = nativeModule('ExpoLocation');

test.each([
  [{ status: 'undetermined' }, 'unasked'],
  [{ status: 'denied' }, 'denied'],
  [{ status: 'granted', ios: { accuracy: 'full' } }, 'precise'],
  [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ status: 'granted', android: { accuracy: 'fine' } }, 'precise'],
  [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
])('the permission %j is %s', async (answer, permission) => {
  native.getForegroundPermissionsAsync.mockResolvedValueOnce(answer);
  expect(await location.readPermission()).toBe(permission);
});

test('whoever declines Google’s location service is not asked again, and is still located', async () => {
  native.watchPositionImplAsync.mockImplementation(async (_, { mayShowUserSettingsDialog }) => {
    if (mayShowUserSettingsDialog ?? true) throw new Error('Unsatisfied device settings');
  });
  const onFail = jest.fn();
  await location.watch(() => {}, onFail)();
  await location.watch(() => {}, onFail)();
  expect(onFail).toHaveBeenCalledTimes(1);
  expect(native.removeWatchAsync).toHaveBeenCalled();
});
