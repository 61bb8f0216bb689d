import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatAmount } from '@domain/amount/format-amount';
import { getRemainingQuantity } from '@domain/cooking/deduction';
import { getInputUnit } from '@domain/cooking/deduction-input';
import { formatFoodName } from '@domain/food/inflect-name';
import { FieldError } from '@presentation/base/forms/field';
import { QUANTITY_KEYBOARD_TYPE } from '@presentation/base/forms/quantity-keyboard';
import { TextInput } from '@presentation/base/forms/text-input';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { SPACE } from '@presentation/base/theme/tokens';
import { Checkbox } from '@presentation/base/widgets/checkbox';
import { Chip } from '@presentation/base/widgets/chip';
import { FoodTile } from '@presentation/base/widgets/picture';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import type { DeductionRowState, RowEdit } from './use-deduction-rows';

const INPUT_WIDTH = 100;
const MIN_TEXT_WIDTH = 90;

function describeStock({ proposal: { item }, isSelected, deduction }: DeductionRowState): string {
  if (!isSelected || !deduction.ok) return formatAmount(item) || strings.common.unknownAmount;
  const quantity = getRemainingQuantity(deduction.value);
  return quantity === 0
    ? strings.cooking.noneLeft
    : strings.cooking.describeRemaining(formatAmount({ quantity, unit: item.unit }));
}

function describeSelectAction({ proposal: { item }, deduction }: DeductionRowState): string {
  if (!deduction.ok || getRemainingQuantity(deduction.value) === 0) return strings.cooking.usedUp;
  return strings.cooking.describeUsed(formatAmount({ quantity: deduction.value.quantity, unit: item.unit }));
}

export function DeductionRow({
  row,
  onEdit,
}: {
  row: DeductionRowState;
  onEdit: (edit: RowEdit) => void;
}): ReactElement {
  const { cooking, terms } = strings;
  const { isNarrow } = useLayout();
  const { fontScale } = useWindowDimensions();
  const { proposal, isSelected, quantityText, deduction } = row;
  const { item } = proposal;
  const name = formatFoodName(item.name);
  const recipeAmounts = proposal.ingredients.map(formatAmount).filter(Boolean).join(' + ');
  const selectLabel = describeSelectAction(row);

  return (
    <View style={styles.row}>
      <Checkbox
        label={cooking.describeTakeOut(name)}
        isChecked={isSelected}
        onChange={(isChecked) => onEdit({ isSelected: isChecked })}
      />
      <View style={styles.body}>
        <View style={styles.content}>
          {!isNarrow && <FoodTile name={item.name} />}
          <View style={[styles.texts, { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
            <Text variant="rowTitle">{name}</Text>
            <Text
              variant="caption"
              color="muted"
            >{`${terms.locations[item.location]} · ${describeStock(row)}`}</Text>
            {proposal.quantity === null && recipeAmounts !== '' && (
              <Text variant="caption" color="muted">
                {cooking.describeRecipeAmount(recipeAmounts)}
              </Text>
            )}
          </View>
          {!isSelected && (
            <Chip
              label={selectLabel}
              accessibilityLabel={`${selectLabel}: ${name}`}
              onPress={() => onEdit({ isSelected: true })}
            />
          )}
          {isSelected && item.quantity !== null && (
            <View style={{ width: INPUT_WIDTH * fontScale }}>
              <TextInput
                label={cooking.describeAmountUsed(name)}
                value={quantityText}
                onChangeText={(text) => onEdit({ quantityText: text })}
                isInvalid={!deduction.ok}
                keyboardType={QUANTITY_KEYBOARD_TYPE}
                enterKeyHint="done"
                selectTextOnFocus
                trailing={
                  <Text variant="captionStrong" color="muted" style={styles.unit}>
                    {getInputUnit(item)}
                  </Text>
                }
                style={styles.input}
              />
            </View>
          )}
        </View>
        {isSelected && !deduction.ok && <FieldError message={strings.errors.quantity[deduction.failure]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.sm, paddingRight: SPACE.sm },
  body: { flex: 1, gap: SPACE.xs },
  content: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  texts: { flex: 1 },
  input: { paddingRight: 0 },
  unit: { paddingRight: 10 },
});
