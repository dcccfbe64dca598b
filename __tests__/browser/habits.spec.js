import { readFileSync } from 'node:fs';
import { TODAY, expect, test } from './support/appDriver';

test.beforeEach(({ app }) => app.open());

test('a fresh install offers two ways to start', async ({ app }) => {
  await expect(app.getByText('No habits yet')).toBeVisible();
  await expect(
    app.getByRole('button', /Pick from list|Write your own/),
  ).toHaveCount(2);
});

test('three taps lead from a fresh install to a completed day', async ({
  app,
}) => {
  await app.pressButton('Pick from list');
  await app.pressButton(/^Meditate/);
  await app.getDot('Meditate').click();
  await expect(app.getDot('Meditate')).toBeChecked();
});

test('a custom habit appears at 0/3', async ({ app }) => {
  await app.addHabit('Read');
  await expect(app.getByTestId('goal-progress')).toContainText('0/3');
});

test('the form saves every field', async ({ app }) => {
  await app.addHabit('Family time', async () => {
    await app.fillField('Or type any emoji', '👨‍👩‍👧‍👦');
    await app.chooseOption('Violet');
    await app.chooseOption('Per month');
    await app.pressButton('Increase Goal');
    await app.getByRole('switch', 'Tinted card').click();
    await app.getByRole('switch', /Gentle reminder/).click();
    await app.fillField('Reminder time', '08:15');
  });
  expect((await app.callApi('exportData')).habits).toMatchObject([
    {
      emoji: '👨‍👩‍👧‍👦',
      color: '#7C44C3',
      goalPeriod: 'month',
      goalCount: 4,
      tinted: false,
      reminderTime: '08:15',
    },
  ]);
});

for (const layout of ['Week row', 'Month grid', 'Streak only']) {
  test(`two taps on today leave no entry, in the layout "${layout}"`, async ({
    app,
  }) => {
    await app.addHabit('Read', () => app.chooseOption(layout));
    await app.getDot('Read').click();
    await expect(app.getDot('Read')).toBeChecked();
    await app.getDot('Read').click();
    await expect(app.getDot('Read')).not.toBeChecked();
    expect((await app.callApi('exportData')).entries).toEqual([]);
  });
}

test('a break habit counts its free days until a slip', async ({ app }) => {
  await app.addHabit('Smoking', async () => {
    await app.chooseOption('Break');
    await app.fillField('Free since', '2026-06-08');
  });
  await expect(app.getCard('Smoking')).toContainText('9Days free');
  await app.getDot('Smoking').click();
  await expect(app.getCard('Smoking')).toContainText('0Days free');
});

test.describe('with a habit', () => {
  test.beforeEach(({ app }) => app.addHabit('Read'));

  test('backfilling a day fills the calendar and recomputes the numbers', async ({
    app,
  }) => {
    await app.openHabit('Read');
    await app.getByTestId('calendar-2026-06-07').click();
    await app.getByTestId('day-complete').click();
    await app.closeSheet();
    await expect(app.getByTestId('calendar-2026-06-07')).toHaveAccessibleName(
      'Read, Sunday 7 June, done',
    );
    await expect(app.getByTestId(/-streak|completion-rate/)).toHaveText([
      '0',
      '1',
      '9%',
    ]);
  });

  test('a note and an effort are still there after a reload', async ({
    app,
  }) => {
    await app.getDot('Read').click();
    await app.longPress(app.getDot('Read'));
    await app.fillField('Note', 'Chapter 4');
    await app.chooseOption('Hard');
    await app.closeSheet();
    await app.reload();
    await app.openHabit('Read');
    await app.pressButton(/17 Jun 2026 · Hard\s*Chapter 4/);
    await expect(app.getByTestId('day-complete')).toBeChecked();
    await expect(app.getByTestId('day-note')).toHaveValue('Chapter 4');
  });

  test('a note survives leaving the app with the sheet open', async ({
    app,
  }) => {
    await app.longPress(app.getDot('Read'));
    await app.fillField('Note', 'Sore knee');
    await app.setVisibility('hidden');
    await app.reload();
    expect((await app.callApi('exportData')).entries).toMatchObject([
      { completed: false, note: 'Sore knee' },
    ]);
  });

  test('a tap after a long press toggles again', async ({ app }) => {
    await app.longPress(app.getDot('Read'));
    await app.closeSheet();
    await app.getDot('Read').click();
    await expect(app.getDot('Read')).toBeChecked();
  });

  test('an open Day Detail keeps its date over midnight', async ({
    app,
    page,
  }) => {
    await app.longPress(app.getDot('Read'));
    await app.fillField('Note', 'Late');
    await page.clock.fastForward('12:01:00');
    await app.closeSheet();
    await expect(app.getDot('Read', '2026-06-18')).toBeVisible();
    expect((await app.callApi('exportData')).entries).toMatchObject([
      { date: TODAY, note: 'Late' },
    ]);
  });

  test('the larger calendar shows a note and an effort in their cell', async ({
    app,
  }) => {
    await app.openHabit('Read');
    await app.chooseOption('Larger');
    await app.getByTestId('calendar-2026-06-25').click();
    await app.fillField('Note', '<b>Library</b>');
    await app.chooseOption('Easy');
    await app.closeSheet();
    await expect(app.getByTestId('calendar-2026-06-25')).toHaveText(
      '25Easy<b>Library</b>',
    );
  });

  test('the year view opens any month, up to 365 days ahead', async ({
    app,
  }) => {
    await app.openHabit('Read');
    await app.pressButton(/Choose another month/);
    await app.pressButton('Next year');
    await expect(app.getByRole('button', /^July 2027/)).toBeDisabled();
    await app.pressButton('June 2027: 0 days done');
    await expect(app.getByTestId('calendar-2027-06-17')).toBeEnabled();
    await expect(app.getByTestId('calendar-2027-06-18')).toBeDisabled();
  });

  test('changing the kind asks first', async ({ app }) => {
    await app.openHabit('Read');
    await app.pressButton('Edit');
    await app.chooseOption('Break');
    await app.pressButton('Save');
    await app.pressButton('Change kind');
    await expect(app.getByText('Best days free')).toBeVisible();
  });

  test('an archived habit is restored from Settings', async ({ app }) => {
    await app.openHabit('Read');
    await app.pressButton('Archive');
    await expect(app.getByText('No habits yet')).toBeVisible();
    await app.showTab('Settings');
    await app.pressButton(/Archived habits/);
    await app.pressButton('Restore Read');
    await app.pressButton('Go to Today');
    await expect(app.getCard('Read')).toBeVisible();
  });

  test('a dragged order survives a reload', async ({ app }) => {
    await app.addHabit('Walk');
    await app.dragCard('Read', 'Walk');
    await expect(app.getByTestId('habit-name')).toHaveText(['Walk', 'Read']);
    await expect(app.page.getByRole('dialog')).toHaveCount(0);
    await app.reload();
    await expect(app.getByTestId('habit-name')).toHaveText(['Walk', 'Read']);
  });

  test('Settings exports a JSON file', async ({ app, page }) => {
    await app.getDot('Read').click();
    await app.showTab('Settings');
    const download = page.waitForEvent('download');
    await app.pressButton(/Export as JSON/);
    expect(
      JSON.parse(readFileSync(await (await download).path())),
    ).toMatchObject({
      format: 'amble',
      version: 1,
      entries: [{ date: TODAY }],
    });
  });

  test('a tablet shows the list beside the chosen habit', async ({
    app,
    page,
  }) => {
    await app.addHabit('Walk');
    await page.setViewportSize({ width: 1024, height: 768 });
    await app.openHabit('Walk');
    await app.getDot('Walk').click();
    await expect(app.getByTestId(`calendar-${TODAY}`)).toHaveAccessibleName(
      /^Walk, today.*done$/,
    );
  });

  test('a full disk gets a message, and the tap is saved once there is room', async ({
    app,
    page,
  }) => {
    await page.evaluate(() => {
      const { put } = IDBObjectStore.prototype;
      window.freeSpace = () => Object.assign(IDBObjectStore.prototype, { put });
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('The disk is full', 'QuotaExceededError');
      };
    });
    await app.getDot('Read').click();
    await expect(app.getByText('aren’t saved yet')).toBeVisible();
    await page.evaluate('freeSpace(), null');
    await expect(app.getByText('aren’t saved yet')).toHaveCount(0);
    await app.reload();
    await expect(app.getDot('Read')).toBeChecked();
  });
});

test('a written habit starts with a colour that no other has', async ({
  app,
}) => {
  await app.open();
  await app.addHabit('Read');
  await app.addHabit('Walk');
  const { habits } = await app.callApi('exportData');
  expect(habits.map(habit => habit.color)).toEqual(['#709775', '#538002']);
});
