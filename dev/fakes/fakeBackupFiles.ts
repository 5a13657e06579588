import { fail, succeed } from '../../src/domain/result';
import type { BackupFiles } from '../../src/services/types/backupFiles';

export interface FakeBackupFiles extends BackupFiles {
  /** The text of each shared file by name, until the cache is deleted. */
  cachedFiles: Map<string, string>;
  /** The text of the file that the user picks, by default the last export. Undefined cancels. */
  pickedText: string | undefined;
  shouldFail: boolean;
}

export const createFakeBackupFiles = (): FakeBackupFiles => {
  const fake: FakeBackupFiles = {
    cachedFiles: new Map(),
    pickedText: undefined,
    shouldFail: false,

    shareFile: async (fileName, text) => {
      if (fake.shouldFail) return fail('exportFailed');
      fake.cachedFiles.set(fileName, text);
      fake.pickedText = text;
      return succeed();
    },
    pickFile: async (maxBytes) => {
      if (fake.shouldFail) return fail('unreadable');
      if (fake.pickedText === undefined) return fail('cancelled');
      return fake.pickedText.length > maxBytes ? fail('tooLarge') : succeed(fake.pickedText);
    },
    deleteCachedFiles: async () => {
      fake.cachedFiles.clear();
      return succeed();
    },
  };
  return fake;
};
