import { expect, test, type Page } from '@playwright/test';

/** Tuesday 19 January 2027, 20:30 in Berlin. */
export const START_TIME = new Date('2027-01-19T19:30:00Z');

/** Returns the visible control with `role` whose name is `name`, or matches it. */
export const findControl = (page: Page, name: string | RegExp, role = 'button') =>
  page.getByRole(role as 'button', { name, exact: true }).filter({ visible: true });

export const pressControl = (page: Page, name: string | RegExp, role = 'button') =>
  findControl(page, name, role).first().click();

export const expectText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

/** A click on a sheet that is still sliding in would scroll the page to reach it. */
export const waitForSheet = (page: Page) =>
  expect(findControl(page, 'Close').last()).toBeInViewport();

export const openScenario = async (page: Page, scenario: string) => {
  await page.clock.setFixedTime(START_TIME);
  const { fontScale = 1 } = test.info().project.metadata;
  await page.goto(`/?scenario=${scenario}&fontScale=${fontScale}`);
  await page.getByRole('heading').first().waitFor();
};

/** Presses the dev panel's buttons in order. */
export const runDevCommands = async (page: Page, ...labels: string[]) => {
  await pressControl(page, 'Open dev panel');
  const panel = page.getByRole('dialog', { name: 'Dev panel' });
  for (const name of labels) await panel.getByRole('button', { name, exact: true }).first().click();
  await pressControl(page, 'Close dev panel');
};
