import { expect, test, type Page } from '@playwright/test';
import { findControl, openScenario, pressControl, waitForSheet } from '../preview';

const MIN_TARGET_SIZE = 44;

/** Lists the exposed controls that have no name or are too small. Calendar cells may be narrow. */
const listControlDefects = (page: Page) =>
  page.locator('[role=button], [role=radio], [role=tab], [role=switch], textarea').evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .flatMap((control) => {
          const name = control.getAttribute('aria-label') ?? '';
          const { offsetWidth, offsetHeight } = control as HTMLElement;
          const mayBeNarrow = /, (held|slipped|unanswered|future)$|^Open dev panel$/.test(name);
          const isValid =
            name !== '' && offsetHeight >= minSize && (mayBeNarrow || offsetWidth >= minSize);
          return isValid ? [] : [`"${name}" is ${offsetWidth}x${offsetHeight}`];
        }),
    MIN_TARGET_SIZE,
  );

const STEPS_BY_SCREEN = {
  Home: [],
  'Vow Detail': [[/^No sweets, day/]],
  'the vow form': [['Create']],
  'the vow picker': [['Craving']],
  Insights: [['Insights', 'tab']],
  Awards: [['Awards', 'tab']],
  Settings: [['Settings', 'tab']],
};

test.use({ viewport: { width: 320, height: 568 } });

for (const [screenName, steps] of Object.entries(STEPS_BY_SCREEN)) {
  test(`every control on ${screenName} has a name and a full-size target`, async ({ page }) => {
    await openScenario(page, 'plus-tier');
    for (const [name, role] of steps) await pressControl(page, name, role);

    expect(await listControlDefects(page)).toEqual([]);
  });
}

test('every control on the Answer sheet has a name and a full-size target', async ({ page }) => {
  await openScenario(page, 'plus-tier');
  await pressControl(page, 'Slipped');
  await waitForSheet(page);

  expect(await listControlDefects(page)).toEqual([]);
});

test('nothing moves on Home with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openScenario(page, 'plus-tier');
  const listTransforms = () =>
    page
      .locator('[style*=transform]')
      .evaluateAll((elements) => elements.map(({ style }) => style.transform));
  await page.waitForTimeout(500);
  const transformsBefore = await listTransforms();

  await page.waitForTimeout(500);

  expect(await listTransforms()).toEqual(transformsBefore);
});

test('a 60-character title wraps at 200% text and both buttons are reachable', async ({ page }) => {
  await page.goto('/?scenario=long-text&fontScale=2');
  const title = page.getByText(/^No buying anything online.*paperbacks!$/);

  expect(await title.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
  for (const label of ['Held', 'Slipped'])
    await findControl(page, label).first().click({ trial: true });
});
