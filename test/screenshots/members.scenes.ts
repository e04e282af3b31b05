import { randomUUID } from 'node:crypto';
import { createTestAccount, setServerPremium } from 'dev/accounts/testAccounts';
import { adminFirestore } from 'dev/emulators/admin';
import { addProject } from 'dev/sampleData/builders';
import { setCachedPremium } from 'dev/sampleData/setCachedPremium';
import { MAX_INVITATIONS_PER_HOUR } from 'src/domain/sharing';
import { test } from 'test/e2e/support/fixtures';
import type { PreviewApp } from 'test/e2e/support/previewApp';
import {
  inviteMember,
  seedAccountWorkspace,
  SERVER_TIMEOUT,
} from 'test/e2e/support/sharing';
import { signIn } from 'test/e2e/support/signIn';
import { createMembership } from 'test/support/memberships';
import { captureState } from './captureState';

const MEMBERS = [
  { inviteEmail: 'site.manager@example.com', role: 'editor' },
  {
    inviteEmail: 'handover.and.aftercare.team@developments.example.com',
    role: 'viewer',
  },
] as const;

async function openMembers(app: PreviewApp) {
  const owner = await createTestAccount({ isPremium: true });
  const { groupId } = await seedAccountWorkspace(app, owner, addProject);
  await app.launch();
  await signIn(app, owner);
  await app.pressButton(/^Block A,/);
  await app.pressButton('Share group');
  await app.getText('Only you so far').waitFor();
  return { owner, groupId };
}

test('inviting', async ({ app }) => {
  const { owner } = await openMembers(app);
  const invitee = await createTestAccount({ isPremium: true });
  const freeUser = await createTestAccount({ isPremium: false });
  await captureState(app, 'members-owner-only');
  await inviteMember(app, invitee, 'Viewer');
  await captureState(app, 'members-pending');
  await app.pressButton('Invite');
  await captureState(app, 'members-invite');

  async function captureError(name: string, email: string, text: RegExp) {
    await app.getField('Their account e-mail').fill(email);
    await app.pressButton('Send invitation');
    await app.getText(text).waitFor(SERVER_TIMEOUT);
    await captureState(app, `members-invite-${name}`);
  }
  const unknownEmail = `site-${randomUUID().slice(0, 8)}@example.com`;
  await captureError('invalid', 'site.manager', /^Enter an e-mail/);
  await captureError('unknown', unknownEmail, /^No account/);
  await captureError('not-premium', freeUser.email, /does not have premium/);
  await captureError('self', owner.email, /your own address/);
  await captureError('duplicate', invitee.email, /already invited/);
  await adminFirestore
    .doc(`invitationLimits/${owner.userId}`)
    .set({ attemptTimes: Array(MAX_INVITATIONS_PER_HOUR).fill(Date.now()) });
  await captureError('rate-limited', unknownEmail, /in an hour/);
});

test('managing members', async ({ app }) => {
  const { owner, groupId } = await openMembers(app);
  const invitation = {
    inviteEmail: 'client@example.com',
    status: 'pending',
  } as const;
  for (const fields of [...MEMBERS, invitation]) {
    const member = createMembership({
      groupId,
      groupOwnerId: owner.userId,
      ...fields,
    });
    await adminFirestore.doc(`memberships/${member.id}`).set(member);
  }
  await app.getText('Pending invitations').waitFor();
  await captureState(app, 'members');
  await app.pressButton(/^site.manager/);
  await captureState(app, 'members-role-change');
  await app.pressButton('Remove member');
  await captureState(app, 'members-removal');
  await app.pressButton('Cancel');

  await setServerPremium(owner.userId, false);
  await app.getButton('Renew').waitFor();
  await captureState(app, 'members-lapsed');
  await setServerPremium(owner.userId, true);
  await app.getButton('Renew').waitFor({ state: 'hidden' });

  await app.setOnline(false);
  await captureState(app, 'members-offline');
  await app.pressButton('Back');
  await app.pressButton('Share group');
  await captureState(app, 'members-offline-not-loaded');
  await app.setControls({ isOnline: true });
  await app.getButton('Try again').waitFor(SERVER_TIMEOUT);
  await captureState(app, 'members-unreachable');
});

test('a group outside the account', async ({ app }) => {
  const context = app.loadContext();
  addProject(context);
  setCachedPremium(context, true);
  await app.launch();
  await app.pressButton(/^Block A,/);
  await app.pressButton('Share group');
  await captureState(app, 'members-local-group');
});
