import { expect, LAST_RATE_DAY, test } from './support/fixtures';

test('a new account has not enough data for charts, and an empty report', async ({ app }) => {
  await app.start();
  await app.add({ amount: '3000' });
  await app.openTab('Insights');
  await expect(app.screen).toContainText('Not enough data yet');
  await app.button('Reports').click();
  await app.choice('Year').click();
  await app.button('Previous year').click();
  await expect(app.figure('report-saved')).toHaveText('¥0$0.00');
});

test('offline, insights split a change into you and the rate, and a slice or a bar opens its transactions', async ({
  ownServer,
  newDevice,
}) => {
  const server = await ownServer({
    '2026-02-02': { JPY: 150 },
    '2026-03-02': { JPY: 125 },
    [LAST_RATE_DAY]: { JPY: 150 },
  });
  const app = await newDevice(server.url);
  await app.start();
  await app.installed();
  await app.setOffline(true);
  await app.page.reload();
  await app.add({ amount: '150000', category: 'Rent', date: '2026-02-02' });
  await app.add({ amount: '150000', category: 'Rent', merchant: 'Landlord', date: '2026-03-02' });
  await app.add({ amount: '15000', category: 'Dining', merchant: '<b>x</b>', date: '2026-03-02' });

  await app.openTab('Insights');
  await expect(app.screen).toContainText('You spent nothing');
  await app.pick('Month', 'March 2026');
  await expect(app.figure('from-spending')).toHaveText('+$100.00');
  await expect(app.figure('from-rate')).toHaveText('+$220.00');
  await expect(app.screen).toContainText('You logged no income');
  await expect(app.figure('chart').nth(1)).toContainText('¥165K');
  await expect(app.screen).not.toContainText(/NaN|Infinity|undefined/);

  // Dining is the last 9% of the ring, just left of the top.
  await app.figure('donut').tap({ position: { x: 90, y: 18 } });
  await expect(app.rows).toHaveText([/<b>x<\/b>/]);
  await app.openTab('Insights');
  await app.button(/^February 2026: spent/).tap();
  await expect(app.figure('list-spent')).toHaveText('¥150,000$1,000.00');
  await app.openTab('Insights');
  await app.button(/^Landlord/).tap();
  await expect(app.rows).toHaveText([/Landlord/]);
});
