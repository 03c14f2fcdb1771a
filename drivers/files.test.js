import { files } from './files';

test('files are written, appended to, listed and removed, in folders made on the way', async () => {
  expect(await files.list('notes')).toEqual([]);
  await files.append('notes/a.txt', 'old');
  await files.write('notes/a.txt', 'Hütte');
  await files.append('notes/a.txt', ' am See');
  expect(await files.readText('notes/a.txt')).toBe('Hütte am See');
  expect(await files.list('notes')).toEqual(['a.txt']);

  await files.remove('notes/a.txt');
  await files.remove('notes/a.txt');
  await expect(files.readText('notes/a.txt')).rejects.toThrow();
});

test('a folder is measured, and removed whole', async () => {
  await files.write('huts/a.txt', 'Hütte');
  await files.write('huts/b.txt', 'Alm');
  expect(await files.sizeOf('huts')).toBe(9);

  await files.removeFolder('huts');
  await files.removeFolder('huts');
  expect(await files.sizeOf('huts')).toBe(0);
});
