import uniq from 'lodash/uniq';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatFoodName } from '@domain/food/inflect-name';
import type { WeekNeed } from '@domain/plan/week-needs';
import { formatAmounts } from '@domain/shopping/format-shopping-list';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { Badge } from '@presentation/base/widgets/badge';
import { Checkbox } from '@presentation/base/widgets/checkbox';
import { FoodRow } from '@presentation/base/widgets/food-row';
import { Text } from '@presentation/base/widgets/text';
import { formatDate } from '@presentation/i18n/format-date';
import { strings } from '@presentation/i18n/strings';
import type { NeedGroup } from './use-need-selection';

/** Returns text such as "Tacos (Mon, Fri), Chili (Tue)". */
function formatMeals(meals: WeekNeed['meals']): string {
  const titles = uniq(meals.map(({ recipe }) => recipe.title));
  return titles
    .map((title) => {
      const dates = meals.filter(({ recipe }) => recipe.title === title).map(({ entry }) => entry.date);
      const weekdays = uniq(dates).map((date) => formatDate(date, 'shortWeekday'));
      return strings.plan.needs.describeMeal(title, weekdays);
    })
    .join(', ');
}

interface NeedRowProps {
  need: WeekNeed;
  category: NeedGroup['category'];
  isSelected: boolean;
  onChange: (needs: readonly WeekNeed[], isSelected: boolean) => void;
}

export const NeedRow = memo(function NeedRow({
  need,
  category,
  isSelected,
  onChange,
}: NeedRowProps): ReactElement {
  const { isNarrow } = useLayout();
  const amount = formatAmounts(need.amounts);
  return (
    <FoodRow
      name={need.name}
      amount={isNarrow ? '' : amount}
      leading={
        category !== 'listed' && (
          <Checkbox
            label={formatFoodName(need.name)}
            isChecked={isSelected}
            onChange={(isChecked) => onChange([need], isChecked)}
          />
        )
      }
      details={
        <>
          {isNarrow && amount !== '' && <Badge label={amount} />}
          {category === 'shortfall' && (
            <Text variant="captionStrong" color="caution" style={styles.line}>
              {strings.plan.needs.describeShortfall(amount)}
            </Text>
          )}
          <Text variant="caption" color="muted" numberOfLines={3} style={styles.line}>
            {formatMeals(need.meals)}
          </Text>
        </>
      }
    />
  );
});

const styles = StyleSheet.create({ line: { width: '100%' } });
