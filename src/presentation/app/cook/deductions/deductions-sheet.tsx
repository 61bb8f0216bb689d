import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Deduction } from '@domain/cooking/deduction';
import type { Recipe } from '@domain/recipe/recipe';
import { guardClose } from '@presentation/base/hooks/use-discard-guard';
import { Sheet } from '@presentation/base/layout/sheet';
import { SPACE } from '@presentation/base/theme/tokens';
import { Button } from '@presentation/base/widgets/button';
import { RowCard } from '@presentation/base/widgets/card';
import { EmptyState } from '@presentation/base/widgets/empty-state';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import { DeductionRow } from './deduction-row';
import { useDeductionRows, type DeductionRowState } from './use-deduction-rows';

interface DeductionsSheetProps {
  /** Scaled to the servings that were cooked. */
  recipe: Recipe;
  onConfirm: (deductions: Deduction[]) => void;
  onClose: () => void;
}

export function DeductionsSheet({ recipe, onConfirm, onClose }: DeductionsSheetProps): ReactElement {
  const { cooking, common } = strings;
  const { rows, hasEdits, editRow } = useDeductionRows(recipe);
  const [comparableRows, incomparableRows] = partition(rows, ({ proposal }) => proposal.quantity !== null);
  const selectedRows = rows.filter(({ isSelected }) => isSelected);
  const deductions = selectedRows.flatMap(({ deduction }) => (deduction.ok ? [deduction.value] : []));
  const hasInvalidRow = deductions.length < selectedRows.length;

  function confirmDeductions(): void {
    onClose();
    onConfirm(deductions);
  }

  function renderRow(row: DeductionRowState): ReactElement {
    const itemId = row.proposal.item.id;
    return <DeductionRow key={itemId} row={row} onEdit={(edit) => editRow(itemId, edit)} />;
  }

  return (
    <Sheet
      title={cooking.deductionsTitle}
      onClose={guardClose(hasEdits, onClose)}
      footer={
        <Button
          label={selectedRows.length > 0 ? cooking.updateKitchen : common.done}
          count={selectedRows.length || undefined}
          disabled={hasInvalidRow}
          onPress={confirmDeductions}
        />
      }
    >
      {rows.length === 0 && (
        <EmptyState
          picture="plate"
          title={cooking.nothingToDeductTitle}
          message={cooking.nothingToDeductMessage}
        />
      )}
      {comparableRows.length > 0 && (
        <View>
          <Text variant="caption" color="muted">
            {cooking.deductionsHint}
          </Text>
          <RowCard style={styles.rows}>{comparableRows.map(renderRow)}</RowCard>
        </View>
      )}
      {incomparableRows.length > 0 && (
        <View>
          <Text variant="heading" role="heading" aria-level={3}>
            {cooking.incomparableTitle}
          </Text>
          <Text variant="caption" color="muted">
            {cooking.incomparableHint}
          </Text>
          <RowCard style={styles.rows}>{incomparableRows.map(renderRow)}</RowCard>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginTop: SPACE.sm } });
