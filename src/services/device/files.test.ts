import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { phoneFiles } from './files';
import { phonePrinter } from './printer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HELLO_BASE64 = 'aGVsbG8=';

function createCachedFile(name) {
  const file = new File(Paths.cache, name);
  file.write('hello');
  return file;
}

function selectInPicker(name) {
  new Directory(Paths.cache, 'DocumentPicker').create({ idempotent: true });
  const file = createCachedFile(`DocumentPicker/${name}`);
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ name, uri: file.uri }] });
  return file;
}

function getLastSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

test('a picked document has its name, size and content', async () => {
  selectInPicker('march.csv');

  const document = await phoneFiles.pickDocument();

  expect(document).toMatchObject({ name: 'march.csv', sizeBytes: 5 });
  expect(await document.readBase64()).toBe(HELLO_BASE64);
});

test('picking a document deletes the copy of the previous one', async () => {
  const firstFile = selectInPicker('march.csv');
  await phoneFiles.pickDocument();
  selectInPicker('april.csv');

  await phoneFiles.pickDocument();

  expect(firstFile.exists).toBe(false);
});

test('deleting the cached files removes the picked and the shared file', async () => {
  const pickedFile = selectInPicker('march.csv');
  await phoneFiles.shareFile({ name: 'a.zip', mimeType: 'application/zip', base64: HELLO_BASE64 });

  phoneFiles.deleteCachedFiles();

  expect([pickedFile.exists, getLastSharedFile().exists]).toEqual([false, false]);
});

test('a cancelled pick yields null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneFiles.pickDocument()).toBeNull();
});

test('a shared file holds the decoded content', async () => {
  await phoneFiles.shareFile({
    name: 'export.zip',
    mimeType: 'application/zip',
    base64: HELLO_BASE64,
  });

  expect(await getLastSharedFile().text()).toBe('hello');
});

test('sharing a file deletes the previously shared one', async () => {
  await phoneFiles.shareFile({
    name: 'first.zip',
    mimeType: 'application/zip',
    base64: HELLO_BASE64,
  });
  const firstFile = getLastSharedFile();

  await phoneFiles.shareFile({
    name: 'second.zip',
    mimeType: 'application/zip',
    base64: HELLO_BASE64,
  });

  expect(firstFile.exists).toBe(false);
});

test('a printed PDF is shared under its file name, without path separators', async () => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: createCachedFile('printed').uri });

  await phonePrinter.sharePdf({
    html: '<p>Invoice</p>',
    fileName: '2027/001.pdf',
    paper: { width: 595, height: 842, margin: 50 },
  });

  expect(getLastSharedFile()).toMatchObject({ name: '2027-001.pdf', exists: true });
});
