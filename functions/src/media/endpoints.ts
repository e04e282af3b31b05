import { onRequest, type Request } from 'firebase-functions/v2/https';
import * as yup from 'yup';
import { AppError } from 'src/domain/errors';
import { parseInput } from 'src/domain/schemas';
import { recordIdSchema } from 'src/domain/sharing';
import type { PhotoReference } from 'src/types/media';
import { auth } from '../admin';
import {
  downloadOriginal,
  removeOriginal,
  uploadOriginal,
} from './mediaRequests';

const STATUS_CODES: Record<string, number> = {
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  not_jpeg: 415,
};

const remoteKeySchema = yup.tuple([recordIdSchema, recordIdSchema]).required();

async function verifyUserId(request: Request): Promise<string> {
  const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  try {
    return (await auth.verifyIdToken(idToken)).uid;
  } catch {
    throw new AppError(
      'unauthenticated',
      'the Authorization header has no valid ID token',
      'Sign in to continue.',
    );
  }
}

function parsePhotoReference({ path }: Request): PhotoReference {
  const [groupId, id] = parseInput(remoteKeySchema, path.slice(1).split('_'));
  return { groupId, id };
}

/** Serves PUT, GET and DELETE on `/{remoteKey}`. */
export const media = onRequest(
  // A request holds up to 5 MB in memory several times over.
  { memory: '1GiB', concurrency: 20 },
  async (request, response) => {
    response.set('Cache-Control', 'no-store');
    try {
      const userId = await verifyUserId(request);
      const photo = parsePhotoReference(request);
      if (request.method === 'PUT') {
        await uploadOriginal(userId, photo, request.rawBody ?? Buffer.alloc(0));
        response.status(204).end();
      } else if (request.method === 'GET') {
        const bytes = await downloadOriginal(userId, photo);
        // `send` would add an ETag. iOS then treats an interrupted download as
        // resumable, and the file library never settles its promise.
        response.type('jpeg').end(bytes);
      } else if (request.method === 'DELETE') {
        await removeOriginal(userId, photo);
        response.status(204).end();
      } else {
        response.set('Allow', 'GET, PUT, DELETE').sendStatus(405);
      }
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
      const { code, message } = error;
      response.status(STATUS_CODES[code]).json({ code, message });
    }
  },
);
