import { memoizeByReference } from './memoize';
import type { JournalEntry, Vow, VowRecord } from './schemas';
import { compareByDate } from './vowRecord';

export interface JournalSearchItem {
  vow: Vow;
  entry: JournalEntry;
  searchText: string;
}

/** Letters and punctuation that Unicode decomposition does not reduce to what a user would type. */
const SEARCH_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const FOLDED_CHARACTER_PATTERN = /[\u0300-\u036fßłøđıς’]/g;

const normalizeForSearch = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(FOLDED_CHARACTER_PATTERN, (character) => SEARCH_EQUIVALENTS[character] ?? '');

const indexRecord = memoizeByReference(({ vow, journalEntries }: VowRecord): JournalSearchItem[] =>
  journalEntries.map((entry) => ({ vow, entry, searchText: normalizeForSearch(entry.text) })),
);

const indexJournal = memoizeByReference((records: readonly VowRecord[]): JournalSearchItem[] =>
  records.flatMap(indexRecord).sort((left, right) => compareByDate(right.entry, left.entry)),
);

/** Returns the lines that contain `query` as plain text, ignoring case and accents, newest first. */
export const searchJournal = (
  records: readonly VowRecord[],
  query: string,
): JournalSearchItem[] => {
  const searchText = normalizeForSearch(query.trim());
  return indexJournal(records).filter((item) => item.searchText.includes(searchText));
};
