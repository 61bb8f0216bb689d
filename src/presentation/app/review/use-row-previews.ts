import { useMemo } from 'react';
import type { Unit } from '@domain/amount/unit';
import type { MergeOutcome } from '@domain/inventory/merge-items';
import type { ReviewRow, ScanSession } from '@domain/scan/scan-session';
import { listKeptRows, toIncomingItem } from '@domain/scan/submit-session';
import { useMergePreview } from '@presentation/base/hooks/use-merge-preview';
import { describeMerge } from './rows/describe-merge';

export interface RowPreview {
  row: ReviewRow;
  mergeText: string;
  /** The row's own unit, or the one it takes from the inventory row that it joins. */
  mergedUnit: Unit;
  isOverflowing: boolean;
}

function createRowPreview(row: ReviewRow, outcome: MergeOutcome): RowPreview {
  const resultingItem = 'item' in outcome ? outcome.item : outcome.previous;
  return {
    row,
    mergeText: describeMerge(outcome, row.isFromLabel),
    mergedUnit: row.unit ?? resultingItem.unit,
    isOverflowing: outcome.type === 'overflow',
  };
}

/** Previews the checked rows together, as they will be merged, and each unchecked row alone. */
export function useRowPreviews(session: ScanSession): RowPreview[] {
  const previewMerge = useMergePreview();

  return useMemo(() => {
    const keptRows = listKeptRows(session);
    const keptOutcomes = previewMerge(keptRows.map((row) => toIncomingItem(session, row)));
    return session.rows.flatMap((row) => {
      const outcome = keptOutcomes[keptRows.indexOf(row)] ?? previewMerge([toIncomingItem(session, row)])[0];
      return outcome ? createRowPreview(row, outcome) : [];
    });
  }, [session, previewMerge]);
}
