import type { Page } from '@playwright/test';
import {
  expectText,
  findControl,
  openScenario,
  pressControl,
  runDevCommands,
  START_TIME,
} from '../preview';
import { test } from './capture';

const setElapsedSec = (page: Page, elapsedSec: number) =>
  page.clock.setFixedTime(START_TIME.getTime() + elapsedSec * 1000);

const importFile = async (
  page: Page,
  file: string | { name: string; mimeType: string; buffer: Buffer },
) => {
  const chooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Import data');
  await (await chooser).setFiles(file);
};

test('craving', async ({ page, capture }) => {
  await openScenario(page, 'yesterday-unanswered');
  await pressControl(page, 'Craving');
  await expectText(page, 'Breathe in');
  await setElapsedSec(page, 64);
  await expectText(page, 'Breathe out');
  await capture('craving-breathing');
  await setElapsedSec(page, 180);
  await findControl(page, 'Rode it out').waitFor();
  await capture('craving-finished');
  await pressControl(page, 'Rode it out');
  await capture('craving-win');
  await pressControl(page, 'Done');
  await expectText(page, 'New award');
  await capture('award-celebration');
});

test('empty insights', async ({ page, capture }) => {
  await openScenario(page, 'no-vows');
  await pressControl(page, 'Insights', 'tab');
  await expectText(page, 'No slips recorded.');
  await capture('insights-empty');
  await runDevCommands(page, 'approve');
  await pressControl(page, 'Day history');
  await capture('history-empty');
});

test('insights', async ({ page, capture }) => {
  await openScenario(page, 'active-vows');
  await pressControl(page, 'Insights', 'tab');
  await capture('insights-free');
  await runDevCommands(page, 'approve');
  await capture('insights-plus', 2);
  await pressControl(page, 'Day history');
  await capture('history');
  await pressControl(page, 'Back');
  await pressControl(page, 'Full journal');
  await capture('journal');
  await page.getByRole('searchbox').fill('zebra');
  await expectText(page, 'No matching lines');
  await capture('journal-no-matches');
});

test('awards', async ({ page, capture }) => {
  await openScenario(page, 'active-vows');
  await pressControl(page, 'Awards', 'tab');
  await capture('awards', 2);
  await pressControl(page, /^First vow done/);
  await capture('award-earned');
  await pressControl(page, 'Close');
  await pressControl(page, /^14-day streak/);
  await expectText(page, 'Locked');
  await capture('award-locked');
});

test('settings', async ({ page, capture }) => {
  await openScenario(page, 'plus-tier');
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, 'Blue', 'radio');
  await capture('settings', 4);
  const download = page.waitForEvent('download');
  await pressControl(page, 'Export data');
  await importFile(page, await (await download).path());
  await expectText(page, 'Import this backup?');
  await capture('import-preview');
  await pressControl(page, 'Close');
  await importFile(page, {
    name: 'notes.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{}'),
  });
  await expectText(page, 'It is not a Vowfire export.');
  await capture('import-refused');
  await pressControl(page, 'OK');
  await pressControl(page, 'Delete all data');
  await capture('delete-all');
});

test('upgrade', async ({ page, capture }) => {
  await openScenario(page, 'free-limit');
  await pressControl(page, 'Create');
  await capture('upgrade-loading');
  await findControl(page, /^Pay €/).waitFor();
  await capture('upgrade');
  for (const [outcome, title] of [
    ['cancelled', 'You were not charged.'],
    ['offline', 'The store is out of reach'],
    ['refused', 'The store refused'],
    ['pending', 'Waiting for approval'],
  ]) {
    await runDevCommands(page, outcome);
    await pressControl(page, /^Pay €/);
    await expectText(page, title);
    await capture(`upgrade-${outcome}`);
  }
  await pressControl(page, 'Restore purchase');
  await expectText(page, 'Nothing to restore');
  await capture('upgrade-not-found');
  await runDevCommands(page, 'success');
  await pressControl(page, /^Pay €/);
  await capture('upgrade-paying');
  await expectText(page, 'Plus is yours');
  await capture('upgrade-success');
});

test('free tier', async ({ page, capture }) => {
  await openScenario(page, 'no-vows');
  await pressControl(page, 'Craving');
  await expectText(page, 'Breathe in');
  await capture('craving-no-vow');
  await pressControl(page, 'Close');
  await pressControl(page, 'Settings', 'tab');
  await capture('settings-free', 2);
  await runDevCommands(page, 'offline');
  await pressControl(page, 'Upgrade to Plus');
  await findControl(page, 'Retry').waitFor();
  await capture('upgrade-no-price');
  await runDevCommands(page, 'success', 'write');
  await pressControl(page, 'Retry');
  await pressControl(page, /^Pay €/);
  await expectText(page, 'Paid, but not saved yet');
  await capture('upgrade-not-saved');
});

test('limits of Plus', async ({ page, capture }) => {
  await openScenario(page, 'long-text');
  await pressControl(page, 'Create');
  await capture('home-plus-limit');
  await pressControl(page, 'Dismiss');
  await pressControl(page, 'Insights', 'tab');
  await pressControl(page, 'Day history');
  await runDevCommands(page, 'refund');
  await expectText(page, 'This needs Vowfire Plus.');
  await capture('history-locked');
});
