import type { Unsubscribe } from '@core/unsubscribe';
import type { SyncProblem } from '@domain/household/household-repository';

type ProblemListener = (problem: SyncProblem) => void;

interface ProblemReporter {
  reportProblem: ProblemListener;
  observeProblems: (listener: ProblemListener) => Unsubscribe;
}

/** Problems that are reported while there is no listener are buffered for the next one. */
export function createProblemReporter(): ProblemReporter {
  const listeners = new Set<ProblemListener>();
  const bufferedProblems: SyncProblem[] = [];
  return {
    reportProblem: (problem) => {
      if (listeners.size === 0) bufferedProblems.push(problem);
      for (const listener of listeners) listener(problem);
    },
    observeProblems: (listener) => {
      listeners.add(listener);
      for (const problem of bufferedProblems.splice(0)) listener(problem);
      return () => listeners.delete(listener);
    },
  };
}
