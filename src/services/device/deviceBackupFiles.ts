import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fail, type OperationResult } from '../../domain/result';
import type { BackupFiles, PickFileError } from '../types/backupFiles';
import { captureFailure } from './captureFailure';

const JSON_MIME_TYPE = 'application/json';

/** Mail clients, messengers and cloud drives report a `.json` file under each of these types. */
const IMPORT_MIME_TYPES = [JSON_MIME_TYPE, 'text/json', 'text/plain', 'application/octet-stream'];

const getExportDirectory = (): Directory => new Directory(Paths.cache, 'exports');

const writeAndShareFile = async (fileName: string, text: string): Promise<void> => {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.write(text);
  await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE, UTI: 'public.json' });
};

const deleteExportDirectory = (): void => {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
};

const readFileText = async (
  file: File,
  maxBytes: number,
): Promise<OperationResult<string, PickFileError>> => {
  if (file.size > maxBytes) return fail('tooLarge');
  const text = await captureFailure('unreadable', () => file.text());
  // An Android provider that does not know the size reports 0.
  return text.ok && text.value.length > maxBytes ? fail('tooLarge') : text;
};

const pickFile: BackupFiles['pickFile'] = async (maxBytes) => {
  // The library reports every picker error as a cancellation.
  const picked = await File.pickFileAsync({ mimeTypes: IMPORT_MIME_TYPES });
  if (picked.canceled) return fail('cancelled');

  const text = await readFileText(picked.result, maxBytes);
  // The iOS picker returns a temporary copy. The Android picker returns the user's original.
  if (Platform.OS === 'ios') await captureFailure('deleteFailed', () => picked.result.delete());
  return text;
};

export const createDeviceBackupFiles = (): BackupFiles => ({
  shareFile: (fileName, text) =>
    captureFailure('exportFailed', () => writeAndShareFile(fileName, text)),
  pickFile,
  deleteCachedFiles: () => captureFailure('deleteFailed', deleteExportDirectory),
});
