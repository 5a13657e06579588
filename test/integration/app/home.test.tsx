import { fireEvent, screen } from '@testing-library/react-native';
import * as vowHeading from '../../../src/components/vow/VowHeading';
import { createRecord, TODAY, TOMORROW, YESTERDAY } from '../../support/builders';
import { launchApp, mockRegion, renderApp } from '../../support/renderApp';
import {
  flushEffects,
  getButton,
  openVow,
  pressButton,
  pressElement,
  queryButton,
  selectOption,
} from '../../support/screenActions';
import { createTestServices } from '../../support/testServices';

describe('one-tap answers', () => {
  it('saves Held with a haptic and shows it as today’s state', async () => {
    const app = await renderApp({ records: [createRecord()] });

    await pressButton('Held');

    expect(getButton('Held today, Change')).toBeOnTheScreen();
    expect(app.haptics.play).toHaveBeenCalledWith('success');
  });

  it('keeps an answer after a restart', async () => {
    const app = await renderApp({ records: [createRecord()] });
    await pressButton('Held');

    await app.restart();

    expect(screen.getByText('Held today')).toBeOnTheScreen();
  });

  it('saves Slipped before it offers the sheet', async () => {
    const app = await renderApp({ records: [createRecord()] });

    await pressButton('Slipped');

    expect(app.getRecord().dayEntries).toMatchObject([{ date: TODAY, result: 'slipped' }]);
    expect(screen.getByRole('radio', { name: 'Slipped' })).toBeChecked();
  });

  it('reopens the day on Undo', async () => {
    const app = await renderApp({ records: [createRecord()] });
    await pressButton('Held');

    await pressButton('Undo');

    expect(app.getRecord().dayEntries).toEqual([]);
    expect(screen.getByText('Did you hold today?')).toBeOnTheScreen();
  });

  it('offers Undo for a slip once its sheet closes', async () => {
    const app = await renderApp({ records: [createRecord()] });
    await pressButton('Slipped');
    await pressButton('Close');

    await pressButton('Undo');

    expect(app.getRecord().dayEntries).toEqual([]);
  });

  it('answers only yesterday on a double tap', async () => {
    const app = await renderApp({ records: [createRecord({ startDate: YESTERDAY })] });

    fireEvent.press(getButton('Held'));
    await flushEffects(200);
    await pressButton('Held');

    expect(app.getRecord().dayEntries.map(({ date }) => date)).toEqual([YESTERDAY]);
  });

  it('answers no second vow on a double tap that ends the first', async () => {
    const app = await renderApp({
      records: [
        createRecord({ startDate: '2027-01-05', days: 'HHHHHH' }),
        createRecord({ id: 'vow-2', topic: 'cigarettes' }),
      ],
      time: '21:05',
    });

    fireEvent.press(screen.getAllByRole('button', { name: 'Held' })[0]);
    await flushEffects(200);
    await pressButton('Held');

    expect(app.getRecord('vow-2').dayEntries).toEqual([]);
  });

  it.each([
    ['a sheet', 'Held today, Change'],
    ['another screen', 'Craving'],
  ])('withdraws Undo when %s opens', async (_name, label) => {
    await renderApp({ records: [createRecord()] });
    await pressButton('Held');

    await pressButton(label);

    expect(queryButton('Undo')).toBeNull();
  });

  it('lets today be answered while yesterday is open', async () => {
    const app = await renderApp({ records: [createRecord({ startDate: YESTERDAY })] });

    await pressButton('Today is open, Answer');
    await selectOption('Held');
    await pressButton('Save');

    expect(app.getRecord().dayEntries.map(({ date }) => date)).toEqual([TODAY]);
  });

  it('renders no other vow’s card', async () => {
    const renderHeading = jest.spyOn(vowHeading, 'VowHeading');
    await renderApp({
      records: [createRecord(), createRecord({ id: 'vow-2', topic: 'cigarettes' })],
    });
    renderHeading.mockClear();

    await pressElement(screen.getAllByRole('button', { name: 'Held' })[0]);

    const renderedVowIds = renderHeading.mock.calls.map(([{ record }]) => record.vow.id);
    expect(new Set(renderedVowIds)).toEqual(new Set(['vow-1']));
  });
});

describe('the date on Home', () => {
  it('advances at midnight', async () => {
    const app = await renderApp({ records: [createRecord()], time: '23:59' });

    await app.passTime(60_000);

    expect(getButton(/day 2 of 7/)).toBeOnTheScreen();
  });

  it('asks about yesterday after a night in the background', async () => {
    const app = await renderApp({ records: [createRecord()], time: '23:50' });

    await app.resumeAt(TOMORROW, '07:00');

    expect(getButton(/day 2 of 7/)).toBeOnTheScreen();
    expect(screen.getByText('How did yesterday go?')).toBeOnTheScreen();
  });

  it('follows a time-zone change', async () => {
    const app = await renderApp({ records: [createRecord()], time: '20:00' });

    app.fakes.clock.setTimeZone('Pacific/Auckland');
    await app.passTime(60_000);

    expect(getButton(/day 2 of 7/)).toBeOnTheScreen();
  });

  it('follows the device’s region', async () => {
    mockRegion.languageTag = 'en-US';

    await renderApp();

    expect(screen.getByText('Monday, January 11')).toBeOnTheScreen();
  });
});

describe('the vow list', () => {
  it('lists a scheduled vow without a question', async () => {
    await renderApp({ records: [createRecord({ startDate: TOMORROW })] });

    expect(getButton(/^No sweets, Starts tomorrow/)).toBeOnTheScreen();
    expect(queryButton('Held')).toBeNull();
  });

  it('explains the limit on Plus', async () => {
    const records = Array.from({ length: 10 }, (_, index) => createRecord({ id: `vow-${index}` }));
    await renderApp({ records, settings: { plus: true } });

    await pressButton('Create');

    expect(screen.getByText(/^10 vows at once is the most/)).toBeOnTheScreen();
  });

  it('shows a title with placeholder syntax as plain text', async () => {
    const customTitle = '{day} {{day}} $& $t(common.ok)';
    await renderApp({ records: [createRecord({ topic: 'custom', customTitle })] });

    expect(screen.getByText(customTitle)).toBeOnTheScreen();
  });

  it('shows the next stage only while the term allows reaching it', async () => {
    await renderApp({ records: [createRecord({ startDate: '2027-01-07', days: 'HHHS' })] });

    await openVow();

    expect(screen.getByText('Flicker')).toBeOnTheScreen();
    expect(screen.queryByText(/to Flame/)).toBeNull();
  });
});

describe('storage failures', () => {
  it('shows a failed write and keeps the question', async () => {
    const { fakes } = await renderApp({ records: [createRecord()] });
    fakes.storage.failures.write = true;

    await pressButton('Held');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByText('Did you hold today?')).toBeOnTheScreen();
  });

  it('recovers from a failed read through Retry', async () => {
    const fakes = createTestServices({ records: [createRecord()] });
    fakes.storage.failures.read = true;
    await launchApp(fakes);
    expect(screen.getByText('Your vows could not be opened')).toBeOnTheScreen();

    fakes.storage.failures.read = false;
    await pressButton('Retry');

    expect(getButton(/^No sweets, day 1/)).toBeOnTheScreen();
  });

  it('reports a damaged record beside the readable vows', async () => {
    const fakes = createTestServices({ records: [createRecord()] });
    fakes.storedValues.set('vow:damaged', '{');

    await launchApp(fakes);

    expect(screen.getByText('1 saved record could not be read')).toBeOnTheScreen();
    expect(getButton(/^No sweets, day 1/)).toBeOnTheScreen();
  });

  it('shows the error screen when rendering throws', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const renderHeading = jest.spyOn(vowHeading, 'VowHeading').mockImplementation(() => {
      throw new Error('Rendering VowHeading failed');
    });

    await renderApp({ records: [createRecord()] });
    renderHeading.mockRestore();
    logError.mockRestore();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });
});
