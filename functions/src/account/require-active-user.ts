import { type CallableRequest, HttpsError } from 'firebase-functions/v2/https';
import { isUserDeleted } from './deletion-marker';

/** Returns the caller's user id, or throws `unauthenticated` when `request` has no ID token. */
export function requireUserId(request: CallableRequest): string {
  if (!request.auth) throw new HttpsError('unauthenticated', 'The request has no ID token.');
  return request.auth.uid;
}

/** Like `requireUserId`, but also refuses the unexpired ID token of a deleted account. */
export async function requireActiveUser(request: CallableRequest): Promise<string> {
  const userId = requireUserId(request);
  if (await isUserDeleted(userId)) {
    throw new HttpsError('unauthenticated', 'The ID token belongs to a deleted account.');
  }
  return userId;
}
