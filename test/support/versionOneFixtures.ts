import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The fixtures are what version 1 wrote. Every later version must open them, so they never change. */
export const readFixture = (fileName: 'export.json' | 'storage.json') =>
  readFileSync(join(__dirname, '../fixtures/v1', fileName), 'utf8');
