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
