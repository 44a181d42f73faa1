import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '@/scripts/paths';

const MAX_OVERFLOW_HEIGHT = 2400;

function measureOverflowHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = Array.from(document.querySelectorAll('div')).filter(
      (element) => element.checkVisibility() && /auto|scroll/.test(getComputedStyle(element).overflowY),
    );
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
}

async function writeScreenshots(page: Page, name: string): Promise<void> {
  const basePath = path.join(ROOT_DIRECTORY, 'screenshots', test.info().project.name, name);
  await page.screenshot({ path: `${basePath}.png`, animations: 'disabled' });

  const viewport = page.viewportSize();
  const overflowHeight = Math.min(await measureOverflowHeight(page), MAX_OVERFLOW_HEIGHT);
  if (!viewport || overflowHeight === 0) return;
  await page.setViewportSize({ ...viewport, height: viewport.height + overflowHeight });
  await page.screenshot({ path: `${basePath}.full.png`, animations: 'disabled' });
  await page.setViewportSize(viewport);
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Under `npm run screenshots`, writes screenshots/<variant>/<name>.png, and <name>.full.png for a screen that scrolls.
 * Otherwise asserts that the screen has no serious or critical axe violation. Wait for the screen's content first.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const finiteAnimations = document
      .getAnimations()
      .filter((animation) => animation.effect?.getComputedTiming().endTime !== Infinity);
    await Promise.allSettled(finiteAnimations.map((animation) => animation.finished));
  });
  if (test.info().config.metadata.writesScreenshots) await writeScreenshots(page, name);
  else expect.soft(await listSeriousViolations(page), `axe violations on "${name}"`).toEqual([]);
}
