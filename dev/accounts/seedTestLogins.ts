// Creates the test logins in the running emulators, which start empty.
import {
  createTestAccount,
  setServerPremium,
  TEST_PASSWORD,
} from './testAccounts';

const TEST_LOGINS = [
  { email: 'free@example.com', plan: 'free' },
  { email: 'inspector@example.com', plan: 'premium' },
  { email: 'colleague@example.com', plan: 'premium' },
  { email: 'lapsed@example.com', plan: 'lapsed' },
] as const;

async function main(): Promise<void> {
  console.log(`Test logins, all with the password ${TEST_PASSWORD}`);
  for (const { email, plan } of TEST_LOGINS) {
    const { userId } = await createTestAccount({
      email,
      isPremium: plan === 'premium',
    });
    if (plan === 'lapsed') {
      await setServerPremium(userId, false);
    }
    console.log(`  ${email.padEnd(24)}${plan}`);
  }
}

main();
