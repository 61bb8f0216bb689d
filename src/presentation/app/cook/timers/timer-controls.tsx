import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StepTimer } from '@domain/cooking/step-timer';
import { useSession } from '@presentation/base/hooks/use-session';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Icon } from '@presentation/base/widgets/icon';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import { describeTimerAction } from './describe-timer-action';
import { useCountdown } from './use-countdown';

export function TimerControls({ timer }: { timer: StepTimer }): ReactElement {
  const styles = useStyles();
  const { timers } = useSession();
  const countdown = useCountdown(timer);
  const isPaused = timer.state.status === 'paused';
  const color = isPaused ? 'caution' : 'primary';

  return (
    <View style={[styles.panel, isPaused && styles.paused]}>
      <Icon name="timer-outline" size={24} color={color} />
      <View style={styles.texts}>
        <Text variant="title" color={color} role="timer" style={styles.countdown}>
          {countdown}
        </Text>
        {isPaused && (
          <Text variant="captionStrong" color={color}>
            {strings.cooking.paused}
          </Text>
        )}
      </View>
      <IconButton
        label={describeTimerAction(isPaused ? 'resume' : 'pause', timer)}
        icon={isPaused ? 'play' : 'pause'}
        color={color}
        onPress={() => (isPaused ? timers.resumeTimer(timer.id) : timers.pauseTimer(timer.id))}
      />
      <IconButton
        label={describeTimerAction('cancel', timer)}
        icon="close"
        variant="plain"
        color={color}
        onPress={() => timers.removeTimer(timer.id)}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: 6,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.primaryFill,
  },
  paused: { backgroundColor: colors.cautionFill },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingLeft: SPACE.xs,
  },
  countdown: { fontVariant: ['tabular-nums'] },
}));
