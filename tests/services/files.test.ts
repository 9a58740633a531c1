import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {files} from 'services/files';

// As the native sources do: only copyFile opens a picked file, and never overwrites.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const disk = new Map();
  const read = path => {
    if (!disk.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
    return disk.get(path);
  };
  const write = (path, text) => {
    read(path.replace(/\/[^/]+$/, ''));
    disk.set(path, text);
  };
  return {
    disk,
    CachesDirectoryPath: '/cache',
    pickFile: jest.fn(),
    mkdir: async path => disk.set(path, null),
    exists: async path => disk.has(path),
    writeFile: async (path, text) => write(path, text),
    readFile: async path => read(path),
    stat: async path => ({size: Buffer.byteLength(read(path))}),
    async copyFile(picked, path) {
      if (disk.has(path)) {
        throw new Error('EEXIST');
      }
      write(path, picked.replace('bookmark://', ''));
    },
    async unlink(path) {
      read(path);
      [...disk.keys()]
        .filter(key => key.startsWith(path))
        .forEach(key => disk.delete(key));
    },
  };
});

// The player always closes the sheet.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  }),
}));

test('a file is written to the cache and shared; cancelling is no error', async () => {
  await files.share({
    name: 'a.csv',
    mimeType: 'text/csv',
    text: '\uFEFF"date"',
  });
  const [[{url, type}]] = Share.open.mock.calls;
  expect([url, type]).toEqual(['file:///cache/transfers/a.csv', 'text/csv']);
  expect(fs.disk.get('/cache/transfers/a.csv')).toBe('\uFEFF"date"');
  await files.clearCopies();
  await files.clearCopies();
  expect(fs.disk.size).toBe(0);
});

test('each picked file is read through a copy, and cancelling gives null', async () => {
  for (const text of ['first', 'Zoë']) {
    fs.pickFile.mockResolvedValueOnce([`bookmark://${text}`]);
    const picked = await files.pick();
    expect([picked.bytes, await picked.readText()]).toEqual([
      Buffer.byteLength(text),
      text,
    ]);
  }
  fs.pickFile.mockResolvedValueOnce([]);
  expect(await files.pick()).toBeNull();
});
