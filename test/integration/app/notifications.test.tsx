import { screen } from '@testing-library/react-native';
import { createRecord, TODAY, TOMORROW } from '../../support/builders';
import { renderApp } from '../../support/renderApp';
import {
  pressButton,
  pressElement,
  runExternally,
  selectOption,
} from '../../support/screenActions';

const deliverEveningQuestion = async (records = [createRecord()]) => {
  const app = await renderApp({ records });
  const question = app.fakes.reminders.deliver(`${TODAY}T21:00`);
  await app.resumeAt(TODAY, '21:00');
  return {
    ...app,
    fireAction: (type) => runExternally(() => app.fakes.reminders.fireAction(question, type)),
  };
};

describe('a notification in the open app', () => {
  it('confirms Held', async () => {
    const app = await deliverEveningQuestion();

    await app.fireAction('held');

    expect(screen.getByText('Saved as held.')).toBeOnTheScreen();
  });

  it('opens the date that it asked about, also after midnight', async () => {
    const app = await deliverEveningQuestion();
    await app.resumeAt(TOMORROW, '00:10');

    await app.fireAction('open');
    await selectOption('Held');
    await pressButton('Save');

    expect(app.getRecord().dayEntries.map(({ date }) => date)).toEqual([TODAY]);
  });

  it('asks which vow slipped for a grouped question', async () => {
    const app = await deliverEveningQuestion([
      createRecord(),
      createRecord({ id: 'vow-2', topic: 'cigarettes' }),
    ]);

    await app.fireAction('slipped');
    await pressElement(screen.getAllByRole('button', { name: 'Slipped' })[1]);

    expect(app.getRecord('vow-1').dayEntries).toEqual([]);
    expect(app.getRecord('vow-2').dayEntries).toMatchObject([{ result: 'slipped' }]);
  });

  it('covers no vow of a grouped question with a toast', async () => {
    const app = await deliverEveningQuestion([
      createRecord(),
      createRecord({ id: 'vow-2', topic: 'cigarettes' }),
    ]);
    await app.fireAction('open');

    await pressElement(screen.getAllByRole('button', { name: 'Held' })[0]);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('explains an action on a stale date', async () => {
    const app = await deliverEveningQuestion();
    await app.resumeAt('2027-01-14', '09:00');

    await app.fireAction('held');

    expect(screen.getByText(/Only today and yesterday can be answered/)).toBeOnTheScreen();
  });
});

describe('a notification action in the background', () => {
  it('confirms the answer when the action itself opens the app', async () => {
    const app = await deliverEveningQuestion();
    await app.enterBackground();

    await app.fireAction('held');
    await app.enterForeground();

    expect(screen.getByText('Saved as held.')).toBeOnTheScreen();
  });

  it('shows no confirmation hours later', async () => {
    const app = await deliverEveningQuestion();
    await app.enterBackground();

    await app.fireAction('held');
    await app.resumeAt(TODAY, '23:30');

    expect(screen.queryByText('Saved as held.')).toBeNull();
  });

  it('celebrates its award on return', async () => {
    const app = await deliverEveningQuestion();
    await app.enterBackground();
    await app.fireAction('held');
    await app.passTime(10_000);

    await app.enterForeground();

    expect(screen.getByText('First held day')).toBeOnTheScreen();
  });
});
