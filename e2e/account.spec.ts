import { newLogin } from './support/app';
import { expect, test } from './support/fixtures';

test('sign-in and sign-up say what is wrong, and keep what was typed', async ({ app, request }) => {
  const login = newLogin();
  await request.post(`${app.url}/api/auth/sign-up`, { data: login });
  await app.page.goto(app.url);
  await app.submitLogin({ ...login, password: 'not the password' });
  await expect(app.screen.getByRole('alert')).toContainText(/password/i);

  await app.choice('Sign up').click();
  await app.submitLogin({ email: 'nobody', password: 'short' }, 'Create account');
  await expect(app.screen.getByRole('alert')).toHaveText([/email address/, /at least 8/]);
  await app.submitLogin(login, 'Create account');
  await expect(app.screen.getByRole('alert')).toContainText(/already/);

  await app.choice('Sign in').click();
  await app.setOffline(true);
  await app.button('Sign in').click();
  await expect(app.screen).toContainText("Can't sign in, retry");
  await app.setOffline(false);
  await app.button('Sign in').click();
  await expect(app.screen).toContainText('Where do you live?');
});

test('signing out warns about unsent changes, and leaves nothing for the next user', async ({ app }) => {
  await app.start();
  await app.sync();
  await app.openTab('Transactions');
  await app.setOffline(true);
  await app.add({ amount: '3000', merchant: 'Private Clinic' });
  await app.openSetting('Sign out');
  await expect(app.dialog).toContainText('1 change not synced');
  await app.answer('Sign out anyway');
  await app.setOffline(false);

  await app.choice('Sign up').click();
  await app.submitLogin(newLogin(), 'Create account');
  await app.pick('Country', 'Spain');
  await app.button('Start tracking').click();
  await expect(app.screen).toContainText('Add your first expense');
  await app.openEditor();
  await expect(app.page.locator('body')).not.toContainText('Private Clinic');
});

test('a deleted account is wiped from its other devices', async ({ app, newDevice }) => {
  const login = await app.start();
  await app.sync();
  const second = await newDevice();
  await second.signIn(login);
  await app.openSetting('Delete account and data');
  await app.field('Type DELETE').fill('DELETE');
  await app.button('Delete account and data').click();
  await expect(app.button('Sign in')).toBeVisible();

  await second.page.reload();
  await expect(second.button('Sign in')).toBeVisible();
});
