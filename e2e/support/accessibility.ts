import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { sizes } from '../../src/theme';

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...CONTROL_ROLES.map(role => `[role="${role}"]`),
].join();

/** These include a control without an accessible name, and text below the WCAG AA contrast. */
async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode(true)
    .options({ resultTypes: ['violations'] })
    // It demands keyboard focus on scroll views, which a screen reader on a tablet scrolls itself.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => {
        const element = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200);
        return `${id}: ${element} ${failureSummary?.split('\n')[1]?.trim()}`;
      }),
    );
}

function listSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (elements: HTMLElement[], minimumSize) =>
      elements
        .filter(element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
        .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minimumSize)
        .map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) => {
          return `target-size: "${ariaLabel ?? textContent}" is ${offsetWidth} × ${offsetHeight}`;
        }),
    sizes.touchTarget,
  );
}

export async function listAccessibilityProblems(page: Page): Promise<string[]> {
  return [...(await listAxeViolations(page)), ...(await listSmallTargets(page))];
}
