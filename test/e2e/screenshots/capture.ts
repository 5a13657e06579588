import { test as baseTest, type Page } from '@playwright/test';

const SETTLE_MS = 600;
const HIDE_DEV_HANDLE = '[aria-label="Open dev panel"] { visibility: hidden; }';

/** Scrolls the topmost scrollable view by most of its height, and returns whether it moved. */
const scrollOnePage = (page: Page) =>
  page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.55);
    while (element && !/auto|scroll/.test(getComputedStyle(element).overflowY))
      element = element.parentElement;
    if (!element) return false;
    const previousTop = element.scrollTop;
    element.scrollTop += element.clientHeight * 0.8;
    return element.scrollTop > previousTop + 8;
  });

type Capture = (name: string, maxPageCount?: number) => Promise<void>;

/** Adds `capture`, which writes screenshots/<variant>/<name>-<page>.png. */
export const test = baseTest.extend<{ capture: Capture }>({
  capture: async ({ page, viewport }, provide, { project }) => {
    const insets = viewport?.width === 390 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await provide(async (name, maxPageCount = 1) => {
      for (let pageNumber = 1; pageNumber <= maxPageCount; pageNumber += 1) {
        if (pageNumber > 1 && !(await scrollOnePage(page))) break;
        await page.waitForTimeout(SETTLE_MS);
        const path = `screenshots/${project.name.replace('screenshots-', '')}/${name}-${pageNumber}.png`;
        await page.screenshot({ path, style: HIDE_DEV_HANDLE });
      }
    });
  },
});
