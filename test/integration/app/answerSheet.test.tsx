import { screen } from '@testing-library/react-native';
import { createDayEntry, createRecord, TODAY, TOMORROW, YESTERDAY } from '../../support/builders';
import { renderApp } from '../../support/renderApp';
import {
  enterText,
  getField,
  openVow,
  pressButton,
  queryButton,
  selectOption,
} from '../../support/screenActions';

const openTodaySheet = async (record = createRecord()) => {
  const app = await renderApp({ records: [record] });
  await openVow();
  await pressButton(/^Monday,? 11 January/);
  return app;
};

describe('Answer sheet', () => {
  it('saves the result, the trigger and the line together', async () => {
    const app = await openTodaySheet();

    await selectOption('Slipped');
    await selectOption('Company');
    await enterText('Journal line', '  Office cake.  ');
    await pressButton('Save');

    expect(app.getRecord()).toMatchObject({
      dayEntries: [{ date: TODAY, result: 'slipped', trigger: 'company' }],
      journalEntries: [{ date: TODAY, text: 'Office cake.' }],
    });
  });

  it('asks for a result before it saves', async () => {
    await openTodaySheet();

    await pressButton('Save');

    expect(screen.getByText('Choose Held or Slipped first.')).toBeOnTheScreen();
  });

  it('drops the trigger when Slipped changes to Held', async () => {
    const app = await openTodaySheet(
      createRecord({ dayEntries: [createDayEntry({ result: 'slipped', trigger: 'stress' })] }),
    );

    await selectOption('Held');
    await pressButton('Save');

    expect(app.getRecord().dayEntries[0]).not.toHaveProperty('trigger');
  });

  it('clears an answer', async () => {
    const app = await openTodaySheet(createRecord({ days: 'H' }));

    await pressButton('Clear answer');

    expect(app.getRecord().dayEntries).toEqual([]);
  });

  it('writes the date that it displayed after midnight passes', async () => {
    const app = await openTodaySheet();
    await selectOption('Held');

    await app.resumeAt(TOMORROW, '00:05');
    await pressButton('Save');

    expect(app.getRecord().dayEntries.map(({ date }) => date)).toEqual([TODAY]);
  });

  it('explains a date that left the window and keeps the typed text', async () => {
    const app = await renderApp({ records: [createRecord({ startDate: YESTERDAY })] });
    await openVow();
    await pressButton(/^Sunday,? 10 January/);
    await selectOption('Held');
    await enterText('Journal line', 'A long Sunday.');

    await app.resumeAt(TOMORROW, '00:05');
    await pressButton('Save');

    expect(screen.getByText(/This day can no longer be changed/)).toBeOnTheScreen();
    expect(getField('Journal line')).toHaveDisplayValue('A long Sunday.');
  });

  it('keeps the typed text after a failed write', async () => {
    const app = await openTodaySheet();
    await selectOption('Held');
    await enterText('Journal line', 'Keep me.');
    app.fakes.storage.failures.write = true;

    await pressButton('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(getField('Journal line')).toHaveDisplayValue('Keep me.');
  });

  it('asks before the back button discards typed text', async () => {
    const app = await openTodaySheet();
    await enterText('Journal line', 'Keep me.');

    await app.pressHardwareBack();
    await pressButton('Keep editing');

    expect(getField('Journal line')).toHaveDisplayValue('Keep me.');
  });

  it('asks before closing discards a changed result', async () => {
    await openTodaySheet(createRecord({ days: 'H' }));
    await selectOption('Slipped');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('closes on the back button and leaves the screen beneath it', async () => {
    const app = await openTodaySheet();

    await app.pressHardwareBack();

    expect(queryButton('Save')).toBeNull();
    expect(screen.getByText('Days held')).toBeOnTheScreen();
  });
});
