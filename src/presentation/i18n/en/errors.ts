import type { BackgroundProblem } from '@application/session/session';
import type { RequestFailure } from '@core/request-failure';
import type { CollectionName } from '@domain/household/collections';
import type { CommitFailure } from '@domain/household/household-repository';
import type { QuantityProblem } from '@domain/parsing/parse-quantity';
import { LIMITS } from '@domain/validation/limits';
import { formatCount, formatNumber } from './format-count';

const COLLECTION_NAMES: Record<CollectionName, string> = {
  profile: 'kitchen profile',
  inventory: 'kitchen',
  recipes: 'recipes',
  favorites: 'favorites',
  plan: 'plan',
  shopping: 'shopping list',
};

const STORAGE_FULL = "This device's storage is full or unavailable. Free up some space and try again.";

function describeCommitFailure(failure: CommitFailure): string {
  switch (failure.type) {
    case 'storage-failed':
      return `Not saved. ${STORAGE_FULL}`;
    case 'invalid-row':
      return `Not saved. A name or amount is too large for your ${COLLECTION_NAMES[failure.collection]}.`;
    case 'row-limit':
      return `Not saved. Your ${COLLECTION_NAMES[failure.collection]} can hold up to ${formatCount(failure.limit, 'entry', 'entries')}. Delete some first.`;
  }
}

function describeProblem(problem: BackgroundProblem): string {
  switch (problem.type) {
    case 'storage-failed':
      return STORAGE_FULL;
    case 'draft-failed':
      return "Unfinished work couldn't be kept on this device. Finish it before you close the app.";
    case 'corrupt-row':
      return problem.collection
        ? `An entry in your ${COLLECTION_NAMES[problem.collection]} was damaged and is being restored from your account. Everything else is fine.`
        : 'A recent change on this device was damaged and may be missing. Everything else is fine.';
    case 'write-refused':
      return `The server didn't accept a change to ${problem.rowLabel ? `“${problem.rowLabel}” in ` : ''}your ${COLLECTION_NAMES[problem.collection]}, so it was undone.`;
  }
}

export const errors = {
  describeCommitFailure,
  describeProblem,
  problemsTitle: 'Something needs your attention',
  crashTitle: 'Something went wrong here',
  crashMessage: 'Your kitchen, recipes and lists are safe.',
  openFailedTitle: "Couldn't open your kitchen",
  openFailedMessage:
    "Rummage couldn't read what is saved on this device. Nothing was changed. If this keeps happening, update the app.",
  missingSettingsTitle: 'This build is missing its settings',
  describeMissingSettings: (names: readonly string[]): string =>
    `Set these and build again:\n${names.join('\n')}`,
  requests: {
    timeout: { title: 'That took too long', message: 'There was no answer within 30 seconds.' },
    unavailable: { title: "Couldn't reach Rummage", message: 'Check your connection.' },
    unauthenticated: {
      title: 'Your sign-in has expired',
      message: 'Sign out in Settings, then sign in again.',
    },
    'invalid-request': { title: "That didn't go through", message: "Rummage couldn't use what was sent." },
    unreadable: { title: "Couldn't read results", message: 'Something went wrong on our side.' },
  } satisfies Record<RequestFailure, { title: string; message: string }>,
  name: {
    required: 'Enter a name',
    'too-long': `Use ${LIMITS.nameLength} characters or fewer`,
  },
  quantity: {
    'not-a-number': 'Enter a number, like 2, 0.5 or 1/4',
    'not-positive': 'Enter more than 0',
    'too-large': `Enter ${formatNumber(LIMITS.quantity)} or less`,
  } satisfies Record<QuantityProblem, string>,
};
