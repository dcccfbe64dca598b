import { createSampleExport } from '../../../dev/sampleData';
import { parseDateKey, toDateKey } from '../../../domain/days';
import { deriveId } from '../../../domain/ids';
import { TODAY, expect } from './appDriver';

export const LONG_NAME =
  'Read a few pages of something good before turning lights off';

const HABITBULL_HEADER =
  'HabitName,HabitDescription,HabitCategory,CalendarDate,Value,CommentText';
export const AMBIGUOUS_CSV = `${HABITBULL_HEADER}\nStretch,,,3/4/2026,1,${'Long note. '.repeat(15)}\n`;

const createTourData = () => {
  const today = parseDateKey(TODAY);
  const data = createSampleExport({ habitCount: 4, dayCount: 400, today });
  data.habits[0].name = LONG_NAME;
  data.challenges = ['ended', 'bronze', 'silver', 'gold'].map(
    (status, index) => ({
      id: deriveId('challenge', index),
      habitId: data.habits[0].id,
      startDate: toDateKey(today - [500, 404, 402, 100][index]),
      target: 5,
      windowDays: 7,
      status,
    }),
  );
  return data;
};

/** Runs in the page. */
const failStorageMethod = name => {
  IDBObjectStore.prototype[name] = () => {
    throw new Error('Storage is unavailable');
  };
};

/** Visits every screen and sheet, empty and full, and calls `inspect(name)` on each. */
export const visitEveryScreen = async (app, inspect) => {
  const isTablet = app.page.viewportSize().width >= 740;

  const inspectOnce = async (name, readyText) => {
    await expect(app.getByText(readyText).first()).toBeVisible();
    await inspect(name);
  };
  const visitScreen = async (button, name, readyText) => {
    await app.pressButton(button);
    await inspectOnce(name, readyText);
  };
  const visitAndGoBack = async (...visit) => {
    await visitScreen(...visit);
    await app.goBack();
  };
  const visitSheet = async (...visit) => {
    await visitScreen(...visit);
    await app.closeSheet();
  };

  const visitEmptyScreens = async () => {
    await inspectOnce('today-empty', 'No habits yet');
    await visitScreen('Pick from list', 'templates', 'Health');
    await app.chooseOption('Write your own');
    await app.chooseOption('Break');
    await app.getByRole('switch', /Gentle reminder/).click();
    await visitScreen('Save', 'habit-form', 'Give your habit a name');
    await visitScreen('Back', 'leave-form', 'Leave without saving?');
    await app.pressButton('Leave');
    await app.addHabit('Walk');
    await visitAndGoBack('Search notes', 'search-empty', 'No notes yet');
    await app.openHabit('Walk');
    await inspectOnce('detail-empty', 'Show as text');
    await visitAndGoBack('Automations', 'automations-empty', 'No rules yet');
    await visitAndGoBack('Challenges', 'challenges-empty', 'Medal shelf');
    await visitScreen('Delete', 'delete-habit', 'Delete Walk?');
    await app.pressButton('Delete');
  };

  const visitSettings = async () => {
    await app.showTab('Settings');
    await inspectOnce('settings', 'On this device only');
    await visitAndGoBack(
      /Archived habits/,
      'archived-empty',
      'Nothing archived',
    );
    await visitAndGoBack('Create account', 'create-account', 'At least 6');
    await app.pressButton('Sign in');
    await app.fillField('Email', 'not an address');
    await visitScreen('Sign in', 'sign-in', 'Enter your password');
    await visitAndGoBack(
      'Forgot your password?',
      'password-reset',
      'Send link',
    );
    await app.goBack();
    await visitScreen(/^Import/, 'import', 'Bring your history');
    await app.chooseFile(AMBIGUOUS_CSV);
    await inspectOnce('import-date-order', 'Which day is');
    await visitAndGoBack(/Day first/, 'import-preview', 'Found in this');
    await app.showTab('Today');
  };

  const setCardLayout = async (name, layout) => {
    await app.openHabit(name);
    await app.pressButton('Edit');
    await app.chooseOption(layout);
    await app.pressButton('Save');
    if (!isTablet) {
      await expect(app.getByText('Edit habit')).toHaveCount(0);
      await app.goBack();
    }
  };

  const visitToday = async () => {
    await inspectOnce('today', LONG_NAME);
    await setCardLayout('Meditate', 'Month grid');
    await setCardLayout('Run', 'Streak only');
    await inspectOnce('today-layouts', 'Day streak');
    await visitSheet('Reorder Run', 'reorder', 'Move up');
    await visitAndGoBack('Search notes', 'search', /\d+ notes/);
  };

  const visitDetail = async () => {
    await app.openHabit(LONG_NAME);
    await inspectOnce('detail', 'Average effort');
    await app.getByText('Show as text').scrollIntoViewIfNeeded();
    await inspect('detail-charts');
    await app.chooseOption('Larger');
    await inspect('detail-larger');
    await app.getByTestId('calendar-2026-06-16').click();
    await inspectOnce('day', 'Impossible');
    await app.closeSheet();
    await app.chooseOption('Year');
    await inspectOnce('detail-year', 'Dec');
    await visitSheet('Take a break', 'take-a-break', 'First day');
    await visitAndGoBack('Edit', 'edit-habit', 'Edit habit');
  };

  const visitAutomations = async () => {
    await app.pressButton('Automations');
    for (const type of ['Time', 'Workout', 'Shortcut']) {
      await app.pressButton('Add rule');
      await app.chooseOption(type);
      if (type === 'Workout') {
        await app.getByRole('checkbox', 'Running').click();
      }
      await inspect(`rule-${type.toLowerCase()}`);
      await app.pressButton('Save');
      await expect(app.page.getByRole('dialog')).toHaveCount(0);
    }
    await inspectOnce('automations', 'Share link');
    await visitSheet(/^Remove At/, 'remove-rule', 'Remove this rule?');
    await app.goBack();
  };

  const visitChallenges = async () => {
    await app.pressButton('Challenges');
    await visitScreen('Start a challenge', 'new-challenge', 'Window in days');
    await visitScreen('Start', 'challenges', 'Cancel challenge');
    await visitSheet('Cancel challenge', 'cancel-challenge', 'Keep going');
    await app.goBack();
  };

  const visitStorageProblems = async () => {
    await app.showTab('Today');
    await app.page.evaluate(failStorageMethod, 'put');
    await app.getDot('Run').click();
    await inspectOnce('unsaved', 'aren’t saved yet');
    await app.page.addInitScript(failStorageMethod, 'get');
    await app.page.reload();
    await inspectOnce('recovery', 'can’t read your habits');
  };

  await visitEmptyScreens();
  await visitSettings();
  await app.importData(createTourData());
  await visitToday();
  await visitDetail();
  await visitAutomations();
  await visitChallenges();
  await visitScreen('Archive', 'undo-message', 'Undo');
  await app.showTab('Settings');
  await visitAndGoBack(/Archived habits/, 'archived', 'Restore');
  await app.callApi(
    'signUp',
    `${crypto.randomUUID()}@amble.test`,
    'amble-test',
  );
  await app.callApi('setOnline', false);
  await inspectOnce('settings-signed-in', 'waiting to be sent');
  await visitSheet('Sign out', 'sign-out', 'Keep habits');
  await visitAndGoBack(
    'Delete account',
    'delete-account',
    'permanently removes',
  );
  await visitStorageProblems();
};
