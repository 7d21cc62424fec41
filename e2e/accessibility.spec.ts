import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './AppDriver';
import { SCENARIOS } from './scenarios';

const CONTRAST_AND_NAME_RULES = [
  'color-contrast',
  'button-name',
  'label',
  'role-img-alt',
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
];
const RENDER_DELAY_MS = 400;

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
      test(`${scenarioName} has no contrast or missing-name violation`, async ({ app, page }) => {
        await runScenario(app, async (stateName) => {
          await page.waitForTimeout(RENDER_DELAY_MS);
          const { violations } = await new AxeBuilder({ page })
            .withRules(CONTRAST_AND_NAME_RULES)
            .analyze();
          const summaries = violations.flatMap(({ nodes }) =>
            nodes.map((node) => `${node.failureSummary} ${node.html}`),
          );
          expect.soft(summaries, stateName).toEqual([]);
        });
      });
    }
  });
}
