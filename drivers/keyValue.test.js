import { keyValue } from './keyValue';

test('any number of keys is read in order, with null for a missing one', async () => {
  const keys = Array.from({ length: 1201 }, (_, index) => `key${index}`);
  await keyValue.write(keys.slice(1).map((key) => [key, key]));
  expect(await keyValue.readMany(keys)).toEqual([null, ...keys.slice(1)]);
  expect(await keyValue.readMany([])).toEqual([]);
});
