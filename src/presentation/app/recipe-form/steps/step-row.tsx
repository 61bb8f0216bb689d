import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@presentation/base/theme/tokens';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import { ScrollAnchor } from '../scroll-anchor';
import type { FieldScroller } from '../use-field-scroll';
import type { RecipeForm } from '../use-recipe-form';
import { StepInput } from './step-input';

interface StepRowProps {
  control: RecipeForm['control'];
  scroller: FieldScroller;
  index: number;
  isLast: boolean;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (index: number) => void;
}

export const StepRow = memo(function StepRow({
  control,
  scroller,
  index,
  isLast,
  onMove,
  onRemove,
}: StepRowProps): ReactElement {
  const { recipeForm } = strings;
  const name = `steps.${index}.text` as const;
  const label = strings.cooking.describeStep(index);

  return (
    <ScrollAnchor names={[name]} scroller={scroller}>
      <View style={styles.header}>
        <Text variant="label" color="primary" style={styles.label}>
          {label}
        </Text>
        <IconButton
          label={recipeForm.describeMoveUp(index)}
          icon="arrow-up"
          variant="plain"
          color="muted"
          disabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <IconButton
          label={recipeForm.describeMoveDown(index)}
          icon="arrow-down"
          variant="plain"
          color="muted"
          disabled={isLast}
          onPress={() => onMove(index, index + 1)}
        />
        <IconButton
          label={recipeForm.describeRemoveStep(index)}
          icon="close"
          variant="plain"
          color="muted"
          onPress={() => onRemove(index)}
        />
      </View>
      <StepInput control={control} name={name} label={label} />
    </ScrollAnchor>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 2, paddingRight: SPACE.sm },
  label: { flex: 1 },
});
