import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Vibration } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { StepTimer } from '@domain/cooking/step-timer';
import { showDialog } from '@presentation/base/feedback/dialog';
import { useSession } from '@presentation/base/hooks/use-session';
import { strings } from '@presentation/i18n/strings';

const POLL_INTERVAL_MS = 500;
const VIBRATION_DURATION_MS = 800;

const ACKNOWLEDGE_CHOICE = { label: strings.cooking.acknowledge, value: 'acknowledge' } as const;
const OPEN_CHOICE = { label: strings.cooking.backToCooking, value: 'open', variant: 'outline' } as const;

/** Shows a dialog over any screen when a timer finishes. Call it once, from a screen that stays mounted. */
export function useTimerAlerts(): void {
  const navigation = useNavigation();
  const { timers } = useSession();
  const hasRunningTimer = useStore(timers.list, (list) =>
    (list ?? []).some(({ state }) => state.status === 'running'),
  );
  const finishedTimers = useStore(
    timers.list,
    useShallow((list) => (list ?? []).filter(({ state }) => state.status === 'finished')),
  );

  useEffect(() => {
    if (!hasRunningTimer) return;
    const interval = setInterval(timers.finishDueTimers, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [hasRunningTimer, timers]);

  const isCookScreenOpen = useEffectEvent(() => navigation.getState()?.routes.at(-1)?.name === 'Cook');
  const openCookScreen = useEffectEvent(({ recipeId, servings }: StepTimer) =>
    navigation.navigate('Cook', { recipeId, servings }),
  );

  useEffect(() => {
    const [firstTimer] = finishedTimers;
    if (!firstTimer) return;
    let isSuperseded = false;

    Vibration.vibrate(VIBRATION_DURATION_MS);
    void showDialog<'acknowledge' | 'open'>({
      title: strings.cooking.timeUp,
      message: finishedTimers.map(({ alarmText }) => alarmText.body).join('\n'),
      choices: isCookScreenOpen() ? [ACKNOWLEDGE_CHOICE] : [ACKNOWLEDGE_CHOICE, OPEN_CHOICE],
    }).then((choice) => {
      // When another timer finishes, its dialog replaces this one and lists these timers too.
      if (isSuperseded) return;
      for (const { id } of finishedTimers) void timers.removeTimer(id);
      if (choice === 'open') openCookScreen(firstTimer);
    });

    return () => {
      isSuperseded = true;
    };
  }, [finishedTimers, timers]);
}
