import { confirmAction } from '@presentation/base/feedback/dialog';
import { strings } from '@presentation/i18n/strings';
import { useServices } from './use-services';
import { useSession } from './use-session';
import { useSingleFlight } from './use-single-flight';

const FLUSH_TIMEOUT_MS = 1_500;

/** Returns a function that signs out, and asks first if that would lose unsent edits. */
export function useSignOut(): () => Promise<void> {
  const { account, isOnline } = useServices();
  const { repository } = useSession();

  return useSingleFlight(async () => {
    if (isOnline.getState()) await repository.flushOutbox(FLUSH_TIMEOUT_MS);
    const { pendingWriteCount } = repository.getSnapshot();
    const canSignOut =
      pendingWriteCount === 0 ||
      (await confirmAction({
        title: strings.account.unsentTitle,
        message: strings.account.describeUnsent(pendingWriteCount),
        confirmLabel: strings.account.signOutAnyway,
        cancelLabel: strings.account.staySignedIn,
        isDestructive: true,
      }));
    if (canSignOut) await account.signOut();
  });
}
