import { selectionAsync } from 'expo-haptics';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { listTimerDurations } from '@domain/cooking/step-timer';
import type { Recipe } from '@domain/recipe/recipe';
import { useSession } from '@presentation/base/hooks/use-session';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { CheckMark } from '@presentation/base/widgets/checkbox';
import { Pressable } from '@presentation/base/widgets/pressable';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import { InlineTimer } from './timers/inline-timer';

interface StepCardProps {
  recipe: Recipe;
  index: number;
  text: string;
  isChecked: boolean;
  isCurrent: boolean;
}

export const StepCard = memo(function StepCard({
  recipe,
  index,
  text,
  isChecked,
  isCurrent,
}: StepCardProps): ReactElement {
  const styles = useStyles();
  const { cookingProgress } = useSession();
  const durations = useMemo(() => listTimerDurations(text), [text]);
  const stepName = strings.cooking.describeStep(index);

  function toggleStep(): void {
    cookingProgress.toggleStep(recipe, index);
    void selectionAsync();
  }

  return (
    <View style={[styles.card, isCurrent && styles.current, isChecked && styles.checked]}>
      <Pressable
        label={`${stepName}: ${text}`}
        role="checkbox"
        aria-checked={isChecked}
        onPress={toggleStep}
        style={styles.target}
      >
        <View style={styles.header}>
          <CheckMark isChecked={isChecked} />
          <Text variant="overline" color={isCurrent ? 'primary' : 'muted'}>
            {stepName}
          </Text>
        </View>
        <Text color={isChecked ? 'muted' : 'text'} style={styles.text}>
          {text}
        </Text>
      </Pressable>
      {durations.length > 0 && (
        <View style={styles.timers}>
          {durations.map((duration) => (
            <InlineTimer key={duration.seconds} recipe={recipe} stepIndex={index} duration={duration} />
          ))}
        </View>
      )}
    </View>
  );
});

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: { borderRadius: RADIUS.xl, backgroundColor: colors.surface, boxShadow: shadows.card },
  current: { boxShadow: `0 0 0 2px ${colors.primary}` },
  checked: { backgroundColor: colors.page, boxShadow: `0 0 0 1px ${colors.line}` },
  target: { gap: SPACE.sm, padding: SPACE.lg, borderRadius: RADIUS.xl },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { fontSize: 21, lineHeight: 30 },
  timers: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
}));
