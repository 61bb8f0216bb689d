import { createStore } from 'zustand/vanilla';
import type { AppAdapters } from '@application/app-adapters';
import { openProgressStore, type ProgressStore } from '@application/cooking/progress-store';
import { openTimersStore, type TimersStore } from '@application/cooking/timers-store';
import { createHouseholdStore } from '@application/household/household-store';
import { openMealsStore, type MealsStore } from '@application/meals/meals-store';
import { openRecipeDraftsStore, type RecipeDraftsStore } from '@application/recipe-form/recipe-drafts-store';
import { openReviewStore, type ReviewStore } from '@application/scan/review-store';
import { openPersistedStore, type ReadonlyStore } from '@application/storage/persisted-store';
import type { User } from '@domain/account/auth-service';
import type { SyncProblem } from '@domain/household/household-repository';
import type { SessionScope } from './session-scope';

export type BackgroundProblem = SyncProblem | { type: 'draft-failed' };

/** All state of one signed-in user. It is discarded as a whole at sign-out. */
export interface Session extends SessionScope {
  /** Background failures that the user has not dismissed yet. */
  problems: ReadonlyStore<readonly BackgroundProblem[]>;
  dismissProblems(): void;
  meals: MealsStore;
  review: ReviewStore;
  recipeDrafts: RecipeDraftsStore;
  cookingProgress: ProgressStore;
  timers: TimersStore;
}

export async function openSession(user: User, adapters: AppAdapters): Promise<Session> {
  const repository = await adapters.openRepository(user.id);

  const problems = createStore<readonly BackgroundProblem[]>(() => []);
  const reportProblem = (problem: BackgroundProblem): void =>
    problems.setState([...problems.getState(), problem], true);
  repository.observeProblems(reportProblem);

  const scope: SessionScope = {
    user,
    adapters,
    repository,
    household: createHouseholdStore(repository),
    openDraft: (key, schema) =>
      openPersistedStore({
        storage: repository.drafts,
        key,
        schema,
        onError: () => reportProblem({ type: 'draft-failed' }),
      }),
  };

  return {
    ...scope,
    problems,
    dismissProblems: () => problems.setState([], true),
    meals: await openMealsStore(scope),
    review: await openReviewStore(scope),
    recipeDrafts: await openRecipeDraftsStore(scope),
    cookingProgress: await openProgressStore(scope),
    timers: await openTimersStore(scope),
  };
}
