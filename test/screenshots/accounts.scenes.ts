import { createTestAccount, setServerPremium } from 'dev/accounts/testAccounts';
import { adminAuth } from 'dev/emulators/admin';
import { loadSampleData } from 'dev/sampleData/loadSampleData';
import { test } from 'test/e2e/support/fixtures';
import type { PreviewApp } from 'test/e2e/support/previewApp';
import { enterCredentials, signIn } from 'test/e2e/support/signIn';
import { captureState } from './captureState';

/** Leaves matching requests unanswered, so that a progress state stays. */
function suspendRequests(app: PreviewApp, urlPattern: RegExp) {
  return app.page.route(urlPattern, () => {});
}

test('signed out', async ({ app }) => {
  await app.launch();
  await app.pressButton('Settings');
  await captureState(app, 'settings-signed-out');

  await app.pressButton('Create account');
  await captureState(app, 'create-account');
  await enterCredentials(app, { email: 'site@example', password: 'short' });
  await app.pressButton('Create account');
  await captureState(app, 'create-account-invalid');

  await app.pressButton('Sign in');
  await enterCredentials(app, {
    email: 'site@example.com',
    password: 'wrong-password',
  });
  await captureState(app, 'sign-in');
  await app.pressButton('Sign in');
  await app.getText(/don’t match/).waitFor();
  await captureState(app, 'sign-in-error');
  await app.pressButton('Forgot password?');
  await captureState(app, 'sign-in-reset-sheet');
  await app.pressButton('Send link');
  await app.getText('Check your inbox').waitFor();
  await captureState(app, 'sign-in-reset-sent');
});

test('plans', async ({ app }) => {
  const account = await createTestAccount({
    isPremium: false,
    isEmailVerified: false,
  });
  await app.launch();
  await signIn(app, account);
  await app.pressButton('Settings');
  await captureState(app, 'settings-unverified');
  await app.pressButton('Verify');
  await captureState(app, 'settings-verify-sheet');

  await adminAuth.updateUser(account.userId, { emailVerified: true });
  await app.setControls({ isForeground: false });
  await app.setControls({ isForeground: true });
  await app.getButton('Sign out').waitFor();
  await captureState(app, 'settings-free');

  await setServerPremium(account.userId, true);
  await app.getText(/^Yearly/).waitFor();
  await captureState(app, 'settings-premium');
  await setServerPremium(account.userId, false);
  await app.getText(/^Premium ended/).waitFor();
  await captureState(app, 'settings-lapsed');
  await app.getText('Version').scrollIntoViewIfNeeded();
  await captureState(app, 'settings-end');
  await app.pressButton('Delete account');
  await app.getText(/^Only what this device has now/).waitFor();
  await captureState(app, 'delete-account-lapsed');
});

test('workspace move', async ({ app }) => {
  const account = await createTestAccount({ isPremium: true });
  await loadSampleData(app.loadContext());
  await app.launch();
  await signIn(app, account, 'Not now');
  await app.pressButton('Settings');
  await captureState(app, 'settings-move-available');
  await app.pressButton(/^Move 1 group/);
  await captureState(app, 'move-question');

  await app.setControls({ isDiskFull: true });
  await app.pressButton('Move to my account');
  await captureState(app, 'move-failed');
  await app.setControls({ isDiskFull: false });
  await suspendRequests(app, /copyFile$/);
  await app.pressButton('Try again');
  await captureState(app, 'move-progress');
});

test('leaving an account', async ({ app }) => {
  const account = await createTestAccount({ isPremium: true });
  await loadSampleData(app.loadContext());
  await app.launch({ mediaBehavior: 'failing' });
  await signIn(app, account, 'Move to my account');
  await app.pressButton('Settings');
  await app.pressButton('Sign out');
  await captureState(app, 'settings-sign-out');
  await app.pressButton('Cancel');

  await app.pressButton('Delete account');
  await captureState(app, 'delete-account');
  await app.getOption(/^Delete my groups too/).click();
  await app.pressButton('Delete account');
  await app.getField('Password').fill('wrong-password');
  await captureState(app, 'delete-account-password');
  await app.pressButton('Delete for good');
  await app.getText(/password isn’t right/).waitFor();
  await captureState(app, 'delete-account-error');
  await suspendRequests(app, /deleteAccount$/);
  await app.getField('Password').fill(account.password);
  await app.pressButton('Delete for good');
  await app.getText('Deleting your account…').waitFor();
  await captureState(app, 'delete-account-progress');

  await adminAuth.deleteUser(account.userId);
  await app.launch();
  await app.getButton('Get it back').waitFor();
  await captureState(app, 'groups-session-ended');
  await app.pressButton('Get it back');
  await captureState(app, 'settings-session-ended');
  await app.pressButton(/^Recover your groups/);
  await captureState(app, 'settings-recover-groups');
  await app.pressButton('Cancel');
  await app.pressButton(/^Remove your groups/);
  await captureState(app, 'settings-remove-groups');
});
