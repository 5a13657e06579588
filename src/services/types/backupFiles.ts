import type { OperationResult } from '../../domain/result';

export type PickFileError = 'cancelled' | 'tooLarge' | 'unreadable';

export interface BackupFiles {
  /** Writes `text` to a cached file and opens the share sheet. Closing the sheet is a success. */
  shareFile(fileName: string, text: string): Promise<OperationResult<void, 'exportFailed'>>;
  /** Returns the text of the file that the user picks. A file over `maxBytes` is not read. */
  pickFile(maxBytes: number): Promise<OperationResult<string, PickFileError>>;
  deleteCachedFiles(): Promise<OperationResult<void, 'deleteFailed'>>;
}
