import { describe, expect, it } from 'vitest';
import { searchJournal } from '../../../src/domain/journalSearch';
import { createJournalEntry, createRecord, TODAY } from '../../support/builders';
import { createEndedRecord, createJournalEntries } from '../../support/unitBuilders';

const countMatches = (text: string, query: string) =>
  searchJournal([createRecord({ journalEntries: [createJournalEntry({ text })] })], query).length;

describe('journal search', () => {
  it.each([
    ['At the Café', 'CAFE'],
    ['At the cafe', 'café'],
    ['At the cafe\u0301', 'caf\u00e9'],
    ['Hauptstraße', 'STRASSE'],
    ['Łódź', 'lodz'],
    ['İstanbul', 'istanbul'],
    ['I didn’t', "didn't"],
    ['Tea (again)', '(again'],
    ['Tea again', ' tea '],
  ])('finds "%s" by "%s"', (text, query) => {
    expect(countMatches(text, query)).toBe(1);
  });

  it.each(['.*', 't.a', '[a-z]', '\\', 'coffee'])('does not find "Tea" by "%s"', (query) => {
    expect(countMatches('Tea', query)).toBe(0);
  });

  it('lists the lines of all vows, newest first, for an empty query', () => {
    const records = [
      createEndedRecord({ journalEntries: createJournalEntries(2) }),
      createRecord({ id: 'vow-2', journalEntries: [createJournalEntry({ vowId: 'vow-2' })] }),
    ];
    expect(searchJournal(records, '').map(({ vow, entry }) => [vow.id, entry.date])).toEqual([
      ['vow-2', TODAY],
      ['vow-1', '2026-06-02'],
      ['vow-1', '2026-06-01'],
    ]);
  });
});
