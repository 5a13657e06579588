import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { selectMessage } from '../../../src/domain/messages';
import { createRecord, TODAY } from '../../support/builders';
import { renderApp } from '../../support/renderApp';
import { flushEffects, openVow, pressButton, queryButton } from '../../support/screenActions';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const TWO_RECORDS = [
  createRecord(),
  createRecord({ id: 'vow-2', topic: 'cigarettes', reason: 'To breathe.' }),
];

const startSession = async (records = [createRecord()]) => {
  const app = await renderApp({ records });
  await pressButton('Craving');
  const advanceSeconds = async (seconds: number) => {
    app.fakes.clock.advance(seconds * 1000);
    await flushEffects(200);
  };
  return { ...app, advanceSeconds };
};

describe('craving session', () => {
  it('asks which vow when several are active', async () => {
    await startSession(TWO_RECORDS);

    await pressButton(/^No cigarettes/);

    expect(screen.getByText('To breathe.')).toBeOnTheScreen();
  });

  it('starts for its own vow from Vow Detail', async () => {
    await renderApp({ records: TWO_RECORDS });
    await openVow('No cigarettes');

    await pressButton('Craving');

    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
    expect(screen.getByText('To breathe.')).toBeOnTheScreen();
  });

  it('replaces an empty reason with a companion message', async () => {
    await startSession([createRecord({ reason: '' })]);

    expect(
      screen.getByText(selectMessage({ character: 'gentle', key: 'craving', date: TODAY })),
    ).toBeOnTheScreen();
  });

  it('announces and pulses each phase after 4, 4 and 6 seconds', async () => {
    const app = await startSession();

    for (const seconds of [4, 4, 6]) await app.advanceSeconds(seconds);

    expect(app.getAnnouncements()).toEqual(['Breathe in', 'Hold', 'Breathe out', 'Breathe in']);
    expect(app.haptics.play.mock.calls.flat()).toEqual(['pulse', 'pulse', 'pulse', 'pulse']);
  });

  it('keeps the screen awake', async () => {
    await startSession();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('is stored as abandoned from its start', async () => {
    const app = await startSession();

    expect(app.getRecord().cravingSessions).toMatchObject([
      { outcome: 'abandoned', device: 'phone' },
    ]);
  });

  it('stores the elapsed time on leaving early', async () => {
    const app = await startSession();
    await app.advanceSeconds(45);

    await pressButton('Close');

    expect(app.getRecord().cravingSessions).toMatchObject([
      { outcome: 'abandoned', durationSec: 45 },
    ]);
  });

  it('offers no win before 180 seconds', async () => {
    const app = await startSession();

    await app.advanceSeconds(179);

    expect(screen.getByText('0:01')).toBeOnTheScreen();
    expect(queryButton('Rode it out')).toBeNull();
  });

  it('counts the time spent in the background', async () => {
    const app = await startSession();

    await app.resumeAt(TODAY, '12:02');

    expect(screen.getByText('1:00')).toBeOnTheScreen();
  });

  it('opens today’s Answer sheet with Slipped selected after “I slipped”', async () => {
    const app = await startSession();
    await app.advanceSeconds(180);

    await pressButton('I slipped');

    expect(screen.getByText('How did today go?')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Slipped' })).toBeChecked();
    expect(app.getRecord().cravingSessions).toMatchObject([{ outcome: 'slipped' }]);
  });

  it('runs without an active vow and stores nothing', async () => {
    const app = await startSession([]);
    const storedBefore = new Map(app.fakes.storedValues);
    await app.advanceSeconds(180);

    await pressButton('Rode it out');

    expect(screen.getByText('You rode it out')).toBeOnTheScreen();
    expect(app.fakes.storedValues).toEqual(storedBefore);
  });

  it('is not interrupted by its award', async () => {
    const app = await startSession();
    await app.advanceSeconds(180);

    await pressButton('Rode it out');

    expect(app.store.getState().awards).toMatchObject([{ awardKey: 'firstCraving' }]);
    expect(screen.queryByText('New award')).toBeNull();
  });
});
