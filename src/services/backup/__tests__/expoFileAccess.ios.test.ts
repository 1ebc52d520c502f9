import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createExpoFileAccess } from '../expoFileAccess';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const chunks = [Uint8Array.of(1, 2), Uint8Array.of(3)];

afterEach(() => jest.restoreAllMocks());

test('a backup is written whole under its name', async () => {
  const { backupDirectory } = createExpoFileAccess();
  await backupDirectory.write('whole.json', chunks);
  expect(await backupDirectory.list()).toEqual([{ name: 'whole.json', byteCount: 3 }]);
  expect([...(await backupDirectory.read('whole.json'))]).toEqual([1, 2, 3]);
});

test('a backup that fails part way is not listed', async () => {
  const { backupDirectory } = createExpoFileAccess();
  const filesBefore = await backupDirectory.list();
  const writeBytes = () => {
    throw new Error('disk full');
  };
  jest.spyOn(File.prototype, 'open').mockReturnValue({ writeBytes, close: jest.fn() });
  await expect(backupDirectory.write('partial.json', chunks)).rejects.toThrow('disk full');
  expect(await backupDirectory.list()).toEqual(filesBefore);
});

test('an export goes to the share sheet with its name and type', async () => {
  await createExpoFileAccess().shareFiles([{ name: 'habits.csv', type: 'csv', chunks }]);
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/habits\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test("releasing a picked file deletes the picker's copy", async () => {
  const copy = new File(Paths.cache, 'picked.csv');
  copy.create();
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'habits.csv', uri: copy.uri }] });
  (await createExpoFileAccess().pickFile()).release();
  expect(copy.exists).toBe(false);
});

test('cancelling the picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createExpoFileAccess().pickFile()).toBeNull();
});
