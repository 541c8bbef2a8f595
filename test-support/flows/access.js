import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Runs axe on what the page shows. A flow goes on after a finding, so that it lists them all. */
export async function expectAccessible(page, name) {
  // The builder would send axe's code to the page twice for every check.
  const hasAxe = await page.evaluate(() => 'axe' in globalThis);
  // Without frames, axe needs no second page to gather its results.
  const { violations } = await new AxeBuilder({ page, axeSource: hasAxe ? ';' : undefined })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], rules: { 'target-size': { enabled: true } } })
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
  expect.soft(findings, name).toEqual([]);
}
