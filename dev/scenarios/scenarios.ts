import type { Moment } from '../../src/domain/moment';
import type { Settings, VowRecord } from '../../src/domain/schemas';
import { generateHistory } from './history';
import { buildSampleRecord, type SampleVow } from './sampleRecord';

export const SCENARIO_NAMES = [
  'fresh-install',
  'no-vows',
  'active-vows',
  'yesterday-unanswered',
  'free-limit',
  'ended-vow',
  'plus-tier',
  'long-text',
  'damaged-record',
  'typical-history',
  'large-history',
] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];

export interface Scenario {
  now: Moment;
  /** Undefined leaves the storage empty. */
  settings: Partial<Settings> | undefined;
  records: VowRecord[];
  /** Raw storage values by key. */
  rawValues?: Record<string, string>;
}

const SWEETS: SampleVow = {
  id: 'sweets',
  topic: 'sweets',
  termDays: 30,
  reason: 'I want my energy back in the afternoons.',
  days: 'HHHHHHSHHHH.HHHHHH',
  cravingWinCount: 5,
  lines: {
    3: 'Walked past the bakery without slowing down.',
    7: 'Deadline day. The biscuits won.',
    16: 'Fruit tastes sweeter now.',
  },
};
const SCROLLING: SampleVow = {
  id: 'scrolling',
  topic: 'scrolling',
  termDays: 14,
  reason: 'To read in bed again.',
  days: 'HSHHH',
};
const COFFEE: SampleVow = {
  id: 'coffee',
  topic: 'lateCoffee',
  termDays: 7,
  days: 'HH',
  startOffset: -1,
};
const TAKEAWAYS: SampleVow = {
  id: 'takeaways',
  topic: 'custom',
  customTitle: 'No takeaways',
  termDays: 90,
  days: '',
  startOffset: 1,
};
const CIGARETTES: SampleVow = {
  id: 'cigarettes',
  topic: 'cigarettes',
  termDays: 7,
  reason: 'To climb the stairs in one go.',
  days: 'HHHSH.H',
  cravingWinCount: 4,
};
const PAST_VOW: SampleVow = {
  id: 'past',
  topic: 'sweets',
  termDays: 14,
  days: 'HHSSHHSHHH.HSH',
  startOffset: -40,
  summarySeen: true,
  lines: { 4: 'Birthday cake at the café.' },
};
const LONG_VOW: SampleVow = {
  id: 'long',
  topic: 'custom',
  customTitle: 'No buying anything online after dinner, not even paperbacks!',
  termDays: 90,
  reason:
    'Because I would like to reach the end of one single month with something left over, take the night train to the coast with my sister, and stop flattening cardboard boxes on every Sunday morning again.',
  days: 'HHHHHHSHHH.HHHHHHHHSHHHHHH..HHHHHHHHHHHHHHSHHHHHHH.',
  lines: { 50: 'Closed the tab, made tea, and read what I already own. '.repeat(5).trim() },
};
const FILLER_VOWS = [
  'No fizzy drinks',
  'No snooze button',
  'No news before noon',
  'No nail biting',
  'No lifts',
  'No crisps',
].map((customTitle, index): SampleVow => ({
  id: `filler-${index}`,
  topic: 'custom',
  customTitle,
  termDays: 14,
  days: 'H'.repeat(index + 1),
}));

const PLUS: Partial<Settings> = { plus: true, purchaseId: 'test-purchase' };

/** Returns the scenario with its dates relative to `now`. */
export const buildScenario = (name: ScenarioName, now: Moment): Scenario => {
  const build = (samples: SampleVow[], settings: Partial<Settings> = {}): Scenario => ({
    now,
    settings,
    records: samples.map((sample) => buildSampleRecord(sample, now)),
  });

  const buildHistory = (yearCount: number): Scenario => ({
    now,
    settings: PLUS,
    records: generateHistory({ yearCount, today: now.date, seed: 1 }),
  });

  switch (name) {
    case 'fresh-install':
      return { now, settings: undefined, records: [] };
    case 'no-vows':
      return build([]);
    case 'active-vows':
      return build([SWEETS, SCROLLING, COFFEE, PAST_VOW]);
    case 'yesterday-unanswered':
      return build([{ ...SCROLLING, days: 'HHHH.' }]);
    case 'free-limit':
      return build([SWEETS, SCROLLING, COFFEE, TAKEAWAYS]);
    case 'ended-vow':
      return build([CIGARETTES]);
    case 'plus-tier':
      return build([{ ...SWEETS, checkinTime: '22:30' }, SCROLLING, COFFEE, TAKEAWAYS, PAST_VOW], {
        ...PLUS,
        extraReminders: ['15:00'],
      });
    case 'long-text':
      return build([LONG_VOW, SWEETS, SCROLLING, COFFEE, ...FILLER_VOWS], PLUS);
    case 'damaged-record':
      return {
        ...build([SCROLLING]),
        rawValues: { 'vow:damaged': '{"type":"vow","schemaVersion":1,"data":{"vo' },
      };
    case 'typical-history':
      return buildHistory(1);
    case 'large-history':
      return buildHistory(10);
  }
};
