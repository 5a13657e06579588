import type { OperationResult } from '../../domain/result';

export type StorageResult<Value = void> = OperationResult<Value, 'storageFailed'>;

export interface KeyValueStorage {
  /** Returns every stored value by key. A partial read is a failure. */
  readAll(): Promise<StorageResult<Map<string, string>>>;
  /** Writes one value atomically. */
  write(key: string, text: string): Promise<StorageResult>;
  remove(keys: string[]): Promise<StorageResult>;
}
