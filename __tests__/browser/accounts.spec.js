import { TODAY, createAppDriver, expect, test } from './support/appDriver';

const PASSWORD = 'amble-test';

const submitCredentials = async (app, action, email, password = PASSWORD) => {
  await app.showTab('Settings');
  await app.pressButton(action);
  await app.fillField('Email', email);
  await app.fillField('Password', password);
  await app.pressButton(action);
};

const expectStatus = (app, status) =>
  expect(app.getByTestId('sync-status')).toContainText(status, {
    timeout: 60000,
  });

let email;

test.beforeEach(async ({ app }) => {
  email = `${crypto.randomUUID()}@amble.test`;
  await app.open();
  await app.addHabit('Read');
  await app.addHabit('Walk');
  await submitCredentials(app, 'Create account', email);
  await expectStatus(app, 'synced');
});

test.describe('with a tablet on the same account', () => {
  let tablet;

  test.beforeEach(async ({ app, browser }) => {
    tablet = createAppDriver(
      await browser.newPage({ viewport: { width: 1024, height: 768 } }),
    );
    await tablet.open();
    await submitCredentials(tablet, 'Sign in', email);
    await expectStatus(tablet, 'synced');
    await tablet.showTab('Today');
    await app.showTab('Today');
  });

  test.afterEach(() => tablet.page.close());

  test('days toggled offline reach it after offline, syncing and synced', async ({
    app,
    page,
  }) => {
    await app.callApi('setOnline', false);
    await app.getDot('Read').click();
    await app.getDot('Read', '2026-06-15').click();
    await app.showTab('Settings');
    await expect(app.getByText('2 changes are waiting')).toBeVisible();
    await app.getByTestId('sync-status').evaluate(element => {
      window.statuses = [element.textContent];
      new MutationObserver(() =>
        window.statuses.push(element.textContent),
      ).observe(element, {
        characterData: true,
        childList: true,
        subtree: true,
      });
    });
    await app.callApi('setOnline', true);
    await expectStatus(app, 'synced');
    expect(await page.evaluate(() => window.statuses)).toEqual([
      'You’re offline',
      'Now syncing',
      'All synced',
    ]);
    await expect(tablet.getDot('Read', TODAY)).toBeChecked();
    await expect(tablet.getDot('Read', '2026-06-15')).toBeChecked();
  });

  test('reordering the phone leaves its order', async ({ app }) => {
    await app.dragCard('Read', 'Walk');
    await expect(app.getByTestId('habit-name')).toHaveText(['Walk', 'Read']);
    await app.getDot('Walk').click();
    await expect(tablet.getDot('Walk')).toBeChecked();
    await expect(tablet.getByTestId('habit-name')).toHaveText(['Read', 'Walk']);
  });
});

test('the sign-in survives a reload', async ({ app }) => {
  await app.reload();
  await app.showTab('Settings');
  await expectStatus(app, 'synced');
});

test('signing out can remove the habits from the device', async ({ app }) => {
  await app.pressButton('Sign out');
  await app.pressButton('Remove them from this device');
  await expectStatus(app, 'On this device only');
  await app.showTab('Today');
  await expect(app.getByText('No habits yet')).toBeVisible();
});

test('a wrong password is explained', async ({ app, page }) => {
  await app.callApi('signOut');
  await submitCredentials(app, 'Sign in', email, 'something else');
  await expect(page.getByRole('alert')).toContainText('don’t match');
});

test('signing in without a connection is explained', async ({ app, page }) => {
  await app.callApi('signOut');
  await app.callApi('setOnline', false);
  await submitCredentials(app, 'Sign in', email);
  await expect(page.getByRole('alert')).toContainText('can’t reach the server');
});

test('deleting the account keeps the habits under no account', async ({
  app,
}) => {
  await app.pressButton('Delete account');
  await app.fillField('Password', PASSWORD);
  await app.pressButton('Delete account');
  await expectStatus(app, 'On this device only');
  expect((await app.callApi('exportData')).habits).toMatchObject([
    { userId: null },
    { userId: null },
  ]);
});
