import { fail, succeed } from '../../src/domain/result';
import type { BackupFiles } from '../../src/services/types/backupFiles';

const chooseFile = (): Promise<File | undefined> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });

/** A download stands in for the share sheet, and a file input for the document picker. */
export const browserFiles: BackupFiles = {
  shareFile: async (fileName, text) => {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    return succeed();
  },
  pickFile: async (maxBytes) => {
    const file = await chooseFile();
    if (!file) return fail('cancelled');
    return file.size > maxBytes ? fail('tooLarge') : succeed(await file.text());
  },
  deleteCachedFiles: async () => succeed(),
};
