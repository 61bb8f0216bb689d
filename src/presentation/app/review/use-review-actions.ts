import { useMemo } from 'react';
import type { Unit } from '@domain/amount/unit';
import { formatFoodName } from '@domain/food/inflect-name';
import type { TypedFood } from '@domain/inventory/typed-food';
import {
  addRows,
  createUserRow,
  editRow,
  insertRow,
  removeRow,
  type RowEdit,
} from '@domain/scan/edit-session';
import type { Region, ReviewRow, ScanSession, UnnamedRegion } from '@domain/scan/scan-session';
import { showToast } from '@presentation/base/feedback/toast';
import { useSession } from '@presentation/base/hooks/use-session';
import { strings } from '@presentation/i18n/strings';

export type ReviewSheet =
  | { type: 'edit'; row: ReviewRow; unit: Unit }
  | { type: 'rename'; row: ReviewRow }
  | { type: 'unnamed'; region: UnnamedRegion }
  | { type: 'point'; region: Region };

interface ViewActions {
  selectRow: (row: ReviewRow | null) => void;
  /** Scrolls the list to a row. */
  revealRow: (rowId: string) => void;
  openSheet: (sheet: ReviewSheet) => void;
}

export interface ReviewActions extends ViewActions {
  editDraft: (update: (session: ScanSession) => ScanSession) => void;
  editRow: (rowId: string, edit: RowEdit) => void;
  removeRow: (row: ReviewRow) => void;
  addFoods: (foods: readonly TypedFood[], region?: Region) => void;
}

/** The result keeps its identity, so that an edit renders only the row that changed. */
export function useReviewActions({ selectRow, revealRow, openSheet }: ViewActions): ReviewActions {
  const { review, adapters } = useSession();

  return useMemo(() => {
    const getRows = (): ReviewRow[] => review.draft.getState()?.rows ?? [];

    function removeRowWithUndo(row: ReviewRow): void {
      const index = getRows().indexOf(row);
      void review.editDraft((session) => removeRow(session, row.id));
      showToast(strings.review.describeRemoved(formatFoodName(row.name)), {
        label: strings.common.undo,
        onPress: () => review.editDraft((session) => insertRow(session, row, index)),
      });
    }

    function addFoods(foods: readonly TypedFood[], region?: Region): void {
      const previousRows = getRows();
      const regions = region ? [{ photoId: region.photoId, box: region.box }] : [];
      const rows = foods.map((food) => createUserRow(adapters.createId(), food, regions));
      void review.editDraft((session) => addRows(session, rows));

      // Food named in the photo gets its label there; typed food is confirmed by showing its row.
      const changedRow = getRows().find((row) => !previousRows.includes(row));
      if (changedRow && !region) revealRow(changedRow.id);
    }

    return {
      selectRow,
      revealRow,
      openSheet,
      addFoods,
      editDraft: review.editDraft,
      editRow: (rowId, edit) => review.editDraft((session) => editRow(session, rowId, edit)),
      removeRow: removeRowWithUndo,
    };
  }, [review, adapters, selectRow, revealRow, openSheet]);
}
