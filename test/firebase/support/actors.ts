import { randomUUID } from 'node:crypto';
import { DAY_MS } from 'src/domain/durations';
import type { Membership } from 'src/types/sharing';
import type { GroupDocument } from 'src/types/sync';
import { createMembership } from 'test/support/memberships';

const ENTITLEMENTS = {
  premium: { premium: true, expiresAt: Date.now() + DAY_MS },
  // As after a refund.
  lapsed: { premium: false, expiresAt: Date.now() + DAY_MS },
  // As before the store has reported the expiry.
  expired: { premium: true, expiresAt: Date.now() - DAY_MS },
  free: undefined,
};

interface Actor {
  isOwner?: boolean;
  membership?: Partial<Membership>;
  plan?: keyof typeof ENTITLEMENTS;
  ownerPlan?: keyof typeof ENTITLEMENTS;
  isGroupDeleted?: boolean;
}

const EDITOR = { membership: { role: 'editor' } } as const;

/** Each relation of a user to a group. The default plan is premium. */
const ACTORS = {
  signedOut: {},
  stranger: {},
  freeStranger: { plan: 'free' },
  pending: { membership: { role: 'editor', status: 'pending' } },
  viewer: { membership: { role: 'viewer' } },
  editor: EDITOR,
  owner: { isOwner: true },
  revoked: { membership: { role: 'editor', status: 'revoked' } },
  lapsedEditor: { ...EDITOR, plan: 'lapsed' },
  expiredEditor: { ...EDITOR, plan: 'expired' },
  lapsedOwner: { isOwner: true, plan: 'lapsed' },
  editorOfLapsedOwner: { ...EDITOR, ownerPlan: 'expired' },
  ownerOfDeletedGroup: { isOwner: true, isGroupDeleted: true },
  // As when a deletion is interrupted before it revokes the members.
  editorOfDeletedGroup: { ...EDITOR, isGroupDeleted: true },
} satisfies Record<string, Actor>;

export type ActorName = keyof typeof ACTORS;

export const ACTOR_NAMES = Object.keys(ACTORS) as ActorName[];

/** Returns an `it.each` row for every actor. */
export function listOutcomes<Outcome>(
  defaultOutcome: Outcome,
  outcomes: Partial<Record<ActorName, Outcome>>,
) {
  return ACTOR_NAMES.map((name): [ActorName, Outcome] => [
    name,
    outcomes[name] ?? defaultOutcome,
  ]);
}

export function createGroupDocument(
  ownerId: string,
  overrides: Partial<GroupDocument> = {},
): GroupDocument {
  return {
    id: randomUUID(),
    ownerId,
    name: 'Block A',
    createdAt: 1000,
    updatedAt: 1000,
    deleted: false,
    editedAt: { name: 1000.5 },
    ...overrides,
  };
}

/**
 * Describes a new group in which `user` is the named actor and `colleague` is
 * an accepted viewer. In `documents`, undefined stands for an absent document.
 */
export function createScenario(
  actorName: ActorName,
  user = { userId: `${actorName}-${randomUUID()}`, email: 'site@example.com' },
) {
  const actor: Actor = ACTORS[actorName];
  const { userId, email } = user;
  const ownerId = actor.isOwner ? userId : randomUUID();
  const group = createGroupDocument(
    ownerId,
    actor.isGroupDeleted ? { name: '', deleted: true } : {},
  );
  const groupFields = { groupId: group.id, groupOwnerId: ownerId };
  const colleague = createMembership(groupFields);
  const membership = createMembership({
    ...groupFields,
    ...actor.membership,
    userId,
    inviteEmail: email,
  });
  const documents: Record<string, object | undefined> = {
    [`groups/${group.id}`]: group,
    [`entitlements/${ownerId}`]: ENTITLEMENTS[actor.ownerPlan ?? 'premium'],
    [`entitlements/${userId}`]: ENTITLEMENTS[actor.plan ?? 'premium'],
    [`entitlements/${colleague.userId}`]: ENTITLEMENTS.premium,
    [`memberships/${colleague.id}`]: colleague,
    [`memberships/${membership.id}`]: actor.membership && membership,
  };
  return { userId, groupId: group.id, group, membership, colleague, documents };
}

export type Scenario = ReturnType<typeof createScenario>;
