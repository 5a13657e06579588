import { palettes } from '../../../src/theme/colors';
import { createRecord, TOMORROW } from '../../support/builders';
import { addWidget, createHomeScreen } from './widgetHarness';

const MONDAY_LABEL = expect.stringContaining('11');

it('shows the date, the day number, the stage and the question of an open day', async () => {
  const record = createRecord({ startDate: '2027-01-08', days: 'HHH' });
  const { listTexts } = await addWidget({ records: [record] });

  expect(listTexts()).toEqual([
    MONDAY_LABEL,
    'Day 4 of 7',
    'Flicker',
    'Did you hold today?',
    'Held',
    'Slipped',
  ]);
});

it('keeps the date, the day number and the buttons at the smallest size', async () => {
  const { listTexts } = await addWidget({}, { width: 180, height: 110 });

  expect(listTexts()).toEqual([MONDAY_LABEL, 'Day 1 of 7', 'Held', 'Slipped']);
});

it.each([
  ['No vows yet', []],
  ['Starts tomorrow', [createRecord({ startDate: TOMORROW })]],
  ['Vow finished', [createRecord({ startDate: '2027-01-01' })]],
])('shows "%s"', async (title, records) => {
  const { listTexts } = await addWidget({ records });

  expect(listTexts()[0]).toBe(title);
});

it('shows a failed load as an error and not as no vows', async () => {
  const { services, runTask, listTexts } = createHomeScreen();
  services.storage.failures.read = true;

  await runTask('WIDGET_UPDATE');

  expect(listTexts()[0]).toBe('Could not open your vows');
});

it('contains no title, topic or reason', async () => {
  const records = [createRecord({ topic: 'cigarettes', reason: 'For my lungs' })];
  const { getImage } = await addWidget({ records });

  expect(JSON.stringify(getImage())).not.toMatch(/cigarettes|lungs/i);
});

it('labels the widget and both buttons for a screen reader', async () => {
  const { listLabels } = await addWidget();

  expect(listLabels()).toEqual([
    expect.stringMatching(/^Vowfire, .*11.*, day 1 of 7, Spark, Did you hold today\?$/),
    expect.stringMatching(/^Held, .*11/),
    expect.stringMatching(/^Slipped, .*11/),
  ]);
});

it('opens the app from a tap outside the buttons', async () => {
  const { getImage } = await addWidget();

  expect(getImage().light.props.clickAction).toBe('OPEN_APP');
});

it.each(['light', 'dark'])('draws a %s image', async (theme) => {
  const { getImage } = await addWidget();

  expect(getImage()[theme].props.backgroundColor).toBe(palettes[theme].surface);
});

it('loads no data for a removed widget', async () => {
  const { store, runTask } = createHomeScreen();

  await runTask('WIDGET_DELETED');

  expect(store.getState().loadStatus).toBe('loading');
});

describe('a change in the app', () => {
  it('redraws the widget', async () => {
    const { store, listTexts } = await addWidget();

    await store.actions.deleteVow('vow-1');
    await store.actions.refresh();

    expect(listTexts()[0]).toBe('No vows yet');
  });

  it('clears the widget when all data is deleted', async () => {
    const { store, listTexts } = await addWidget();

    await store.actions.deleteAllData();

    expect(listTexts()[0]).toBe('No vows yet');
  });

  it('logs a warning when the widgets cannot be listed', async () => {
    const { store, services, nativeModule } = createHomeScreen();
    nativeModule.getWidgetInfo = () => Promise.reject(new Error('The widget service is missing'));

    await store.actions.refresh();

    expect(services.warnings).toContain('Writing the shared snapshot failed: sharedStoreFailed');
  });
});
