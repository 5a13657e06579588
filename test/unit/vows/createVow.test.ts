import { describe, expect, it } from 'vitest';
import { selectIsAtVowLimit } from '../../../src/application/selectors';
import { getStage } from '../../../src/domain/stage';
import { getDayNumber } from '../../../src/domain/term';
import { getTextLength } from '../../../src/domain/text';
import { createDraftFromVow, validateDraft } from '../../../src/domain/vowDraft';
import { getVowStats } from '../../../src/domain/vowStats';
import { createDraft, createSettings, TODAY, TOMORROW, YESTERDAY } from '../../support/builders';
import { createFailure, launchApp, restartApp, unwrapResult } from '../../support/storeHarness';
import { createEndedRecord, createRecords } from '../../support/unitBuilders';

describe('creating a vow', () => {
  it('starts on day 1 as a spark with no streak', async () => {
    const app = await launchApp();
    const record = app.getRecord(unwrapResult(await app.actions.createVow(createDraft())));

    expect(getDayNumber(record.vow, TODAY)).toBe(1);
    expect(getStage(record)).toBe('spark');
    expect(getVowStats(record).currentStreak).toBe(0);
  });

  it('schedules a vow that starts tomorrow', async () => {
    const app = await launchApp();
    const vowId = unwrapResult(await app.actions.createVow(createDraft({ startDate: TOMORROW })));
    expect(app.getStatus(vowId)).toBe('scheduled');
  });

  it.each([YESTERDAY, '2027-01-13'])('refuses the start date %s', async (startDate) => {
    const app = await launchApp();
    const result = await app.actions.createVow(createDraft({ startDate }));
    expect(result).toEqual(createFailure('startDateUnavailable'));
  });

  it('trims the title and the reason', async () => {
    const app = await launchApp();
    const draft = createDraft({ topic: 'custom', customTitle: ' No soda\n', reason: '\tSleep ' });
    const { vow } = app.getRecord(unwrapResult(await app.actions.createVow(draft)));
    expect(vow).toMatchObject({ customTitle: 'No soda', reason: 'Sleep' });
  });

  it('discards a typed title when a preset is chosen', async () => {
    const app = await launchApp();
    const draft = createDraft({ topic: 'sweets', customTitle: 'No soda' });
    const { vow } = app.getRecord(unwrapResult(await app.actions.createVow(draft)));
    expect(vow.customTitle).toBeUndefined();
  });

  it('reads back a title and a reason of the maximum length in emoji', async () => {
    const app = await launchApp();
    const text = { customTitle: '🔥'.repeat(60), reason: '🔥'.repeat(200) };
    const created = await app.actions.createVow(createDraft({ topic: 'custom', ...text }));
    expect((await restartApp(app)).getRecord(unwrapResult(created)).vow).toMatchObject(text);
  });

  it('makes an ended vow again as a new vow without its answers', async () => {
    const ended = createEndedRecord({ days: 'HHS', topic: 'custom', customTitle: 'No soda' });
    const app = await launchApp({ records: [ended] });
    const draft = { ...createDraftFromVow(ended.vow), startDate: TODAY };
    const vowId = unwrapResult(await app.actions.createVow(draft));

    expect(app.getRecord(vowId)).toMatchObject({ vow: { customTitle: 'No soda' }, dayEntries: [] });
    expect(app.getRecord('vow-1')).toEqual(ended);
  });
});

describe('validating the form', () => {
  it.each([
    ['a blank title', { customTitle: ' \n ' }, { customTitle: 'titleRequired' }],
    ['a title of 61', { customTitle: 'a'.repeat(61) }, { customTitle: 'titleTooLong' }],
    ['a reason of 201', { customTitle: 'a', reason: 'a'.repeat(201) }, { reason: 'reasonTooLong' }],
  ])('reports %s at its field', (_, fields, expected) => {
    const draft = createDraft({ topic: 'custom', ...fields });
    expect(validateDraft(draft, createSettings(), TODAY)).toEqual(expected);
  });

  it('counts trimmed text in code points', () => {
    expect(getTextLength('  🔥é ')).toBe(2);
  });
});

describe.each([
  { tier: 'the free tier', plus: false, limit: 4 },
  { tier: 'Plus', plus: true, limit: 10 },
])('the limit of $limit vows on $tier', ({ plus, limit }) => {
  const settings = { plus };

  it('admits only one of two simultaneous requests for the last vow', async () => {
    const app = await launchApp({ records: createRecords(limit - 1), settings });
    const results = await Promise.all([
      app.actions.createVow(createDraft()),
      app.actions.createVow(createDraft()),
    ]);
    expect(results).toMatchObject([{ ok: true }, createFailure('vowLimitReached')]);
  });

  it('counts scheduled vows', async () => {
    const records = createRecords(limit, { startDate: TOMORROW });
    const app = await launchApp({ records, settings });
    expect(await app.actions.createVow(createDraft())).toEqual(createFailure('vowLimitReached'));
  });

  it('does not count ended vows', async () => {
    const records = createRecords(limit, { startDate: '2027-01-04' });
    const app = await launchApp({ records, settings });
    expect(selectIsAtVowLimit(app.getState())).toBe(false);
  });
});
