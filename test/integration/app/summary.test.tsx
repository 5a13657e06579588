import { screen } from '@testing-library/react-native';
import { createRecord, TOMORROW } from '../../support/builders';
import { renderApp } from '../../support/renderApp';
import { enterText, getButton, getField, openVow, pressButton } from '../../support/screenActions';

/** A 7-day vow whose last day is today. */
const createEndingRecord = (days = 'HHHHHH') => createRecord({ startDate: '2027-01-05', days });

const querySummary = () => screen.queryByText('Longest streak');

describe('Vow Summary', () => {
  it('lets an open last day be answered and updates its numbers', async () => {
    await renderApp({ records: [createEndingRecord()], date: TOMORROW, time: '00:30' });
    expect(screen.getByText('How did yesterday go?')).toBeOnTheScreen();

    await pressButton('Held');

    expect(screen.getByLabelText('Held: 7')).toBeOnTheScreen();
  });

  it('opens several summaries oldest first', async () => {
    await renderApp({
      records: [
        createRecord({ startDate: '2026-12-20' }),
        createRecord({ id: 'vow-2', topic: 'cigarettes', startDate: '2026-12-01' }),
      ],
    });
    expect(screen.getByRole('heading', { name: 'No cigarettes' })).toBeOnTheScreen();

    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'No sweets' })).toBeOnTheScreen();
  });

  it('opens on return to the foreground', async () => {
    const app = await renderApp({ records: [createEndingRecord('HHHHHHH')] });

    await app.resumeAt(TOMORROW, '08:00');

    expect(querySummary()).toBeOnTheScreen();
  });

  it.each([
    ['a craving session', 'Craving', 'Close'],
    ['a form', 'Create', 'Back'],
  ])('waits for %s to close', async (_name, openLabel, closeLabel) => {
    const app = await renderApp({ records: [createEndingRecord()] });
    await pressButton(openLabel);

    await app.resumeAt(TOMORROW, '08:00');
    expect(querySummary()).toBeNull();
    await pressButton(closeLabel);

    expect(querySummary()).toBeOnTheScreen();
  });

  it('is offered under Finished when the last answer ends the vow', async () => {
    await renderApp({ records: [createEndingRecord()], time: '21:30' });

    await pressButton('Held');

    expect(getButton(/^No sweets, 7 of 7 held.*Summary$/)).toBeOnTheScreen();
  });

  it('does not open again after Vow Detail showed it', async () => {
    const app = await renderApp({ records: [createEndingRecord()] });
    await openVow();
    await app.resumeAt(TOMORROW, '08:00');

    await pressButton('Back');

    expect(querySummary()).toBeNull();
  });

  it('is kept in Vow Detail', async () => {
    await renderApp({
      records: [createRecord({ startDate: '2026-12-01', days: 'HHS', summarySeen: true })],
    });

    await openVow();

    expect(screen.getByLabelText('Unanswered: 4')).toBeOnTheScreen();
  });

  it('opens the repeated vow although the ended one has an unsaved line', async () => {
    await renderApp({ records: [createRecord({ startDate: '2027-01-04', summarySeen: true })] });
    await openVow();
    await enterText('Journal line', 'Unsaved.');

    await pressButton('Make this vow again');
    await pressButton('Save');

    expect(screen.getByText('day 1 of 7')).toBeOnTheScreen();
  });

  it('prefills a new vow from “Make this vow again”', async () => {
    await renderApp({
      records: [
        createRecord({
          topic: 'custom',
          customTitle: 'No lifts',
          termDays: 14,
          startDate: '2026-12-01',
        }),
      ],
    });

    await pressButton('Make this vow again');

    expect(getField('Vow name')).toHaveDisplayValue('No lifts');
    expect(screen.getByRole('radio', { name: '14 days' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
  });
});
