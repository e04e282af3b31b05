import type { Credentials } from 'src/types/account';
import type { PreviewApp } from './previewApp';

export async function enterCredentials(
  app: PreviewApp,
  { email, password }: Credentials,
) {
  await app.getField('E-mail address').fill(email);
  await app.getField('Password').fill(password);
}

/**
 * Signs in from the group list and returns to it. `moveAnswer` is required
 * when a premium account signs in on a device that holds local groups.
 */
export async function signIn(
  app: PreviewApp,
  account: Credentials,
  moveAnswer?: 'Move to my account' | 'Not now',
) {
  await app.pressButton('Settings');
  await app.pressButton('Sign in');
  await enterCredentials(app, account);
  await app.pressButton('Sign in');
  if (moveAnswer) {
    await app.pressButton(moveAnswer);
  }
  await app.getButton('Sign out').waitFor();
  await app.pressButton('Back');
}

/** Signs out from the group list and returns to it. */
export async function signOut(app: PreviewApp) {
  await app.pressButton('Settings');
  await app.pressButton('Sign out');
  await app.page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await app.getButton('Create account').waitFor();
  await app.pressButton('Back');
}
