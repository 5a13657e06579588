import { screen } from '@testing-library/react-native';
import { createJournalEntry, createRecord, TODAY } from '../../support/builders';
import { launchApp, renderApp } from '../../support/renderApp';
import {
  enterText,
  getButton,
  openTab,
  openVow,
  pressButton,
  queryButton,
  selectOption,
} from '../../support/screenActions';
import { createTestServices } from '../../support/testServices';
import { createAnswerEvent } from '../../support/unitBuilders';

const createRecords = (count: number) =>
  Array.from({ length: count }, (_, index) => createRecord({ id: `vow-${index}` }));

describe('acceptance', () => {
  it('shows an empty Home after onboarding', async () => {
    await renderApp({ isFreshInstall: true });

    await pressButton('I understand');
    await pressButton('Continue');
    await pressButton('Get started');

    expect(screen.getByText('No vows yet')).toBeOnTheScreen();
    expect(getButton('Create')).toBeOnTheScreen();
  });

  it('shows a new custom vow on day 1 as a spark with no streak', async () => {
    await renderApp();

    await pressButton('Create');
    await selectOption('My own');
    await enterText('Vow name', 'No takeaways');
    await selectOption('7 days');
    await selectOption('Today');
    await pressButton('Save');
    await pressButton('Back');

    expect(getButton('No takeaways, day 1 of 7, Spark, streak 0')).toBeOnTheScreen();
  });

  it('grows the stage and the streak over three held days', async () => {
    await renderApp({ records: [createRecord({ startDate: '2027-01-09', days: 'HHH' })] });

    await openVow();

    expect(screen.getByText('Flicker')).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak: 3')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /January, held$/ })).toHaveLength(3);
  });

  it('keeps the held days and the vow after a slip, and counts its trigger', async () => {
    await renderApp({ records: [createRecord({ startDate: '2027-01-08', days: 'HHH' })] });

    await pressButton('Slipped');
    await selectOption('Stress');
    await pressButton('Save');

    await openVow();
    expect(screen.getByLabelText('Streak: 0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Days held: 3')).toBeOnTheScreen();
    expect(screen.getByText('day 4 of 7')).toBeOnTheScreen();
    await pressButton('Back');
    await openTab('Insights');
    expect(screen.getByLabelText('Stress: 1 slip')).toBeOnTheScreen();
  });

  it('treats a silent day as unanswered and asks about it', async () => {
    await renderApp({
      records: [createRecord({ startDate: '2027-01-09', days: 'H' })],
      time: '07:30',
    });

    expect(screen.getByText('How did yesterday go?')).toBeOnTheScreen();
    await openVow();
    expect(getButton(/^Sunday,? 10 January, unanswered$/)).toBeOnTheScreen();
  });

  it('opens no sheet for a day answered three days ago', async () => {
    await renderApp({ records: [createRecord({ startDate: '2027-01-08', days: 'HHH' })] });
    await openVow();

    await pressButton(/^Friday,? 8 January, held$/);

    expect(queryButton('Save')).toBeNull();
    expect(
      screen.getByText('Only today and yesterday can be answered or changed.'),
    ).toBeOnTheScreen();
  });

  it('opens Upgrade from Create at the free limit', async () => {
    await renderApp({ records: createRecords(4) });

    await pressButton('Create');

    expect(screen.getByRole('heading', { name: 'Vowfire Plus' })).toBeOnTheScreen();
  });

  it('saves a ridden-out craving with its award and leaves the day unanswered', async () => {
    const app = await renderApp({ records: [createRecord()] });

    await pressButton('Craving');
    app.fakes.clock.advance(179_000);
    await app.passTime(1000);
    await pressButton('Rode it out');
    await pressButton('Done');

    expect(app.getRecord().cravingSessions).toMatchObject([
      { outcome: 'riddenOut', durationSec: 180 },
    ]);
    expect(screen.getByText('First craving win')).toBeOnTheScreen();
    expect(app.getRecord().dayEntries).toEqual([]);
  });

  it('shows the summary after the last evening, and not on the next launch', async () => {
    const app = await renderApp({
      records: [createRecord({ startDate: '2027-01-05', days: 'HHHSH.H' })],
      time: '21:30',
    });

    for (const label of ['Held: 5', 'Slipped: 1', 'Unanswered: 1', 'Longest streak: 3 days']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    await app.restart();
    expect(screen.queryByText('Longest streak')).toBeNull();
    expect(screen.getByText('Finished')).toBeOnTheScreen();
  });

  it('lifts the vow limit and enables the check-in time after a payment', async () => {
    const app = await renderApp({ records: createRecords(9) });
    await pressButton('Create');

    await pressButton('Pay €4.99');
    await pressButton('Done');

    await pressButton('Create');
    await pressButton('Check-in time');
    await pressButton('Later hour');
    await pressButton('Done');
    await pressButton('Save');
    expect(app.store.getState().records.size).toBe(10);
    expect([...app.store.getState().records.values()].at(-1).vow.checkinTime).toBe('22:00');
  });

  it('shows a widget answer and plans no evening question for it', async () => {
    const app = await renderApp({ records: [createRecord()] });
    const { sharedStore, reminders } = app.fakes;
    await app.enterBackground();

    sharedStore.addEvent(createAnswerEvent({ result: 'held', source: 'widget' }));
    await app.enterForeground();

    expect(screen.getByText('Held today')).toBeOnTheScreen();
    expect(reminders.pending.filter(({ date }) => date === TODAY)).toEqual([]);
  });

  it('removes a deleted vow’s lines from the global journal', async () => {
    const fakes = createTestServices({
      settings: { plus: true },
      records: [
        createRecord({ days: 'H', journalEntries: [createJournalEntry({ text: 'Deleted line' })] }),
        createRecord({
          id: 'vow-2',
          topic: 'cigarettes',
          journalEntries: [createJournalEntry({ vowId: 'vow-2', text: 'Kept line' })],
        }),
      ],
    });
    await launchApp(fakes);
    await openVow();

    await pressButton('Edit vow');
    await pressButton('Delete vow');
    await pressButton('Delete');

    await openTab('Insights');
    await pressButton('Full journal');
    expect(screen.getByText('Kept line')).toBeOnTheScreen();
    expect(screen.queryByText('Deleted line')).toBeNull();
    expect(fakes.storedValues.has('vow:vow-1')).toBe(false);
  });
});
