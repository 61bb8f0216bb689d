import uniqBy from 'lodash/uniqBy';
import * as z from 'zod';
import { findDurations, type Duration } from '@domain/parsing/find-durations';
import { idSchema, timestampSchema } from '@domain/validation/field-schemas';

const MAX_TIMER_SECONDS = 72 * 3600;

const timerDefinitionSchema = z.object({
  id: z.string(),
  recipeId: idSchema,
  recipeTitle: z.string(),
  servings: z.number(),
  stepIndex: z.number(),
  durationMs: z.number(),
  alarmText: z.object({ title: z.string(), body: z.string() }),
});
export type TimerDefinition = z.infer<typeof timerDefinitionSchema>;

// A running timer stores its end time, so it stays correct while the app is suspended or closed.
const timerStateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('running'), endsAt: timestampSchema }),
  z.object({ status: z.literal('paused'), remainingMs: z.number() }),
  z.object({ status: z.literal('finished') }),
]);

export const stepTimerSchema = timerDefinitionSchema.extend({ state: timerStateSchema });
export type StepTimer = z.infer<typeof stepTimerSchema>;

/** Returns the distinct durations in `step` that a timer is offered for. */
export function listTimerDurations(step: string): Duration[] {
  return uniqBy(findDurations(step), 'seconds').filter(({ seconds }) => seconds <= MAX_TIMER_SECONDS);
}

export function createRunningTimer(definition: TimerDefinition, now: number): StepTimer {
  return { ...definition, state: { status: 'running', endsAt: now + definition.durationMs } };
}

export function getRemainingMs({ state }: StepTimer, now: number): number {
  switch (state.status) {
    case 'running':
      return Math.max(0, state.endsAt - now);
    case 'paused':
      return state.remainingMs;
    case 'finished':
      return 0;
  }
}

export function isTimerDue({ state }: StepTimer, now: number): boolean {
  return state.status === 'running' && state.endsAt <= now;
}

export function finishTimer(timer: StepTimer): StepTimer {
  return { ...timer, state: { status: 'finished' } };
}

export function pauseTimer(timer: StepTimer, now: number): StepTimer {
  const remainingMs = getRemainingMs(timer, now);
  return remainingMs === 0 ? finishTimer(timer) : { ...timer, state: { status: 'paused', remainingMs } };
}

export function resumeTimer(timer: StepTimer, now: number): StepTimer {
  return { ...timer, state: { status: 'running', endsAt: now + getRemainingMs(timer, now) } };
}
