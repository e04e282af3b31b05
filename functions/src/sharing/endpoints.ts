import * as yup from 'yup';
import { recordIdSchema } from 'src/domain/sharing';
import { defineCallable } from '../callable';
import { deleteOwnedGroup } from './deleteOwnedGroup';

const groupInputSchema = yup.object({ groupId: recordIdSchema });

export const deleteGroup = defineCallable(
  groupInputSchema,
  ({ groupId }, caller) => deleteOwnedGroup(groupId, caller.userId),
  { timeoutSeconds: 540 },
);
