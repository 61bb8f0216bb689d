import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../../dev/emulator-settings';
import type { TestUser } from './test-user';

const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/us-central1`;

/**
 * Calls the callable `name` as `user`, or without a token when `user` is null. An error response rejects
 * with an Error whose `code` is the callable error code, such as "invalid-argument".
 */
export async function callFunction<Response = unknown>(
  name: string,
  data: unknown,
  user: Pick<TestUser, 'idToken'> | null,
  baseUrl = FUNCTIONS_URL,
): Promise<Response> {
  const response = await fetch(`${baseUrl}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(user && { Authorization: `Bearer ${user.idToken}` }) },
    body: JSON.stringify({ data }),
  });
  if (!response.headers.get('Content-Type')?.includes('json')) {
    throw new Error(`${name} responded with HTTP ${response.status}: ${await response.text()}`);
  }
  const { result, error } = await response.json();
  if (error) {
    throw Object.assign(new Error(error.message), { code: error.status.toLowerCase().replaceAll('_', '-') });
  }
  return result;
}
