import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { formatFoodName, singularizeName } from '@domain/food/inflect-name';
import { SPACE } from '@presentation/base/theme/tokens';
import { FoodChip } from '@presentation/base/widgets/food-chip';
import { useFoodSuggestions } from './use-food-suggestions';

interface FoodSuggestionsProps {
  query: string;
  describeAction: (displayName: string) => string;
  onSelect: (name: string) => void;
}

/** One scrolling line of completions for `query`, without the name that is already typed. */
export function FoodSuggestions({ query, ...chipProps }: FoodSuggestionsProps): ReactElement | null {
  const typedName = formatFoodName(singularizeName(query.trim()));
  const names = useFoodSuggestions(query).filter((name) => formatFoodName(name) !== typedName);
  if (names.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {names.map((name) => (
        <FoodChip key={name} name={name} {...chipProps} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACE.sm },
});
