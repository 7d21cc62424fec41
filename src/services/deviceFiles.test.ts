import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from './deviceFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareExport(text = 'a,b') {
  await deviceFiles.shareFile({ name: 'runs.csv', mimeType: 'text/csv', text });
  return new File(shareAsync.mock.lastCall[0]);
}

function createPickedFile() {
  const file = new File(Paths.cache, 'DocumentPicker', 'backup.json');
  file.create({ intermediates: true, overwrite: true });
  file.write('{}');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return file;
}

test('a shared file is still readable after the share sheet closes', async () => {
  expect(await (await shareExport()).text()).toBe('a,b');
});

test('a second export with the same name replaces the first', async () => {
  await shareExport('first export');
  expect(await (await shareExport('second')).text()).toBe('second');
});

test('a picked file provides its size and bytes', async () => {
  createPickedFile();
  const file = await deviceFiles.pickFile();
  expect([file.sizeBytes, [...(await file.readBytes())]]).toEqual([2, [123, 125]]);
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFiles.pickFile()).toBeNull();
});

test('cached exports and picked copies are deleted', async () => {
  const files = [await shareExport(), createPickedFile()];
  deviceFiles.deleteCachedFiles();
  expect(files.map((file) => file.exists)).toEqual([false, false]);
});
