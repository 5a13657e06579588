import { screen } from '@testing-library/react-native';
import { createJournalEntry, createRecord, YESTERDAY } from '../../support/builders';
import { renderApp } from '../../support/renderApp';
import {
  enterText,
  getButton,
  openTab,
  pressButton,
  runExternally,
} from '../../support/screenActions';

const HELD_TWICE = createRecord({ startDate: YESTERDAY, days: 'HH' });
const SLIPPED_ON_SUNDAY = createRecord({ startDate: YESTERDAY, days: 'S' });

describe('Awards', () => {
  it('shows all 16 with the earned date or the progress', async () => {
    await renderApp({ records: [HELD_TWICE] });

    await openTab('Awards');

    expect(screen.getAllByRole('button', { name: /, (Earned|Locked)/ })).toHaveLength(16);
    expect(getButton('First held day, Earned 10 January 2027')).toBeOnTheScreen();
    expect(getButton('3-day streak, Locked, 2 of 3')).toBeOnTheScreen();
  });

  it('defines a completed vow in the award’s detail', async () => {
    await renderApp();
    await openTab('Awards');

    await pressButton(/^First vow done/);

    expect(screen.getByText(/at least half of its days answered/)).toBeOnTheScreen();
  });

  it('celebrates a new award once', async () => {
    const app = await renderApp({ records: [createRecord()] });
    await pressButton('Held');
    expect(screen.getByText('New award')).toBeOnTheScreen();

    await app.passTime(5000);
    await app.restart();

    expect(screen.queryByText('New award')).toBeNull();
  });
});

describe('Insights', () => {
  it('has an empty state', async () => {
    await renderApp({ records: [HELD_TWICE] });

    await openTab('Insights');

    expect(screen.getByText('No slips recorded.')).toBeOnTheScreen();
  });

  it('counts a slip without a trigger under “Not given”', async () => {
    await renderApp({ records: [SLIPPED_ON_SUNDAY] });

    await openTab('Insights');

    expect(screen.getByLabelText('Not given: 1 slip')).toBeOnTheScreen();
  });

  it.each(['Slips by weekday', 'Day history', 'Full journal'])(
    'leads from “%s” to Upgrade on the free tier',
    async (name) => {
      await renderApp({ records: [SLIPPED_ON_SUNDAY] });
      await openTab('Insights');

      await pressButton(`${name}: needs Plus`);

      expect(screen.getByRole('heading', { name: 'Vowfire Plus' })).toBeOnTheScreen();
    },
  );
});

describe('Insights with Plus', () => {
  const openInsights = async (record = SLIPPED_ON_SUNDAY) => {
    const app = await renderApp({
      records: [record],
      settings: { plus: true, purchaseId: 'purchase-1' },
    });
    await openTab('Insights');
    return app;
  };

  it('reads the weekday chart aloud', async () => {
    await openInsights();

    expect(screen.getByLabelText('Sunday: 1 slip')).toBeOnTheScreen();
  });

  it('lists the day history newest first', async () => {
    await openInsights();

    await pressButton('Day history');

    const labels = screen.getAllByLabelText(/^No sweets: /).map((row) => row.props['aria-label']);
    expect(labels).toEqual(['No sweets: Unanswered', 'No sweets: Slipped']);
  });

  it('searches the journal without case or accents', async () => {
    const journalEntries = [
      createJournalEntry({ date: YESTERDAY, text: 'At the Café.' }),
      createJournalEntry({ text: 'At home.' }),
    ];
    await openInsights(createRecord({ startDate: YESTERDAY, journalEntries }));
    await pressButton('Full journal');

    await enterText('Search your journal', 'CAFE');

    expect(screen.getByText('At the Café.')).toBeOnTheScreen();
    expect(screen.queryByText('At home.')).toBeNull();
  });

  it('locks an open paid screen after a refund', async () => {
    const { fakes } = await openInsights();
    await pressButton('Day history');

    await runExternally(() => fakes.billing.publishEntitlement({ status: 'notOwned' }));

    expect(screen.getByText('This needs Vowfire Plus.')).toBeOnTheScreen();
  });
});
