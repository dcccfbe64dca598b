import { createSampleExport } from '../../dev/sampleData';
import { parseDateKey } from '../../domain/days';
import { TODAY, expect, test } from './support/appDriver';

test.describe('with a keyboard', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.addHabit('Read');
  });

  for (const key of ['Space', 'Enter']) {
    test(`${key} toggles a dot, whose label says habit, date and state`, async ({
      app,
    }) => {
      await app.getDot('Read').press(key);
      await expect(app.getDot('Read')).toHaveAccessibleName(
        'Read, today, Wednesday 17 June, done',
      );
    });
  }

  test('an arrow key moves a card', async ({ app }) => {
    await app.addHabit('Walk');
    await app.getByRole('button', 'Reorder Read').press('ArrowDown');
    await expect(app.getByTestId('habit-name')).toHaveText(['Walk', 'Read']);
  });

  test('the handle opens a sheet that moves a card', async ({ app }) => {
    await app.addHabit('Walk');
    await app.getByRole('button', 'Reorder Walk').press('Enter');
    await app.getByRole('button', 'Move up').press('Enter');
    await expect(app.getByTestId('habit-name')).toHaveText(['Walk', 'Read']);
  });

  test.describe('in a sheet', () => {
    test.beforeEach(async ({ app, page }) => {
      await app.openHabit('Read');
      await app.getByTestId(`calendar-${TODAY}`).press('Enter');
      await expect(page.getByRole('dialog')).toBeVisible();
    });

    test('Tab stays inside', async ({ page }) => {
      for (let pressCount = 0; pressCount < 25; pressCount += 1) {
        await page.keyboard.press('Tab');
        await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
      }
    });

    test('Escape saves and returns the focus', async ({ app, page }) => {
      await app.fillField('Note', 'Typed');
      await page.keyboard.press('Escape');
      await expect(app.getByTestId(`calendar-${TODAY}`)).toBeFocused();
      expect((await app.callApi('exportData')).entries).toMatchObject([
        { note: 'Typed' },
      ]);
    });
  });
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true });

  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.importData(
      createSampleExport({
        habitCount: 20,
        dayCount: 1,
        today: parseDateKey(TODAY),
      }),
    );
  });

  /** Touches the centre of `locator`, moves down by `distance`, and lifts once `whileDown` resolves. */
  const performTouch = async (locator, { distance = 0, whileDown }) => {
    const session = await locator
      .page()
      .context()
      .newCDPSession(locator.page());
    const box = await locator.boundingBox();
    const sendTouch = (type, offset) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [
          { x: box.x + box.width / 2, y: box.y + box.height / 2 + offset },
        ],
      });
    await sendTouch('touchStart', 0);
    for (let step = 1; distance !== 0 && step <= 20; step += 1) {
      await sendTouch('touchMove', (distance * step) / 20);
    }
    await whileDown?.();
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  };

  test('a long press opens Day Detail and does not toggle', async ({ app }) => {
    await performTouch(app.getDot('Read'), {
      whileDown: () => app.getByTestId('day-note').waitFor(),
    });
    await app.closeSheet();
    await expect(app.getDot('Read')).not.toBeChecked();
  });

  test('a swipe that starts on a dot scrolls and does not toggle', async ({
    app,
  }) => {
    await performTouch(app.getDot('Drink water'), { distance: -400 });
    await expect(app.getCard('Read')).not.toBeInViewport();
    expect(
      (await app.callApi('exportData')).entries.filter(
        entry => entry.date === TODAY,
      ),
    ).toEqual([]);
  });

  test('the handle drags a card', async ({ app }) => {
    await performTouch(app.getByRole('button', 'Reorder Run'), {
      distance: -140,
    });
    await expect(app.getByTestId('habit-name').first()).toHaveText('Run');
  });
});

for (const [reducedMotion, isAnimated] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`with motion set to ${reducedMotion}, a toggle and a sheet animate: ${isAnimated}`, async ({
    app,
    page,
  }) => {
    await app.open();
    await page.emulateMedia({ reducedMotion });
    await app.addHabit('Read');
    await page.evaluate(() => {
      window.animationCount = 0;
      addEventListener(
        'animationstart',
        () => (window.animationCount += 1),
        true,
      );
    });
    await app.getDot('Read').click();
    await app.longPress(app.getDot('Read'));
    await expect(page.getByRole('dialog')).toBeVisible();
    expect(await page.evaluate(() => window.animationCount > 0)).toBe(
      isAnimated,
    );
  });
}

test.describe('in an Arabic locale', () => {
  test.use({ locale: 'ar-EG' });

  test('a stored date has ASCII digits', async ({ app }) => {
    await app.open({ time: '2026-03-05T12:00:00Z' });
    await app.addHabit('Read');
    await app.getDot('Read', '2026-03-05').click();
    await expect(app.getDot('Read', '2026-03-05')).toHaveAccessibleName(
      'Read, today, Thursday 5 March, done',
    );
    expect((await app.callApi('exportData')).entries).toMatchObject([
      { date: '2026-03-05' },
    ]);
  });
});
