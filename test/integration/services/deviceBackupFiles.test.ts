import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createDeviceBackupFiles } from '../../../src/services/device/deviceBackupFiles';

// expo-file-system runs on the in-memory native module that it ships for tests.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const backupFiles = createDeviceBackupFiles();

const exportFile = async (text) => {
  await backupFiles.shareFile('vowfire.json', text);
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
};

const stubPickedFile = (text) => {
  const file = new File(Paths.document, 'picked.json');
  file.write(text);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: file });
  return file;
};

afterEach(() => jest.restoreAllMocks());

describe('export', () => {
  it('shares a file with the given name and text', async () => {
    const file = await exportFile('{"a":1}');

    expect([file.name, await file.text()]).toEqual(['vowfire.json', '{"a":1}']);
  });

  it('replaces an earlier export of the same name', async () => {
    await exportFile('{"a":"a longer first export"}');

    expect(await (await exportFile('{}')).text()).toBe('{}');
  });

  it('returns an error when the share sheet cannot open', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share request is open'));

    expect(await backupFiles.shareFile('a.json', '{}')).toEqual({
      ok: false,
      error: 'exportFailed',
    });
  });

  it('deletes the cached exports and no other cached file', async () => {
    const exportedFile = await exportFile('{}');
    const otherFile = new File(Paths.cache, 'font.ttf');
    otherFile.write('font');

    await backupFiles.deleteCachedFiles();

    expect([exportedFile.exists, otherFile.exists]).toEqual([false, true]);
  });

  it('succeeds in deleting when nothing is cached', async () => {
    await backupFiles.deleteCachedFiles();

    expect((await backupFiles.deleteCachedFiles()).ok).toBe(true);
  });
});

describe('import', () => {
  it('returns the text of a file at the size limit', async () => {
    stubPickedFile('{"a":1}');

    expect(await backupFiles.pickFile(7)).toEqual({ ok: true, value: '{"a":1}' });
  });

  it('offers JSON files that a provider reports as text or binary', async () => {
    stubPickedFile('{}');

    await backupFiles.pickFile(10);

    expect(File.pickFileAsync).toHaveBeenCalledWith({
      mimeTypes: expect.arrayContaining(['text/plain', 'application/octet-stream']),
    });
  });

  it('refuses a file over the limit without reading it', async () => {
    const readText = jest.spyOn(stubPickedFile('{"a":1}'), 'text');

    expect(await backupFiles.pickFile(6)).toEqual({ ok: false, error: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  it('refuses a file over the limit whose provider reports no size', async () => {
    Object.defineProperty(stubPickedFile('{"a":1}'), 'size', { value: 0 });

    expect(await backupFiles.pickFile(6)).toEqual({ ok: false, error: 'tooLarge' });
  });

  it('reports a file that cannot be read', async () => {
    jest.spyOn(stubPickedFile('{}'), 'text').mockRejectedValue(new Error('Not UTF-8'));

    expect(await backupFiles.pickFile(10)).toEqual({ ok: false, error: 'unreadable' });
  });

  it('reports a closed picker as cancelled', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });

    expect(await backupFiles.pickFile(10)).toEqual({ ok: false, error: 'cancelled' });
  });

  it.each([
    ['read', 10],
    ['refused', 1],
  ])('deletes the iOS copy and keeps the Android original of a %s file', async (_, maxBytes) => {
    const file = stubPickedFile('{}');

    await backupFiles.pickFile(maxBytes);

    expect(file.exists).toBe(Platform.OS === 'android');
  });
});
