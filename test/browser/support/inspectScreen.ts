import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { scaleText } from './scaleText';

const regularSize = { width: 390, height: 844 };
const smallSize = { width: 320, height: 568 };

// The last one is the variant in which a test continues.
const auditedVariants = [
  { colorScheme: 'dark', size: smallSize },
  { colorScheme: 'light', size: regularSize },
] as const;

const screenshotVariants = [
  { colorScheme: 'light', size: smallSize },
  { colorScheme: 'dark', size: regularSize },
  ...auditedVariants,
] as const;

/** Runs in the page. */
function findLayoutProblems(): string[] {
  const controlSelector =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';
  const isShown = (element: Element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const describe = (element: Element) => element.ariaLabel ?? element.textContent?.slice(0, 60);

  function isInHorizontalScroller(element: Element | null): boolean {
    if (!element) return false;
    const isScroller = ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
    return isScroller || isInHorizontalScroller(element.parentElement);
  }

  const smallControls = [...document.querySelectorAll(controlSelector)].filter((element) => {
    const { width, height } = element.getBoundingClientRect();
    return isShown(element) && Math.min(width, height) < 47.5;
  });
  const overflowingElements = [...document.querySelectorAll(`[dir], ${controlSelector}`)].filter(
    (element) => {
      const { left, right } = element.getBoundingClientRect();
      const crossesEdge = (edge: number) => left < edge - 1 && right > edge + 1;
      const isCut = crossesEdge(0) || crossesEdge(window.innerWidth);
      return isCut && isShown(element) && !isInHorizontalScroller(element);
    },
  );
  return [
    ...smallControls.map((element) => `Touch target under 48 px: ${describe(element)}`),
    ...overflowingElements.map((element) => `Horizontal overflow: ${describe(element)}`),
  ];
}

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Runs in the page. */
async function waitForStableLayout() {
  const finiteAnimations = document
    .getAnimations()
    .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
  await Promise.allSettled(finiteAnimations.map((animation) => animation.finished));
  // A resize reaches the views through a layout event, a render and another layout event.
  for (let frameIndex = 0; frameIndex < 6; frameIndex += 1) {
    await new Promise(requestAnimationFrame);
  }
}

/** Runs in the page. */
function setFontScale(scale: number) {
  document.documentElement.dataset.fontScale = String(scale);
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

async function inspectWithLargeText(page: Page, label: string, isSaving: boolean) {
  await page.evaluate(setFontScale, 2);
  await page.evaluate(waitForStableLayout);
  const scaledText = await page.evaluateHandle(scaleText, 2);
  await page.evaluate(waitForStableLayout);
  if (isSaving) await page.screenshot({ path: `screenshots/${label}.png` });
  expect.soft(await page.evaluate(findLayoutProblems), label).toEqual([]);
  await scaledText.evaluate((restoreText) => restoreText());
  await page.evaluate(setFontScale, 1);
}

/** Audits what is on screen. In the `screenshots` project it also saves it as `name`. */
export async function inspectScreen(page: Page, name: string): Promise<void> {
  const isSaving = test.info().project.name === 'screenshots';
  await page.mouse.move(0, 0);
  await inspectWithLargeText(page, `${name}-390-large-text`, isSaving);
  for (const variant of isSaving ? screenshotVariants : auditedVariants) {
    const { colorScheme, size } = variant;
    const label = `${name}-${size.width}-${colorScheme}`;
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(size);
    await page.evaluate(waitForStableLayout);
    if (isSaving) await page.screenshot({ path: `screenshots/${label}.png` });
    if (!auditedVariants.some((audited) => audited === variant)) continue;
    const problems = [
      ...(await page.evaluate(findLayoutProblems)),
      ...(await findAxeViolations(page)),
    ];
    expect.soft(problems, label).toEqual([]);
  }
}
