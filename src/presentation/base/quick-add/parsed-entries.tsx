import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { formatAmount } from '@domain/amount/format-amount';
import { formatFoodName } from '@domain/food/inflect-name';
import { getFoodPicture } from '@domain/food/picture';
import { toTypedFood } from '@domain/inventory/typed-food';
import type { ParsedEntry } from '@domain/parsing/parse-list';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { AmountPill } from '@presentation/base/widgets/badge';
import { Icon } from '@presentation/base/widgets/icon';
import { Picture } from '@presentation/base/widgets/picture';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

// Leaves room for the field and the keyboard on a small phone.
const MAX_HEIGHT_RATIO = 0.24;

function EntryRow({ entry: { text, result } }: { entry: ParsedEntry }): ReactElement {
  const styles = useStyles();
  const { isExtraNarrow } = useLayout();
  if (!result.ok) {
    return (
      <View style={styles.row}>
        <Icon name="alert-circle" size={24} color="danger" />
        <View style={styles.name}>
          <Text variant="label" numberOfLines={1}>
            {text}
          </Text>
          <Text variant="caption" color="danger">
            {strings.quickAdd.lineProblems[result.failure]}
          </Text>
        </View>
      </View>
    );
  }
  const food = toTypedFood(result.value);
  return (
    <View style={styles.row}>
      {!isExtraNarrow && <Picture id={getFoodPicture(food.name)} size={24} />}
      <Text variant="label" style={styles.name}>
        {formatFoodName(food.name)}
      </Text>
      <AmountPill label={formatAmount(food)} />
    </View>
  );
}

/** Shows how each typed or pasted line was understood. */
export function ParsedEntries({ entries }: { entries: readonly ParsedEntry[] }): ReactElement {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <ScrollView
      tabIndex={0}
      nestedScrollEnabled
      keyboardShouldPersistTaps="always"
      style={[styles.list, { maxHeight }]}
      contentContainerStyle={styles.rows}
    >
      {entries.map((entry, index) => (
        <EntryRow key={index} entry={entry} />
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: {
    flexGrow: 0,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  rows: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  row: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 2 },
  name: { flex: 1 },
}));
