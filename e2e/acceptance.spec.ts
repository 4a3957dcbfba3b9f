import { expect, LAST_RATE_DAY, test } from './support/fixtures';

test('check 01: a new account in Japan starts with zero totals in yen and dollars', async ({ app }) => {
  await app.start('Japan');
  for (const figure of ['home-spent', 'home-income', 'home-saved']) {
    await expect(app.figure(figure)).toHaveText('¥0$0.00');
  }
  await expect(app.screen).toContainText('Add your first expense');
});

test('check 02: 3,000 yen of groceries at 150 is $20.00 in the list and on Home', async ({ app }) => {
  await app.start('Japan');
  await expect(app.screen).toContainText('1 USD = 150 JPY · today');
  await app.add({ amount: '3000', category: 'Groceries' });
  await expect(app.figure('home-spent')).toHaveText('¥3,000$20.00');
  await app.openTab('Transactions');
  await expect(app.row('Groceries')).toContainText('¥3,000$20.00');
});

test('check 03: 2,000 dollars of income is stored in euros and shown under income', async ({
  app,
  request,
}) => {
  const login = await app.start('Portugal');
  await app.add({ type: 'Income', amount: '2000', currency: 'US dollar', category: 'Salary' });
  await expect(app.figure('home-income')).toHaveText('€1,800.00$2,000.00');
  await expect(app.figure('home-spent')).toHaveText('€0.00$0.00');

  await app.sync();
  const { accessToken } = await (await request.post(`${app.url}/api/auth/sign-in`, { data: login })).json();
  const pulled = await request.get(`${app.url}/api/sync/pull`, {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  const stored = (await pulled.json()).rows.find((row) => row.kind === 'transaction');
  expect(stored.fields).toMatchObject({
    localCurrency: 'EUR',
    amountLocalMinor: 180000,
    amountUsdMinor: 200000,
  });
});

test('check 09: an expense added offline is pending until the connection returns', async ({
  app,
  newDevice,
}) => {
  const login = await app.start();
  await app.setOffline(true);
  await app.add({ amount: '3000', merchant: 'Aoba Market' });
  await app.openTab('Transactions');
  await expect(app.row('Aoba Market')).toContainText('Pending');

  await app.setOffline(false);
  await expect(app.row('Aoba Market')).not.toContainText('Pending');
  const second = await newDevice();
  await second.signIn(login);
  await expect(second.row('Aoba Market')).toContainText('¥3,000$20.00');
});

test('check 10: offline, the rate says which day it is from, and amounts still convert', async ({ app }) => {
  await app.start();
  await app.setOffline(true);
  const lastDay = new Date(LAST_RATE_DAY).toLocaleDateString('en-US', {
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
  await expect(app.screen).toContainText(`1 USD = 150 JPY · Rates from ${lastDay}`);
  await app.openEditor();
  await app.fillEditor({ amount: '1500' });
  await expect(app.figure('equivalent')).toContainText('¥1,500 = $10.00');
});

test('check 12: deleting the account signs out, and signing in again starts from nothing', async ({
  app,
}) => {
  const login = await app.start();
  await app.add({ amount: '3000' });
  await app.sync();
  await app.openSetting('Delete account and data');
  await app.button('Delete account and data').click();
  await expect(app.screen).toContainText('Type DELETE in capital letters');
  await app.field('Type DELETE').fill('DELETE');
  await app.button('Delete account and data').click();

  await app.submitLogin(login);
  await expect(app.button(/^Country/)).toContainText('Choose');
  await app.pick('Country', 'Japan');
  await app.button('Start tracking').click();
  await expect(app.screen).toContainText('Add your first expense');
  await app.openTab('Transactions');
  await expect(app.figure('list-spent')).toHaveText('¥0$0.00');
});
