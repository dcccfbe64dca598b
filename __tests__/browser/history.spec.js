import { createSampleExport } from '../../dev/sampleData';
import { parseDateKey } from '../../domain/days';
import { SAMPLE_HABITS, buildLoopZip } from '../support/trackerFiles';
import { TODAY, expect, test } from './support/appDriver';
import { AMBIGUOUS_CSV } from './support/screenTour';

test.describe('import', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.showTab('Settings');
    await app.pressButton(/^Import/);
  });

  test('previews a file before it changes anything', async ({ app }) => {
    await app.chooseFile(buildLoopZip(SAMPLE_HABITS));
    await expect(
      app.getByText('2 habits · 5 marked days · 2 notes'),
    ).toBeVisible();
    expect((await app.callApi('exportData')).habits).toEqual([]);
    await app.pressButton('Import 2 habits');
    await expect(app.getByTestId('habit-card')).toHaveCount(2);
  });

  test('asks when day and month cannot be told apart', async ({ app }) => {
    await app.chooseFile(AMBIGUOUS_CSV);
    await app.pressButton('Month first: 4 Mar 2026');
    await app.pressButton('Import 1 habit');
    await expect(app.getCard('Stretch')).toBeVisible();
    expect((await app.callApi('exportData')).entries).toMatchObject([
      { date: '2026-03-04' },
    ]);
  });

  test('names the cause when it refuses a file', async ({ app, page }) => {
    await app.chooseFile('{"format": "amble", "version": 2}');
    await expect(page.getByRole('alert')).toContainText(
      'newer version of Amble',
    );
  });
});

test.describe('rest days', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.addHabit('Run');
  });

  test('one marked in Day Detail bridges the streak', async ({ app }) => {
    await app.getDot('Run', '2026-06-15').click();
    await app.getDot('Run').click();
    await app.longPress(app.getDot('Run', '2026-06-16'));
    await app.getByRole('switch', /Rest day/).click();
    await app.closeSheet();
    await app.openHabit('Run');
    await expect(app.getByTestId('current-streak')).toHaveText('2');
  });

  test('a break covers a range for all habits', async ({ app }) => {
    await app.addHabit('Walk');
    await app.showTab('Settings');
    await app.pressButton(/Take a break/);
    await app.fillField('First day', '2026-06-15');
    await app.fillField('Last day', '2026-06-16');
    await app.pressButton('Rest for 2 days');
    await app.showTab('Today');
    await expect(app.getByRole('checkbox', /rest day/)).toHaveCount(4);
  });
});

test.describe('device settings', () => {
  test.beforeEach(async ({ app }) => {
    await app.open({ time: `${TODAY}T00:30:00+01:00` });
    await app.addHabit('Read');
    await app.getDot('Read', '2026-06-14').click();
    await app.showTab('Settings');
  });

  test('a later end of the day keeps yesterday as today', async ({ app }) => {
    await app.pressButton('Increase Day ends at');
    await app.showTab('Today');
    await expect(app.getDot('Read', '2026-06-16')).toHaveAccessibleName(
      /today/,
    );
  });

  test('a week that starts on Sunday counts that Sunday', async ({ app }) => {
    await app.chooseOption('Sunday');
    await app.reload();
    await expect(app.getByTestId('goal-progress')).toContainText('1/3');
  });

  test('hidden numbers leave the card and Habit Detail', async ({
    app,
    page,
  }) => {
    await app.getByRole('switch', /Hide streaks/).click();
    await app.showTab('Today');
    await app.openHabit('Read');
    await expect(app.getByTestId(`calendar-${TODAY}`)).toBeVisible();
    await expect(page.getByTestId(/goal|streak|rate/)).toHaveCount(0);
  });
});

test.describe('with a year of history', () => {
  const data = createSampleExport({
    habitCount: 2,
    dayCount: 365,
    today: parseDateKey(TODAY),
  });

  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.importData(data);
  });

  test('search ignores case and accents, and a result opens its day', async ({
    app,
  }) => {
    const matchCount = data.entries.filter(
      entry => entry.note === 'At the café',
    ).length;
    await app.pressButton('Search notes');
    await app.fillField('Words to find', 'CAFE');
    await expect(
      app.getByText(new RegExp(`^${matchCount} notes`)),
    ).toBeVisible();
    await app
      .getByRole('button', /At the café/)
      .first()
      .click();
    await expect(app.getByTestId('day-note')).toHaveValue('At the café');
  });

  test('the charts have a text equivalent', async ({ app }) => {
    const mayCount = data.entries.filter(
      ({ habitId, date, completed }) =>
        habitId === data.habits[0].id &&
        completed &&
        date.startsWith('2026-05'),
    ).length;
    await app.openHabit('Read');
    await app.pressButton('Show as text');
    await expect(
      app.getByText(`May 2026: ${mayCount} days done, effort about`),
    ).toBeVisible();
  });
});

test('the calendar ends at the last month that can be edited', async ({
  app,
}) => {
  await app.open();
  await app.addHabit('Read');
  await app.openHabit('Read');
  for (let pressCount = 0; pressCount < 12; pressCount += 1) {
    await app.pressButton('Next month');
  }
  await expect(app.getByText('June 2027')).toBeVisible();
  await expect(app.getByRole('button', 'Next month')).toBeDisabled();
});
