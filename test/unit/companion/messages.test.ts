import { describe, expect, it } from 'vitest';
import templates from '../../../assets/messages.json';
import { getVowMessage } from '../../../src/application/vowText';
import { TRIGGER_CATEGORIES } from '../../../src/domain/insights';
import { listDates } from '../../../src/domain/localDate';
import { selectMessage, type MessageKey } from '../../../src/domain/messages';
import { CHARACTERS } from '../../../src/domain/schemas';
import { createVow, TODAY } from '../../support/builders';

const DATES = listDates(TODAY, '2027-02-10');
const SUMMARY_RESULTS = [
  'allHeld',
  'noSlips',
  'mostlyHeld',
  'mixed',
  'mostlySlipped',
  'mostlyUnanswered',
];
const KEYS_WITH_VOW = [
  ...['morning', 'daytime', 'evening', 'yesterday', 'held', 'slipped', 'scheduled'],
  ...SUMMARY_RESULTS.map((result) => `summary.${result}`),
] as MessageKey[];
const KEYS_WITHOUT_VOW = [
  ...['morning.untitled', 'evening.untitled', 'yesterday.untitled'],
  ...['craving', 'craving.finished', 'craving.riddenOut'],
  ...['extra', 'summaryReady', 'renewal', 'introduction', 'noVows', 'betweenVows', 'plus'],
  ...[...TRIGGER_CATEGORIES, 'tied', 'noSlips'].map((pattern) => `insight.${pattern}`),
] as MessageKey[];

describe('the bundled templates', () => {
  it('have no duplicate within a group', () => {
    expect(new Set(templates.map((item) => JSON.stringify(item))).size).toBe(templates.length);
  });

  it('use no placeholder but {day} and {title}', () => {
    const remainders = templates.map(({ text }) => text.replace(/\{(day|title)\}/g, ''));
    expect(remainders.filter((text) => /[{}]/.test(text))).toEqual([]);
  });
});

describe.each(CHARACTERS)('the %s character', (character) => {
  const vow = createVow({ termDays: 90 });

  it('has at least 8 messages of each kind in the data model', () => {
    const sparseKinds = ['morning', 'evening', 'held', 'slipped', 'summary', 'craving'].filter(
      (kind) =>
        templates.filter((item) => item.character === character && item.kind === kind).length < 8,
    );
    expect(sparseKinds).toEqual([]);
  });

  it('says something different on consecutive days', () => {
    const messageVow = { id: 'vow-1', title: 'No soda', dayNumber: 1 };
    const repeatingKeys = [...KEYS_WITH_VOW, ...KEYS_WITHOUT_VOW].filter((key) =>
      DATES.map((date) => selectMessage({ character, key, date, vow: messageVow })).some(
        (message, index, messages) => message === messages[index - 1],
      ),
    );
    expect(repeatingKeys).toEqual([]);
  });

  it('leaves no placeholder in a message about a vow', () => {
    const messages = KEYS_WITH_VOW.flatMap((key) =>
      DATES.map((date) => getVowMessage(character, key, vow, date)),
    );
    expect(messages.filter((message) => message.includes('{'))).toEqual([]);
  });

  it('leaves no placeholder in a message without a vow', () => {
    const messages = KEYS_WITHOUT_VOW.flatMap((key) =>
      DATES.map((date) => selectMessage({ character, key, date })),
    );
    expect(messages.filter((message) => message.includes('{'))).toEqual([]);
  });
});

describe('a message about a vow', () => {
  it('is the same each time for one vow and day', () => {
    const messages = [createVow(), createVow(), createVow()].map((vow) =>
      getVowMessage('sassy', 'held', vow, TODAY),
    );
    expect(new Set(messages).size).toBe(1);
  });

  it('states the day number of its date', () => {
    const vow = createVow({ termDays: 90 });
    const numberedDays = DATES.flatMap((date, index) => {
      const statedNumber = /\d+/.exec(getVowMessage('sergeant', 'morning', vow, date))?.[0];
      return statedNumber ? [{ stated: Number(statedNumber), expected: index + 1 }] : [];
    });
    expect(numberedDays).not.toEqual([]);
    expect(numberedDays.filter(({ stated, expected }) => stated !== expected)).toEqual([]);
  });

  it.each(['{day}', '{title}', '{{x}}', '$&', "$'", '$t(common.appName)'])(
    'contains the title %s as plain text',
    (customTitle) => {
      const renderMessages = (title: string) =>
        DATES.map((date) =>
          getVowMessage(
            'gentle',
            'evening',
            createVow({ topic: 'custom', customTitle: title }),
            date,
          ),
        ).join('\n');
      const segments = renderMessages('TITLE').split('TITLE');

      expect(segments.length).toBeGreaterThan(1);
      expect(renderMessages(customTitle)).toBe(segments.join(customTitle));
    },
  );
});
