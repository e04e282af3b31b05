import * as yup from 'yup';
import {
  invitationSchema,
  memberRoleSchema,
  recordIdSchema,
} from 'src/domain/sharing';
import { defineCallable } from '../callable';
import { createInvitation } from './createInvitation';
import { deleteOwnedGroup } from './deleteOwnedGroup';
import { handleAccept, handleDecline, handleLeave } from './memberRequests';
import { handleRemoval, handleRoleChange } from './ownerRequests';

const groupInputSchema = yup.object({ groupId: recordIdSchema });

const memberInputSchema = groupInputSchema.shape({
  // The id becomes part of a document path.
  userId: yup
    .string()
    .matches(/^[\w-]{1,128}$/)
    .required(),
});

export const inviteMember = defineCallable(
  groupInputSchema.concat(invitationSchema),
  createInvitation,
);

export const acceptInvitation = defineCallable(groupInputSchema, handleAccept);

export const declineInvitation = defineCallable(
  groupInputSchema,
  handleDecline,
);

export const leaveGroup = defineCallable(groupInputSchema, handleLeave);

export const changeMemberRole = defineCallable(
  memberInputSchema.shape({ role: memberRoleSchema }),
  handleRoleChange,
);

export const removeMember = defineCallable(memberInputSchema, handleRemoval);

export const deleteGroup = defineCallable(
  groupInputSchema,
  ({ groupId }, caller) => deleteOwnedGroup(groupId, caller.userId),
  { timeoutSeconds: 540 },
);
