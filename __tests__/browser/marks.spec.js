import { TODAY, expect, test } from './support/appDriver';

const DONE_DATES = ['2026-06-12', TODAY];

/** Runs in the page. Lists the test ids of the cells that hold a filled mark. */
const listFilledCells = cells =>
  cells
    .filter(cell => {
      const { left, width, top, height } = cell.getBoundingClientRect();
      const paths = cell.parentElement.querySelectorAll(
        'path:not([fill=none])',
      );
      // A mark is 29 wide, so only a centred one covers both of these points.
      const isCovered = (path, y) =>
        [-12, 12].every(offset =>
          path.isPointInFill(
            new DOMPoint(left + width / 2 + offset, y).matrixTransform(
              path.getScreenCTM().inverse(),
            ),
          ),
        );
      return [...paths].some(
        path => isCovered(path, top + 22) || isCovered(path, top + height - 22),
      );
    })
    .map(cell => cell.dataset.testid);

const expectMarksInCells = (app, prefix) =>
  expect
    .poll(() =>
      app
        .getByTestId(new RegExp(`^${prefix}-\\d`))
        .evaluateAll(listFilledCells),
    )
    .toEqual(DONE_DATES.map(date => `${prefix}-${date}`));

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.addHabit('Read');
  for (const date of DONE_DATES) {
    await app.getDot('Read', date).click();
  }
});

test('a card draws each mark in its own day', async ({ app }) => {
  await expectMarksInCells(app, 'day');
});

test('the marks follow their days when the phone is rotated', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await expectMarksInCells(app, 'day');
});

test('the marks follow a rotation that happened behind another screen', async ({
  app,
  page,
}) => {
  await app.openHabit('Read');
  await page.setViewportSize({ width: 844, height: 390 });
  await app.goBack();
  await expectMarksInCells(app, 'day');
});

for (const view of ['Month', 'Larger']) {
  test(`the ${view} calendar draws each mark in its own day`, async ({
    app,
  }) => {
    await app.openHabit('Read');
    await app.chooseOption(view);
    await expectMarksInCells(app, 'calendar');
  });
}
