import { formatCountdown } from '@domain/cooking/format-countdown';
import type { TimerDefinition } from '@domain/cooking/step-timer';
import { strings } from '@presentation/i18n/strings';

type TimerAction = keyof typeof strings.cooking.timerActions;

/** Returns an accessible name such as "Pause 5:00 timer for step 2". */
export function describeTimerAction(action: TimerAction, { durationMs, stepIndex }: TimerDefinition): string {
  const { cooking } = strings;
  return cooking.describeTimerAction(
    cooking.timerActions[action],
    formatCountdown(durationMs / 1000),
    stepIndex,
  );
}
