import { createRecord, TODAY, TOMORROW } from '../../support/builders';
import { launchStore } from '../../support/testServices';
import { addWidget } from './widgetHarness';

const EVENING_ID = '2027-01-11T21:00';

const getEntries = (store) => store.getState().records.get('vow-1').dayEntries;
const listPendingIds = (services) => services.reminders.pending.map(({ id }) => id);

it('acceptance check 11: Held on the widget holds today and cancels the evening question', async () => {
  const { services, tapButton } = await addWidget();
  expect(listPendingIds(services)).toContain(EVENING_ID);

  await tapButton('Held');

  expect(listPendingIds(services)).not.toContain(EVENING_ID);
  expect(getEntries(await launchStore(services))).toMatchObject([
    { date: TODAY, result: 'held', source: 'widget' },
  ]);
});

it.each([
  ['Held', 'Held today'],
  ['Slipped', 'Slipped today'],
])('replaces the buttons with the answer after %s', async (button, expectedText) => {
  const { tapButton, listTexts } = await addWidget();

  await tapButton(button);

  expect(listTexts()).toContain(expectedText);
  expect(listTexts()).not.toContain(button);
});

it('answers only the first active vow', async () => {
  const laterVow = createRecord({ id: 'vow-2', createdAt: '2026-06-01T09:00:00.000Z' });
  const { store, tapButton } = await addWidget({ records: [laterVow, createRecord()] });

  await tapButton('Held');

  expect(getEntries(store)).toHaveLength(1);
  expect(store.getState().records.get('vow-2').dayEntries).toEqual([]);
});

describe('after midnight', () => {
  const tapStaleWidget = async (date) => {
    const homeScreen = await addWidget({ time: '23:50' });
    homeScreen.services.clock.setLocalTime(date, '00:10');
    await homeScreen.tapButton('Held');
    return homeScreen;
  };

  it('answers the date that the widget displayed', async () => {
    const { store } = await tapStaleWidget(TOMORROW);

    expect(getEntries(store)).toMatchObject([{ date: TODAY }]);
  });

  it('confirms that date instead of offering the buttons for the new day', async () => {
    const { listTexts } = await tapStaleWidget(TOMORROW);

    expect(listTexts()).toContainEqual(expect.stringMatching(/^Held · .*11/));
    expect(listTexts()).not.toContain('Slipped');
  });

  it('shows the next day, unanswered, at the next refresh', async () => {
    const { runTask, listTexts } = await tapStaleWidget(TOMORROW);

    await runTask('WIDGET_UPDATE');

    expect(listTexts()).toEqual(expect.arrayContaining(['Day 2 of 7', 'Held', 'Slipped']));
  });

  it('says that a date outside the answer window was not saved', async () => {
    const { store, listTexts } = await tapStaleWidget('2027-01-14');

    expect(getEntries(store)).toEqual([]);
    expect(listTexts()).toContain('Not saved. Try again.');
  });
});

it.each([190, 110])('reports a failed write and keeps the buttons at %i dp', async (height) => {
  const { services, tapButton, listTexts } = await addWidget({}, { width: 180, height });
  services.storage.failures.write = true;

  await tapButton('Held');

  expect(listTexts()).toEqual(expect.arrayContaining(['Not saved. Try again.', 'Held', 'Slipped']));
});

it('writes nothing for malformed click data', async () => {
  const { store, runTask } = await addWidget();
  const clickActionData = JSON.stringify({ vowId: 'vow-1', date: TODAY, result: 'maybe' });

  await runTask('WIDGET_CLICK', { clickAction: 'ANSWER', clickActionData });

  expect(getEntries(store)).toEqual([]);
});
