import { createAccountStore } from '@application/session/account-store';
import { openSession } from '@application/session/session';

jest.mock('@application/session/session', () => ({ openSession: jest.fn() }));

async function createSignedInAccount() {
  const session = {
    repository: { close: jest.fn(), eraseDeviceData: jest.fn() },
    timers: { cancelAlarms: jest.fn() },
  };
  openSession.mockResolvedValue(session);
  const auth = { observeUser: jest.fn(), signOut: jest.fn() };
  const account = createAccountStore({ auth });
  const [emitUser] = auth.observeUser.mock.lastCall;
  emitUser({ id: 'user' });
  await new Promise(setImmediate);
  return { account, session, emitUser };
}

it('cancels alarms at sign-out', async () => {
  const { account, session } = await createSignedInAccount();
  await account.signOut();
  expect(session.timers.cancelAlarms).toHaveBeenCalledTimes(1);
});

it('cancels alarms when the login expires', async () => {
  const { session, emitUser } = await createSignedInAccount();
  emitUser(null);
  expect(session.timers.cancelAlarms).toHaveBeenCalledTimes(1);
});
