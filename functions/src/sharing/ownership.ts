import { AppError } from 'src/domain/errors';

export function createNotOwnerError(groupId: string, userId: string): AppError {
  return new AppError(
    'forbidden',
    `userId=${userId} does not own groupId=${groupId}`,
    'Only the owner of the group can do this.',
  );
}
