import { TODAY, expect, test } from './support/appDriver';

const addRunningRule = app =>
  app.addRule('Read', 'Workout', async () => {
    await app.getByRole('checkbox', 'Running').click();
    await app.fillField('Minimum minutes', '20');
  });

const openToday = async app => {
  await expect(app.getDot('Read')).toBeChecked();
  await app.longPress(app.getDot('Read'));
};

test.describe('in the app alone', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.addHabit('Read');
  });

  test.describe('once the time of a rule has passed', () => {
    test.beforeEach(async ({ app, page }) => {
      await app.addRule('Read', 'Time', () =>
        app.fillField('Time of day', '12:05'),
      );
      await app.returnToToday();
      await page.clock.fastForward('05:00');
    });

    test('today is complete with the source "time"', async ({ app }) => {
      await openToday(app);
      await expect(app.getByTestId('day-source')).toHaveText('time');
    });

    test('an un-toggle beats the rule', async ({ app, page }) => {
      await expect(app.getDot('Read')).toBeChecked();
      await app.getDot('Read').click();
      await app.addRule('Read', 'Time', () =>
        app.fillField('Time of day', '12:30'),
      );
      await page.clock.fastForward('30:00');
      await app.callApi('wake');
      await app.reload();
      await expect(app.getDot('Read')).not.toBeChecked();
    });
  });

  test('a run completes today and writes its note', async ({ app }) => {
    await addRunningRule(app);
    await app.returnToToday();
    await app.callApi('emitWorkout', {
      id: 'run',
      type: 'running',
      minutes: 32,
      endedAt: `${TODAY}T10:30:00Z`,
    });
    await openToday(app);
    await expect(app.getByTestId('day-note')).toHaveValue('Running · 32 min');
  });

  test('a shortcut link completes today', async ({ app }) => {
    await app.addRule('Read', 'Shortcut');
    await app.callApi(
      'openLink',
      await app.getByTestId('shortcut-link').textContent(),
    );
    await app.returnToToday();
    await openToday(app);
    await expect(app.getByTestId('day-source')).toHaveText('shortcut');
  });

  test('a switched-off link says so', async ({ app }) => {
    await app.addRule('Read', 'Shortcut');
    await app.getByRole('switch', /From a shortcut/).click();
    await expect(app.getByRole('switch', /From a shortcut/)).not.toBeChecked();
    await app.callApi(
      'openLink',
      await app.getByTestId('shortcut-link').textContent(),
    );
    await expect(app.getByText('is switched off')).toBeVisible();
  });

  test('a rule can be edited', async ({ app }) => {
    await addRunningRule(app);
    await app.pressButton('Edit After a workout');
    await app.getByRole('checkbox', 'Yoga').click();
    await app.fillField('Minimum minutes', '٤٥');
    await app.pressButton('Save');
    await expect(app.getByText('Running, Yoga · 45 min or more')).toBeVisible();
  });

  test('a rule can be removed', async ({ app }) => {
    await app.addRule('Read', 'Time');
    await app.pressButton('Remove At 21:00');
    await app.pressButton('Remove');
    await expect(app.getByText('No rules yet')).toBeVisible();
  });

  const startChallenge = async (app, target) => {
    await app.openHabit('Read');
    await app.pressButton('Challenges');
    await app.pressButton('Start a challenge');
    await app.fillField('Target days', target);
    await app.fillField('Window in days', '7');
    await app.fillField('Starts on', '2026-06-13');
    await app.pressButton('Start');
  };

  test('reaching the target puts a gold medal on the shelf', async ({
    app,
  }) => {
    await startChallenge(app, '5');
    await expect(app.getByText('0 of 5 days')).toBeVisible();
    await app.returnToToday();
    for (const day of [13, 14, 15, 16, 17]) {
      await app.getDot('Read', `2026-06-${day}`).click();
    }
    await app.openHabit('Read');
    await app.pressButton('Challenges');
    await expect(
      app.getByTestId('medal-shelf').getByRole('img', { name: /Gold medal/ }),
    ).toBeVisible();
  });

  test('a target above the window is explained', async ({ app }) => {
    await startChallenge(app, '8');
    await expect(app.page.getByRole('alert')).toContainText(
      'up to the window’s length',
    );
  });
});

test.describe('with the panel', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test.beforeEach(async ({ app }) => {
    await app.open({ query: '' });
    await app.addHabit('Read');
  });

  for (const kind of ['small', 'medium', 'lock', 'control']) {
    test(`a tap on the ${kind} widget shows when the app opens`, async ({
      app,
      page,
    }) => {
      await page.locator(`button.widget.${kind}`).click();
      await expect(
        page.locator('button.widget[aria-pressed=true]'),
      ).toHaveCount(4);
      await expect(app.getDot('Read')).not.toBeChecked();
      await app.reload();
      await expect(app.getDot('Read')).toBeChecked();
    });
  }

  test('the widget of a deleted habit reads "Choose a habit"', async ({
    app,
    page,
  }) => {
    await expect(page.locator('.widget.small')).toContainText('Read');
    await app.openHabit('Read');
    await app.pressButton('Delete');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Delete' })
      .click();
    await expect(page.locator('.widget.small')).toHaveText('Choose a habit');
  });

  test('denied workout access saves the rule inactive and says why', async ({
    app,
  }) => {
    await app.getByRole('combobox', /^Workouts/).selectOption('denied');
    await addRunningRule(app);
    await expect(
      app.getByText('Workout access is off — enable it in Settings'),
    ).toBeVisible();
    await expect(app.getByRole('switch', /After a workout/)).not.toBeChecked();
  });
});
