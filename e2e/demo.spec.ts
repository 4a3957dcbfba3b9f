import { startDemo } from './support/demo';
import { day, expect, test } from './support/fixtures';

test('the demo prints a sign-in to two years of transactions', async ({ newDevice }) => {
  const demo = await startDemo();
  try {
    const app = await newDevice(demo.url);
    await app.signIn(demo.login);
    await expect(app.figure('home-income')).toContainText(/\$[\d,]{5}/);
    await app.openTab('Transactions');
    await app.field('Search all months').fill('Nakano Housing');
    await expect(app.screen).toContainText(/2[34] results/);

    await app.field('Search all months').fill('a');
    await expect(app.screen).toContainText(/\d{3} results/);
    await app.rows.first().hover();
    // The account's first transactions are many pages of rows away.
    const firstYear = day(-715).slice(0, 4);
    await expect(async () => {
      await app.page.mouse.wheel(0, 50_000);
      expect(await app.screen.innerText()).toMatch(new RegExp(`, ${firstYear}\\b`));
      await expect(app.rows.first()).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [100], timeout: 45_000 });
  } finally {
    await demo.stop();
  }
});
