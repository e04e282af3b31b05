import { createTestAccount } from 'dev/accounts/testAccounts';
import { loadSampleData } from 'dev/sampleData/loadSampleData';
import { copyBackupSet, readBackupSet } from 'test/support/platformBackup';
import { expect, test } from './support/fixtures';
import { enterCredentials, signIn } from './support/signIn';

test('a new Android phone restores work that never reached the server', async ({
  app: oldPhone,
  createApp,
}) => {
  const account = await createTestAccount({ isPremium: true });
  await loadSampleData(oldPhone.loadContext());
  await oldPhone.launch({ platform: 'android' });
  await signIn(oldPhone, account, 'Move to my account');
  await oldPhone.setOnline(false);
  await oldPhone.pressButton('New group');
  await oldPhone.getField('Group name').fill('Basement');
  await oldPhone.pressButton('Create group');
  await oldPhone.pressButton('Back');
  await oldPhone.pressButton('Settings');
  await oldPhone.pressButton(/^Automatic backup/);
  await expect(() =>
    expect(readBackupSet(oldPhone, 'Android 12 cloud')).toContain('Basement'),
  ).toPass();
  await expect(oldPhone.getText(/^Prepared /)).toBeVisible();
  await oldPhone.page.close();
  const newPhone = await createApp();
  copyBackupSet(oldPhone, newPhone, 'Android 12 cloud');

  await newPhone.launch({ platform: 'android' });
  await expect(
    newPhone.getText('Sign in to see your restored work'),
  ).toBeVisible();
  await newPhone.pressButton('Sign in');
  await enterCredentials(newPhone, account);
  await newPhone.pressButton('Sign in');

  await expect(newPhone.getText('Your work is back')).toBeVisible();
  await expect(newPhone.getButton(/^Basement,/)).toBeVisible();
  await newPhone.openProject();
  await expect(newPhone.getButton(/^#2 Basin trap leaks/)).toBeVisible();
});
