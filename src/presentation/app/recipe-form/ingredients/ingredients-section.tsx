import { useCallback, useState, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { toIngredientRow } from '@application/recipe-form/add-parsed-text';
import { formatFoodName } from '@domain/food/inflect-name';
import type { ParsedLine } from '@domain/parsing/parse-line';
import { showToast } from '@presentation/base/feedback/toast';
import { SPACE } from '@presentation/base/theme/tokens';
import { RowCard } from '@presentation/base/widgets/card';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { strings } from '@presentation/i18n/strings';
import { ScrollAnchor } from '../scroll-anchor';
import type { FieldScroller } from '../use-field-scroll';
import type { RecipeForm } from '../use-recipe-form';
import { AddIngredientField } from './add-ingredient-field';
import { IngredientRow } from './ingredient-row';
import { IngredientSheet } from './ingredient-sheet';

export function IngredientsSection({
  form,
  scroller,
}: {
  form: RecipeForm;
  scroller: FieldScroller;
}): ReactElement {
  const { control, getValues } = form;
  const { fields, append, insert, remove, update } = useFieldArray({ control, name: 'ingredients' });
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedIngredient = editedIndex === null ? undefined : fields[editedIndex];

  function addLines(lines: ParsedLine[]): void {
    append(lines.map(toIngredientRow), { shouldFocus: false });
    // The new rows would otherwise push the add field under the keyboard.
    scroller.scrollToField('pendingIngredients');
  }

  const removeIngredient = useCallback(
    (index: number) => {
      const ingredient = getValues(`ingredients.${index}`);
      remove(index);
      showToast(strings.recipeForm.describeRemoved(formatFoodName(ingredient.name)), {
        label: strings.common.undo,
        onPress: () => insert(index, ingredient, { shouldFocus: false }),
      });
    },
    [getValues, insert, remove],
  );

  return (
    <View>
      <SectionHeader title={strings.recipeForm.ingredients} count={fields.length || undefined} />
      {fields.length > 0 && (
        <RowCard style={styles.rows}>
          {fields.map(({ id, ...ingredient }, index) => (
            <IngredientRow
              key={id}
              {...ingredient}
              index={index}
              onEdit={setEditedIndex}
              onRemove={removeIngredient}
            />
          ))}
        </RowCard>
      )}
      <ScrollAnchor names={['ingredients', 'pendingIngredients']} scroller={scroller} style={styles.addField}>
        <AddIngredientField form={form} rowCount={fields.length} onAdd={addLines} />
      </ScrollAnchor>
      {editedIndex !== null && editedIngredient && (
        <IngredientSheet
          ingredient={editedIngredient}
          onSave={(ingredient) => update(editedIndex, ingredient)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginBottom: SPACE.sm },
  addField: { gap: 6 },
});
