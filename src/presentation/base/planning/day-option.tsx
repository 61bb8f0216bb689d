import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDaysToDate, parseLocalDate, type LocalDate } from '@domain/calendar/local-date';
import { findPlanEntry, type PlanPosition } from '@domain/plan/edit-plan';
import { getEntryTitle } from '@domain/plan/resolve-plan-entry';
import { useHousehold } from '@presentation/base/hooks/use-session';
import { SPACE } from '@presentation/base/theme/tokens';
import { Icon } from '@presentation/base/widgets/icon';
import { Pressable } from '@presentation/base/widgets/pressable';
import { Text } from '@presentation/base/widgets/text';
import { formatDate } from '@presentation/i18n/format-date';
import { strings } from '@presentation/i18n/strings';
import { DayBadge } from './day-badge';

function formatDayName(date: LocalDate, today: LocalDate): string {
  if (date === today) return strings.plan.today;
  if (date === addDaysToDate(today, 1)) return strings.plan.tomorrow;
  return formatDate(date, 'weekday');
}

interface DayOptionProps {
  position: PlanPosition;
  today: LocalDate;
  /** The recipe being planned. The option is disabled when its slot already holds this recipe. */
  recipeId: string;
  onSelect: (position: PlanPosition) => void;
}

export function DayOption({ position, today, recipeId, onSelect }: DayOptionProps): ReactElement {
  const recipes = useHousehold((snapshot) => snapshot.recipes);
  const occupant = useHousehold((snapshot) => findPlanEntry(snapshot.plan, position));
  const isAlreadyPlanned = occupant?.recipeId === recipeId;
  const occupantText = occupant ? getEntryTitle(occupant, recipes) : strings.plan.emptySlot;
  const statusText = isAlreadyPlanned ? strings.plan.addToPlan.alreadyPlanned : occupantText;
  const dayName = formatDayName(position.date, today);
  const badgeText = `${formatDate(position.date, 'shortWeekday')} ${parseLocalDate(position.date).getDate()}`;

  return (
    <Pressable
      label={strings.plan.describeSlot(`${badgeText}, ${dayName}`, statusText)}
      disabled={isAlreadyPlanned}
      onPress={() => onSelect(position)}
      style={styles.option}
    >
      <DayBadge date={position.date} isToday={position.date === today} />
      <View style={styles.texts}>
        <Text variant="label">{dayName}</Text>
        <Text
          variant={occupant ? 'captionStrong' : 'caption'}
          color={occupant ? 'caution' : 'muted'}
          numberOfLines={1}
        >
          {statusText}
        </Text>
      </View>
      {!occupant && <Icon name="add-circle" size={26} color="primary" />}
      {occupant && <Icon name={isAlreadyPlanned ? 'checkmark' : 'swap-horizontal'} size={24} color="muted" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 6,
    paddingLeft: 6,
    paddingRight: SPACE.md,
  },
  texts: { flex: 1 },
});
