import type { Scenario } from 'test/firebase/support/actors';
import { setUpRules, SIGNED_IN_ACTORS } from './rulesEnvironment';

const PRIVATE_PATHS = [
  'purchases/{userId}',
  'billingAccounts/{userId}',
  'invitationLimits/{userId}',
  'media/{groupId}/mediaChunks/photo_0',
  'groups/{groupId}/issueCounters/project',
  'groups/{groupId}/issues/issue/unknown/document',
  'unknown/{userId}',
];

function resolvePath(template: string, { groupId, userId }: Scenario) {
  return template.replace('{groupId}', groupId).replace('{userId}', userId);
}

const { describeAccess, describeServerOnlyWrites } = setUpRules(scenario =>
  Object.fromEntries(
    PRIVATE_PATHS.map(template => [
      resolvePath(template, scenario),
      { ownerId: scenario.userId, userId: scenario.userId },
    ]),
  ),
);

describe('entitlements', () => {
  describeAccess(
    'reading an own entitlement',
    SIGNED_IN_ACTORS,
    ({ firestore, userId }) => firestore.doc(`entitlements/${userId}`).get(),
  );

  describeAccess(
    "reading a colleague's entitlement",
    [],
    ({ firestore, colleague }) =>
      firestore.doc(`entitlements/${colleague.userId}`).get(),
  );

  describeAccess('listing entitlements', [], ({ firestore }) =>
    firestore.collection('entitlements').get(),
  );

  describeAccess('granting oneself premium', [], ({ firestore, userId }) =>
    firestore.doc(`entitlements/${userId}`).set({
      premium: true,
      plan: 'yearly',
      expiresAt: Date.now() * 2,
      willRenew: true,
    }),
  );

  describeServerOnlyWrites(
    'an entitlement',
    ({ userId }) => `entitlements/${userId}`,
  );
});

describe.each(PRIVATE_PATHS)('%s', template => {
  const getPath = (scenario: Scenario) => resolvePath(template, scenario);

  describeAccess('reading a document', [], actor =>
    actor.firestore.doc(getPath(actor)).get(),
  );

  describeAccess('listing own documents', [], actor =>
    actor.firestore
      .doc(getPath(actor))
      .parent.where('userId', '==', actor.userId)
      .get(),
  );

  describeServerOnlyWrites('a document', getPath);
});
