import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { StepTimer } from '@domain/cooking/step-timer';
import { useSession } from '@presentation/base/hooks/use-session';
import { Sheet } from '@presentation/base/layout/sheet';
import { SPACE } from '@presentation/base/theme/tokens';
import { Banner } from '@presentation/base/widgets/banner';
import { Chip } from '@presentation/base/widgets/chip';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import { ExactAlarmBanner, needsExactAlarmPermission } from './exact-alarm-banner';
import { TimerControls } from './timer-controls';
import { useCountdown } from './use-countdown';

interface TimerChipProps {
  timer: StepTimer;
  name: string;
  onPress: () => void;
}

function TimerChip({ timer, name, onPress }: TimerChipProps): ReactElement {
  const label = `${useCountdown(timer)} · ${name}`;
  return (
    <Chip
      label={label}
      accessibilityLabel={strings.cooking.describeShowTimer(label)}
      icon={timer.state.status === 'paused' ? 'pause' : 'timer-outline'}
      onPress={onPress}
    />
  );
}

/** Keeps every started timer in view, including those of recipes other than `recipeId`. */
export function ActiveTimers({ recipeId }: { recipeId: string }): ReactElement | null {
  const { cooking } = strings;
  const { timers } = useSession();
  const activeTimers = useStore(timers.list) ?? [];
  const isAlarmUnavailable = useStore(timers.isAlarmUnavailable);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (activeTimers.length === 0) {
    if (isSheetOpen) setIsSheetOpen(false);
    return null;
  }
  return (
    <>
      {isAlarmUnavailable && (
        <Banner
          tone="caution"
          icon="notifications-off-outline"
          title={cooking.noAlarmTitle}
          message={cooking.noAlarmMessage}
        />
      )}
      {!isAlarmUnavailable && needsExactAlarmPermission() && <ExactAlarmBanner />}
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {activeTimers.map((timer) => (
          <TimerChip
            key={timer.id}
            timer={timer}
            name={timer.recipeId === recipeId ? cooking.describeStep(timer.stepIndex) : timer.recipeTitle}
            onPress={() => setIsSheetOpen(true)}
          />
        ))}
      </ScrollView>
      {isSheetOpen && (
        <Sheet title={cooking.timers} onClose={() => setIsSheetOpen(false)}>
          {activeTimers.map((timer) => (
            <View key={timer.id} style={styles.timer}>
              <Text variant="captionStrong" color="muted">
                {timer.alarmText.body}
              </Text>
              <TimerControls timer={timer} />
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACE.sm },
  timer: { gap: 6 },
});
