import union from 'lodash/union';
import type { ReactElement } from 'react';
import type { TypedFood } from '@domain/inventory/typed-food';
import { removeUnnamedRegion } from '@domain/scan/edit-session';
import type { ReviewRow, ScanSession } from '@domain/scan/scan-session';
import { Button } from '@presentation/base/widgets/button';
import { strings } from '@presentation/i18n/strings';
import type { ReviewActions, ReviewSheet } from '../use-review-actions';
import { useUsualNames } from '../use-usual-names';
import { EditRowSheet } from './edit-row-sheet';
import { NameSheet } from './name-sheet';

const MAX_GUESS_COUNT = 4;

interface ActiveSheetProps {
  sheet: ReviewSheet;
  session: ScanSession;
  actions: ReviewActions;
  onClose: () => void;
}

export function ActiveSheet({ sheet, session, actions, onClose }: ActiveSheetProps): ReactElement {
  const usualNames = useUsualNames(session);
  const listGuesses = (photoGuesses: string[]): string[] =>
    union(photoGuesses, usualNames).slice(0, MAX_GUESS_COUNT);

  function renameRow(row: ReviewRow, [food, ...otherFoods]: TypedFood[]): void {
    // A name typed without an amount keeps the detected count.
    if (food)
      actions.editRow(row.id, { ...(food.quantity === null ? { name: food.name } : food), kept: true });
    actions.addFoods(otherFoods);
  }

  switch (sheet.type) {
    case 'edit': {
      const { row, unit } = sheet;
      return (
        <EditRowSheet
          initialValues={{ ...row, unit, location: row.location ?? session.location }}
          onSave={(edit) => actions.editRow(row.id, edit)}
          onClose={onClose}
        />
      );
    }
    case 'rename':
      return (
        <NameSheet
          region={sheet.row.regions[0]}
          guesses={[]}
          onName={(foods) => renameRow(sheet.row, foods)}
          onClose={onClose}
        />
      );
    case 'point':
      return (
        <NameSheet
          region={sheet.region}
          guesses={listGuesses([])}
          onName={(foods) => actions.addFoods(foods, sheet.region)}
          onClose={onClose}
        />
      );
    case 'unnamed': {
      const resolveRegion = (foods: TypedFood[]): void => {
        actions.addFoods(foods, sheet.region);
        actions.editDraft((draft) => removeUnnamedRegion(draft, sheet.region.id));
        onClose();
      };
      return (
        <NameSheet
          region={sheet.region}
          guesses={listGuesses(sheet.region.guesses)}
          onName={resolveRegion}
          onClose={onClose}
          footer={<Button label={strings.review.notFood} variant="plain" onPress={() => resolveRegion([])} />}
        />
      );
    }
  }
}
