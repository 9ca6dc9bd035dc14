import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { COMPACT_MAX_FONT_SCALE } from '../src/constants/theme';
import type { Language } from '../src/domain/profile';

const MAX_SCREENSHOT_HEIGHT = 2400;

function saveScreenshot(page: Page, directoryName: string, stateName: string) {
  return page.screenshot({
    path: `out/screenshots/${directoryName}/${stateName}.png`,
    animations: 'disabled',
    style: '[aria-label="Open dev menu"], .__expo_fast_refresh { display: none; }',
  });
}

/** Lengthens the viewport by the scroll overflow, so that one picture holds the whole screen. */
async function saveFullLengthScreenshot(page: Page, directoryName: string, stateName: string) {
  const viewport = page.viewportSize()!;
  const overflowHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  await page.setViewportSize({
    ...viewport,
    height: Math.min(viewport.height + overflowHeight, MAX_SCREENSHOT_HEIGHT),
  });
  await saveScreenshot(page, directoryName, stateName);
  await page.setViewportSize(viewport);
}

/** Imitates a phone's 200% font size, which the browser does not have. Icons keep their size. */
function addLargeTextStyle(page: Page) {
  return page.addStyleTag({
    content: `
      [dir="auto"]:not([aria-hidden="true"], [role="img"], [dir="auto"] *) { zoom: 2; }
      :is([role="tablist"], [role="progressbar"], [role="timer"]) [dir="auto"]:not([aria-hidden="true"]),
      [data-testid="screen-title"] { zoom: ${COMPACT_MAX_FONT_SCALE} !important; }`,
  });
}

/** Saves pictures of the current screen, and fails the test on a serious accessibility finding. */
export async function captureScreen(page: Page, language: Language, stateName: string) {
  await saveScreenshot(page, language, stateName);
  if (language === 'es') {
    await saveFullLengthScreenshot(page, 'es-full-length', stateName);
  } else {
    const largeTextStyle = await addLargeTextStyle(page);
    await saveFullLengthScreenshot(page, 'en-large-text', stateName);
    await largeTextStyle.evaluate((element: Element) => element.remove());
  }

  // Legacy mode saves opening a second page, which only cross-origin frames need.
  // The disabled rule concerns scrolling with a keyboard in a browser, which a phone does not have.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules('scrollable-region-focusable')
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, `Accessibility findings in ${stateName}`).toEqual([]);
}
