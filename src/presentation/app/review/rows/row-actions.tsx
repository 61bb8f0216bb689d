import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRevealField } from '@presentation/base/forms/form-scroll-view';
import { Chip, ChipRow } from '@presentation/base/widgets/chip';
import { strings } from '@presentation/i18n/strings';

interface RowActionsProps {
  name: string;
  onEdit: () => void;
  onRemove: () => void;
}

/** The buttons of the selected row, which scroll into view when they appear. */
export function RowActions({ name, onEdit, onRemove }: RowActionsProps): ReactElement {
  const viewRef = useRef<View>(null);
  useRevealField(viewRef, true);

  return (
    <View ref={viewRef} collapsable={false}>
      <ChipRow>
        <Chip
          label={strings.review.edit}
          accessibilityLabel={strings.common.describeEdit(name)}
          icon="create-outline"
          onPress={onEdit}
        />
        <Chip
          label={strings.review.remove}
          accessibilityLabel={strings.review.describeRemove(name)}
          icon="trash-outline"
          onPress={onRemove}
        />
      </ChipRow>
    </View>
  );
}
