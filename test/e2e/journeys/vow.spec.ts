import { expect, test } from '@playwright/test';
import {
  expectText,
  findControl,
  openScenario,
  pressControl,
  runDevCommands,
  waitForSheet,
} from '../preview';

const DOUBLE_TAP_COOLDOWN_MS = 700;

test('a vow runs from first launch to its summary', async ({ page }) => {
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  await openScenario(page, 'fresh-install');
  for (const label of ['I understand', 'Continue', 'Get started', 'Create'])
    await pressControl(page, label);
  await pressControl(page, 'My own', 'radio');
  await page.getByLabel('Vow name').fill('No takeaways');
  await pressControl(page, 'Save');
  await expectText(page, 'day 1 of 7');
  await page.getByLabel('Journal line').fill('Cooked for once.');
  await pressControl(page, 'Save line');
  await pressControl(page, 'Back');

  for (const answer of ['Held', 'Held', 'Held', 'Slipped', 'Held', 'Held', undefined]) {
    if (answer) await pressControl(page, answer);
    if (answer === 'Slipped') {
      await waitForSheet(page);
      await pressControl(page, 'Stress', 'radio');
      await page.getByLabel('Journal line').fill('A long day.');
      await pressControl(page, 'Save');
    }
    await page.waitForTimeout(DOUBLE_TAP_COOLDOWN_MS);
    await runDevCommands(page, '+1 day');
  }

  for (const label of ['Held: 5', 'Slipped: 1', 'Unanswered: 1', 'Most common trigger: Stress']) {
    await expect(page.getByLabel(label)).toBeVisible();
  }
  expect(pageErrors).toEqual([]);
});

test('an answer survives a reload', async ({ page }) => {
  await openScenario(page, 'yesterday-unanswered');
  await pressControl(page, 'Held');
  await findControl(page, 'Undo').waitFor();

  await page.goto('/');

  await expect(findControl(page, /streak 5$/)).toBeVisible();
});

test('the watch stand-in answers the day', async ({ page }) => {
  await openScenario(page, 'yesterday-unanswered');

  await pressControl(page, 'Open dev panel');
  await page
    .getByRole('group', { name: /^Watch:/ })
    .getByRole('button', { name: 'slipped' })
    .click();
  await pressControl(page, 'Close dev panel');

  await expect(findControl(page, 'Slipped today, Change')).toBeVisible();
});
