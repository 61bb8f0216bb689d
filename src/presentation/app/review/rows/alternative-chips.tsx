import type { ReactElement } from 'react';
import { formatFoodName } from '@domain/food/inflect-name';
import type { ReviewRow } from '@domain/scan/scan-session';
import { Chip, ChipRow } from '@presentation/base/widgets/chip';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import type { ReviewActions } from '../use-review-actions';

const MAX_ALTERNATIVE_COUNT = 3;

/** One-tap corrections of a row's name. */
export function AlternativeChips({ row, actions }: { row: ReviewRow; actions: ReviewActions }): ReactElement {
  return (
    <ChipRow>
      <Text variant="caption" color="muted">
        {strings.review.orIsIt}
      </Text>
      {row.alternatives.slice(0, MAX_ALTERNATIVE_COUNT).map((name) => (
        <Chip
          key={name}
          label={formatFoodName(name)}
          accessibilityLabel={strings.review.describeRename(formatFoodName(name))}
          onPress={() => actions.editRow(row.id, { name })}
        />
      ))}
      <Chip label={strings.review.somethingElse} onPress={() => actions.openSheet({ type: 'rename', row })} />
    </ChipRow>
  );
}
