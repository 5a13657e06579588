import {
  expectText,
  findControl,
  openScenario,
  pressControl,
  runDevCommands,
  waitForSheet,
} from '../preview';
import { test } from './capture';

test('onboarding', async ({ page, capture }) => {
  await openScenario(page, 'fresh-install');
  await capture('onboarding-welcome', 2);
  await pressControl(page, 'I understand');
  await pressControl(page, 'Sassy', 'radio');
  await capture('onboarding-character');
  await pressControl(page, 'Continue');
  await capture('onboarding-reminders');
  await pressControl(page, 'Get started');
  await expectText(page, 'No vows yet');
  await capture('home-empty');
});

test('home states', async ({ page, capture }) => {
  await openScenario(page, 'free-limit');
  await capture('home-limit', 3);
  await pressControl(page, /^No takeaways/);
  await capture('detail-scheduled');
  await openScenario(page, 'yesterday-unanswered');
  await capture('home-yesterday');
  await openScenario(page, 'damaged-record');
  await runDevCommands(page, 'denied');
  await expectText(page, 'Reminders are off');
  await capture('home-notices');
});

test('answers', async ({ page, capture }) => {
  await openScenario(page, 'active-vows');
  await capture('home-active', 2);
  await pressControl(page, 'Slipped');
  await waitForSheet(page);
  await pressControl(page, 'Stress', 'radio');
  await capture('answer-slipped');
  await pressControl(page, 'Held', 'radio');
  await capture('answer-held');
  await pressControl(page, 'Save');
  await findControl(page, 'Undo').waitFor();
  await capture('home-undo');
  await openScenario(page, 'active-vows');
  await runDevCommands(page, 'Move the clock and deliver', 'open');
  await expectText(page, 'One answer for each vow');
  await capture('answer-group');
});

test('vow form', async ({ page, capture }) => {
  await openScenario(page, 'no-vows');
  await pressControl(page, 'Create');
  await capture('form-new', 2);
  await pressControl(page, 'My own', 'radio');
  await pressControl(page, 'Save');
  await expectText(page, 'Give your vow a name.');
  await capture('form-invalid');
  await pressControl(page, 'Back');
  await capture('form-discard');
});

test('vow detail', async ({ page, capture }) => {
  await openScenario(page, 'plus-tier');
  await pressControl(page, /^No sweets, day/);
  await capture('detail', 3);
  await pressControl(page, /Fruit tastes/);
  await capture('journal-edit');
  await pressControl(page, 'Close');
  await pressControl(page, 'Edit vow');
  await capture('form-edit', 2);
  await pressControl(page, 'Delete vow');
  await expectText(page, 'Delete this vow?');
  await capture('form-delete');
});

test('long text', async ({ page, capture }) => {
  await openScenario(page, 'long-text');
  await capture('long-home', 2);
  await pressControl(page, 'Craving');
  await capture('long-picker');
  await pressControl(page, /^No buying/);
  await expectText(page, 'Your reason');
  await capture('long-craving', 2);
  await pressControl(page, 'Close');
  await pressControl(page, /^No buying/);
  await capture('long-detail', 4);
  await pressControl(page, 'Edit vow');
  await capture('long-form');
});

test('summary', async ({ page, capture }) => {
  await openScenario(page, 'ended-vow');
  await expectText(page, 'Longest streak');
  await capture('summary', 2);
  await pressControl(page, 'Done');
  await capture('home-finished');
  await pressControl(page, /^No cigarettes/);
  await capture('detail-ended');
  await openScenario(page, 'active-vows');
  await runDevCommands(page, '+7 days', '-1 day');
  await expectText(page, 'Longest streak');
  await capture('summary-open-day');
});

test('storage failures', async ({ page, capture }) => {
  await openScenario(page, 'active-vows');
  await runDevCommands(page, 'write');
  await pressControl(page, 'Held');
  await capture('failure-write');
  await runDevCommands(page, 'read', 'Restart the app');
  await expectText(page, 'Your vows could not be opened');
  await capture('failure-load');
});
