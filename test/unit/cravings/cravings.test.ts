import { describe, expect, it } from 'vitest';
import { getBreathPosition, getElapsedSec } from '../../../src/domain/craving';
import { createRecord, TODAY } from '../../support/builders';
import { createFailure, launchApp, restartApp } from '../../support/storeHarness';

const startSession = async () => {
  const app = await launchApp({ records: [createRecord()] });
  const handle = app.actions.createCravingHandle('vow-1');
  await app.actions.saveCraving(handle, 'abandoned');
  return { app, handle };
};

describe('the breathing guide', () => {
  it('repeats 4 s in, 4 s hold and 6 s out', () => {
    const initials = Array.from({ length: 28 }, (_, second) => getBreathPosition(second).phase[0]);
    expect(initials.join('')).toBe('iiiihhhheeeeee'.repeat(2));
  });

  it('counts down within each phase', () => {
    const counts = Array.from({ length: 14 }, (_, sec) => getBreathPosition(sec).remainingSec);
    expect(counts.join('')).toBe('43214321654321');
  });

  it.each([
    [179_999, 179],
    [3_600_000, 180],
    [-5000, 0],
  ])('reads %i ms since the start as %i s', (offsetMs, expected) => {
    expect(getElapsedSec(1_000_000, 1_000_000 + offsetMs)).toBe(expected);
  });
});

describe('a craving session', () => {
  it('is found as abandoned after the app is killed', async () => {
    const { app } = await startSession();
    expect((await restartApp(app)).getRecord().cravingSessions).toMatchObject([
      { outcome: 'abandoned', device: 'phone', startedAt: `${TODAY}T11:00:00.000Z` },
    ]);
  });

  it.each([
    { outcome: 'abandoned', durationSec: 42 },
    { outcome: 'slipped', durationSec: 42 },
    { outcome: 'riddenOut', durationSec: 180 },
  ] as const)('is updated to $outcome after $durationSec s', async (expected) => {
    const { app, handle } = await startSession();
    app.clock.advance(expected.durationSec * 1000);
    await app.actions.saveCraving(handle, expected.outcome);
    expect(app.getRecord().cravingSessions).toMatchObject([expected]);
  });

  it('cannot be ridden out before 180 s', async () => {
    const { app, handle } = await startSession();
    app.clock.advance(179_999);
    const result = await app.actions.saveCraving(handle, 'riddenOut');
    expect(result).toEqual(createFailure('cravingNotFinished'));
  });

  it('stays ridden out when the screen closes afterwards', async () => {
    const { app, handle } = await startSession();
    app.clock.advance(180_000);
    await app.actions.saveCraving(handle, 'riddenOut');
    await app.actions.saveCraving(handle, 'abandoned');
    expect(app.getRecord().cravingSessions).toMatchObject([{ outcome: 'riddenOut' }]);
  });

  it.each(['riddenOut', 'slipped'] as const)('leaves the day open when %s', async (outcome) => {
    const { app, handle } = await startSession();
    app.clock.advance(180_000);
    await app.actions.saveCraving(handle, outcome);
    expect(app.getEntry(TODAY)).toBeUndefined();
  });

  it('earns the first-craving award when ridden out', async () => {
    const { app, handle } = await startSession();
    app.clock.advance(180_000);
    await app.actions.saveCraving(handle, 'riddenOut');
    expect(app.getState().awards).toMatchObject([{ awardKey: 'firstCraving', vowId: 'vow-1' }]);
  });

  it('is saved at its end even if the write at its start failed', async () => {
    const app = await launchApp({ records: [createRecord()] });
    const handle = app.actions.createCravingHandle('vow-1');
    app.storage.failures.write = true;
    await app.actions.saveCraving(handle, 'abandoned');
    app.storage.failures.write = false;
    app.clock.advance(180_000);
    await app.actions.saveCraving(handle, 'riddenOut');
    expect(app.getRecord().cravingSessions).toMatchObject([{ outcome: 'riddenOut' }]);
  });
});
