import * as yup from 'yup';
import type { InvitationFields, MemberRole } from 'src/types/sharing';
import { emailSchema } from './schemas';

export const MEMBER_ROLES: readonly MemberRole[] = ['viewer', 'editor'];

export const ROLE_DESCRIPTIONS: Record<MemberRole, string> = {
  viewer: 'Can browse, filter and make reports',
  editor: 'Can add and change issues and projects',
};

/** Counts failed look-ups too, which reveal whether an address has an account. */
export const MAX_INVITATIONS_PER_HOUR = 30;

export const recordIdSchema = yup.string().uuid().required();

export const memberRoleSchema = yup
  .string<MemberRole>()
  .oneOf(MEMBER_ROLES)
  .required();

export const invitationSchema: yup.ObjectSchema<InvitationFields> = yup.object({
  email: emailSchema.required('Enter their e-mail address.'),
  role: memberRoleSchema,
});

export function getMembershipId(groupId: string, userId: string): string {
  return `${groupId}_${userId}`;
}

/** "a viewer" or "an editor" */
export function formatRole(role: MemberRole): string {
  return role === 'editor' ? 'an editor' : 'a viewer';
}
