import { useMemo, useState } from 'react';
import { createSuccess, type Result } from '@core/result';
import { createDefaultDeduction, isSelectedByDefault, type Deduction } from '@domain/cooking/deduction';
import { formatDeductionInput, parseDeductionInput } from '@domain/cooking/deduction-input';
import { proposeDeductions, type DeductionProposal } from '@domain/cooking/propose-deductions';
import type { QuantityProblem } from '@domain/parsing/parse-quantity';
import type { Recipe } from '@domain/recipe/recipe';
import { useToday } from '@presentation/base/hooks/use-today';
import { useFoodMatcher } from '@presentation/base/recipes/use-food-matcher';

export interface RowEdit {
  isSelected?: boolean;
  quantityText?: string;
}

export interface DeductionRowState extends Required<RowEdit> {
  proposal: DeductionProposal;
  deduction: Result<Deduction, QuantityProblem>;
}

function createRowState(
  proposal: DeductionProposal,
  { isSelected, quantityText }: RowEdit = {},
): DeductionRowState {
  const defaultDeduction = createDefaultDeduction(proposal);
  return {
    proposal,
    isSelected: isSelected ?? isSelectedByDefault(proposal),
    quantityText: quantityText ?? formatDeductionInput(defaultDeduction),
    deduction:
      quantityText === undefined
        ? createSuccess(defaultDeduction)
        : parseDeductionInput(proposal.item, quantityText),
  };
}

/** Returns the proposals for the current inventory, with the user's edits applied. */
export function useDeductionRows({ ingredients }: Recipe): {
  rows: DeductionRowState[];
  hasEdits: boolean;
  editRow: (itemId: string, edit: RowEdit) => void;
} {
  const matcher = useFoodMatcher();
  const today = useToday();
  const proposals = useMemo(
    () => proposeDeductions(ingredients, { matcher, today }),
    [ingredients, matcher, today],
  );
  const [editsByItemId, setEditsByItemId] = useState<ReadonlyMap<string, RowEdit>>(new Map());

  return {
    rows: proposals.map((proposal) => createRowState(proposal, editsByItemId.get(proposal.item.id))),
    hasEdits: editsByItemId.size > 0,
    editRow: (itemId, edit) =>
      setEditsByItemId((edits) => new Map(edits).set(itemId, { ...edits.get(itemId), ...edit })),
  };
}
