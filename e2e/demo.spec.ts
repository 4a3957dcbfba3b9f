import { startDemo } from './support/demo';
import { expect, test } from './support/fixtures';

test('the demo prints a sign-in to two years of transactions', async ({ newDevice }) => {
  const demo = await startDemo();
  try {
    const app = await newDevice(demo.url);
    await app.signIn(demo.login);
    await expect(app.figure('home-income')).toContainText(/\$[\d,]{5}/);
    await app.openTab('Transactions');
    await app.field('Search all months').fill('Nakano Housing');
    await expect(app.screen).toContainText(/2[45] results/);

    await app.field('Search all months').fill('a');
    await expect(app.screen).toContainText(/\d{3} results/);
    // Well past the first page of rows.
    await expect(async () => {
      await app.figure('transaction-list').evaluate((list) => list.scrollBy(0, 3000));
      expect(await app.figure('transaction-list').evaluate((list) => list.scrollTop)).toBeGreaterThan(20_000);
    }).toPass({ intervals: [50], timeout: 30_000 });
    await expect(app.rows.first()).toBeVisible();
  } finally {
    await demo.stop();
  }
});
