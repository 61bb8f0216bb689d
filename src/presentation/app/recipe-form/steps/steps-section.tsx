import { useCallback, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { showToast } from '@presentation/base/feedback/toast';
import { SPACE } from '@presentation/base/theme/tokens';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { strings } from '@presentation/i18n/strings';
import { ScrollAnchor } from '../scroll-anchor';
import type { FieldScroller } from '../use-field-scroll';
import type { RecipeForm } from '../use-recipe-form';
import { AddStepField } from './add-step-field';
import { StepRow } from './step-row';

export function StepsSection({
  form,
  scroller,
}: {
  form: RecipeForm;
  scroller: FieldScroller;
}): ReactElement {
  const { control, getValues } = form;
  const { fields, append, insert, move, remove } = useFieldArray({ control, name: 'steps' });

  function addSteps(steps: string[]): void {
    append(
      steps.map((text) => ({ text })),
      { shouldFocus: false },
    );
    // The new rows would otherwise push the add field under the keyboard.
    scroller.scrollToField('pendingSteps');
  }

  const removeStep = useCallback(
    (index: number) => {
      const step = getValues(`steps.${index}`);
      remove(index);
      showToast(strings.recipeForm.describeRemoved(strings.cooking.describeStep(index)), {
        label: strings.common.undo,
        onPress: () => insert(index, step, { shouldFocus: false }),
      });
    },
    [getValues, insert, remove],
  );

  return (
    <View role="group" aria-label={strings.recipeForm.steps}>
      <SectionHeader title={strings.recipeForm.steps} count={fields.length || undefined} />
      {fields.map(({ id }, index) => (
        <StepRow
          key={id}
          control={control}
          scroller={scroller}
          index={index}
          isLast={index === fields.length - 1}
          onMove={move}
          onRemove={removeStep}
        />
      ))}
      <ScrollAnchor
        names={['steps', 'pendingSteps']}
        scroller={scroller}
        style={[styles.addField, fields.length > 0 && styles.afterRows]}
      >
        <AddStepField form={form} rowCount={fields.length} onAdd={addSteps} />
      </ScrollAnchor>
    </View>
  );
}

const styles = StyleSheet.create({
  addField: { gap: SPACE.sm },
  afterRows: { marginTop: SPACE.lg },
});
