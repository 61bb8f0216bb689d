import { putRow } from '@domain/household/row-change';
import { PROFILE_ID, type ProfileSettings } from '@domain/profile/profile';
import { useCommit } from '@presentation/base/hooks/use-commit';
import { useSession } from '@presentation/base/hooks/use-session';

export function useSaveProfile(): (settings: ProfileSettings) => Promise<boolean> {
  const { repository } = useSession();
  const commitChanges = useCommit();

  return (settings) => {
    const createdAt = repository.getSnapshot().profile[0]?.createdAt ?? repository.getCurrentTime();
    return commitChanges([putRow('profile', { ...settings, id: PROFILE_ID, createdAt })]);
  };
}
