import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatCountdown } from '@domain/cooking/format-countdown';
import type { TimerDefinition } from '@domain/cooking/step-timer';
import type { Duration } from '@domain/parsing/find-durations';
import type { Recipe } from '@domain/recipe/recipe';
import { useSession } from '@presentation/base/hooks/use-session';
import { Chip, ChipRow } from '@presentation/base/widgets/chip';
import { strings } from '@presentation/i18n/strings';
import { describeTimerAction } from './describe-timer-action';
import { TimerControls } from './timer-controls';

interface InlineTimerProps {
  recipe: Recipe;
  stepIndex: number;
  duration: Duration;
}

function createTimerDefinition({ recipe, stepIndex, duration }: InlineTimerProps): TimerDefinition {
  return {
    id: `${recipe.id}-${stepIndex}-${duration.seconds}`,
    recipeId: recipe.id,
    recipeTitle: recipe.title,
    servings: recipe.servings,
    stepIndex,
    durationMs: duration.seconds * 1000,
    alarmText: {
      title: strings.cooking.timeUp,
      body: strings.cooking.describeAlarm(recipe.title, stepIndex, duration.label),
    },
  };
}

/** The start button for one duration of a step, or that timer's controls once it is started. */
export function InlineTimer(props: InlineTimerProps): ReactElement {
  const { timers } = useSession();
  const definition = createTimerDefinition(props);
  const timer = useStore(timers.list, (list) => list?.find(({ id }) => id === definition.id));

  if (timer) return <TimerControls timer={timer} />;
  return (
    <ChipRow>
      <Chip
        label={strings.cooking.describeStart(formatCountdown(props.duration.seconds))}
        accessibilityLabel={describeTimerAction('start', definition)}
        icon="play"
        onPress={() => timers.startTimer(definition)}
      />
    </ChipRow>
  );
}
