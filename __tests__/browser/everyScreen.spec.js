import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/appDriver';
import { findLayoutProblems } from './support/findLayoutProblems';
import { visitEveryScreen } from './support/screenTour';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 1024, height: 768 },
];

const listAxeViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`,
  );
};

for (const colorScheme of ['light', 'dark']) {
  for (const viewport of VIEWPORTS) {
    for (const fontScale of [1, 2]) {
      const variant = `${colorScheme}-${viewport.width}-${fontScale * 100}`;

      test.describe(variant, () => {
        test.use({
          colorScheme,
          viewport,
          contextOptions: { reducedMotion: 'reduce' },
        });

        test('every screen is accessible and fits', async ({ app, page }) => {
          test.slow();
          await app.open({ query: `panel=0&fontScale=${fontScale}` });
          await visitEveryScreen(app, async name => {
            const problems = [
              ...(await listAxeViolations(page)),
              ...(await page.evaluate(
                findLayoutProblems,
                viewport.width >= 390 ? 44 : 24,
              )),
            ];
            expect.soft(problems, name).toEqual([]);
            if (process.env.SCREENSHOT_DIRECTORY) {
              await page.screenshot({
                path: `${process.env.SCREENSHOT_DIRECTORY}/${variant}/${name}.png`,
              });
            }
          });
        });
      });
    }
  }
}
