import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumAmounts } from '@domain/amount/sum-amounts';
import { formatAmounts } from '@domain/shopping/format-shopping-list';
import type { ShoppingSource } from '@domain/shopping/shopping-item';
import { Field } from '@presentation/base/forms/field';
import { useHousehold } from '@presentation/base/hooks/use-session';
import { RecipeThumbnail } from '@presentation/base/recipes/recipe-cover';
import { SIZE, SPACE } from '@presentation/base/theme/tokens';
import { AmountPill, Badge } from '@presentation/base/widgets/badge';
import { RowCard } from '@presentation/base/widgets/card';
import { Icon } from '@presentation/base/widgets/icon';
import { Pressable } from '@presentation/base/widgets/pressable';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

interface SourceRowProps extends Pick<ShoppingSource, 'recipeId' | 'title'> {
  amount: string;
  onOpenRecipe: (recipeId: string) => void;
}

function SourceRow({ recipeId, title, amount, onOpenRecipe }: SourceRowProps): ReactElement {
  const recipe = useHousehold((snapshot) => snapshot.recipes.find(({ id }) => id === recipeId));
  const content = (
    <>
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {!recipe && <Badge label={strings.shopping.deletedRecipe} tone="neutral" />}
      </View>
      <AmountPill label={amount} />
    </>
  );

  if (!recipe) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      label={[title, amount].filter(Boolean).join(', ')}
      onPress={() => onOpenRecipe(recipeId)}
      style={styles.row}
    >
      <RecipeThumbnail recipe={recipe} size={40} />
      {content}
      <Icon name="chevron-forward" color="muted" />
    </Pressable>
  );
}

interface SourceListProps {
  sources: readonly ShoppingSource[];
  onOpenRecipe: (recipeId: string) => void;
}

/** Lists each recipe in `sources` once, with the sum of its amounts. */
export function SourceList({ sources, onOpenRecipe }: SourceListProps): ReactElement {
  return (
    <Field label={strings.shopping.sources}>
      <RowCard>
        {uniqBy(sources, 'recipeId').map(({ recipeId, title }) => (
          <SourceRow
            key={recipeId}
            recipeId={recipeId}
            title={title}
            amount={formatAmounts(sumAmounts(sources.filter((source) => source.recipeId === recipeId)))}
            onOpenRecipe={onOpenRecipe}
          />
        ))}
      </RowCard>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  texts: { flex: 1, gap: 2 },
});
