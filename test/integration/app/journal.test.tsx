import { screen } from '@testing-library/react-native';
import { createJournalEntry, createRecord, TODAY, TOMORROW } from '../../support/builders';
import { renderApp } from '../../support/renderApp';
import { enterText, getButton, getField, openVow, pressButton } from '../../support/screenActions';

const openDetail = async (record = createRecord()) => {
  const app = await renderApp({ records: [record] });
  await openVow();
  return app;
};

describe('a vow’s journal', () => {
  it('lists an added line', async () => {
    await openDetail();

    await enterText('Journal line', 'Tea instead.');
    await pressButton('Save line');

    expect(getButton('11 January · day 1: Tea instead.')).toBeOnTheScreen();
  });

  it('edits the line of a date in place', async () => {
    const app = await openDetail(createRecord({ journalEntries: [createJournalEntry()] }));

    await pressButton(/Walked past/);
    await enterText('Journal line', 'Ran past.');
    await pressButton('Save');

    expect(app.getRecord().journalEntries.map(({ text }) => text)).toEqual(['Ran past.']);
  });

  it('deletes a line after confirmation', async () => {
    const app = await openDetail(createRecord({ journalEntries: [createJournalEntry()] }));

    await pressButton(/Walked past/);
    await pressButton('Delete line');
    await pressButton('Delete');

    expect(app.getRecord().journalEntries).toEqual([]);
  });

  it('reports pasted text over the limit and does not cut it', async () => {
    await openDetail();

    await enterText('Journal line', '🔥'.repeat(281));
    await pressButton('Save line');

    expect(screen.getByText('Keep the line to 280 characters.')).toBeOnTheScreen();
    expect(screen.getByText('281/280')).toBeOnTheScreen();
    expect(getField('Journal line')).toHaveDisplayValue('🔥'.repeat(281));
  });

  it('saves a line begun before midnight under its own date', async () => {
    const app = await openDetail();
    await enterText('Journal line', 'Late thought.');

    await app.resumeAt(TOMORROW, '00:02');
    await pressButton('Save line');

    expect(app.getRecord().journalEntries).toMatchObject([{ date: TODAY }]);
  });

  it('keeps a typed line when the vow ends', async () => {
    const app = await openDetail(createRecord({ startDate: '2027-01-05' }));
    await enterText('Journal line', 'Last words.');

    await app.resumeAt(TOMORROW, '00:02');

    expect(getField('Journal line')).toHaveDisplayValue('Last words.');
  });

  it('asks before Back discards a typed line', async () => {
    await openDetail();
    await enterText('Journal line', 'Unsaved.');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
