import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '@application/storage/persisted-store';
import { createSuccess, type Result } from '@core/result';
import type {
  CommitFailure,
  HouseholdRepository,
  HouseholdSnapshot,
} from '@domain/household/household-repository';
import type { RowChange } from '@domain/household/row-change';
import { createUndoChanges } from '@domain/household/undo-changes';

type UndoCommit = () => Promise<Result<void, CommitFailure>>;

export interface HouseholdStore extends ReadonlyStore<HouseholdSnapshot> {
  /** Applies one user action atomically, and returns the function that reverts it. */
  commitChanges(changes: readonly RowChange[]): Promise<Result<UndoCommit, CommitFailure>>;
}

export function createHouseholdStore(repository: HouseholdRepository): HouseholdStore {
  const store = createStore(() => repository.getSnapshot());
  repository.observeSnapshot((snapshot) => store.setState(snapshot, true));

  async function commitChanges(changes: readonly RowChange[]): Promise<Result<UndoCommit, CommitFailure>> {
    const before = repository.getSnapshot();
    const pendingCommit = repository.commitChanges(changes);
    const after = repository.getSnapshot();

    const result = await pendingCommit;
    if (!result.ok) return result;
    return createSuccess(() =>
      repository.commitChanges(
        createUndoChanges(changes, { before, after, current: repository.getSnapshot() }),
      ),
    );
  }

  return { ...store, commitChanges };
}
