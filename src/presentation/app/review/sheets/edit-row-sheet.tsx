import type { ReactElement } from 'react';
import type { RowEdit } from '@domain/scan/edit-session';
import { guardClose } from '@presentation/base/hooks/use-discard-guard';
import { pickEditedValues, submitItemForm } from '@presentation/base/item-form/form-actions';
import { ItemFields } from '@presentation/base/item-form/item-fields';
import type { ItemFormOutput } from '@presentation/base/item-form/item-form-schema';
import { useItemForm } from '@presentation/base/item-form/use-item-form';
import { Sheet } from '@presentation/base/layout/sheet';
import { Button } from '@presentation/base/widgets/button';
import { strings } from '@presentation/i18n/strings';

interface EditRowSheetProps {
  initialValues: ItemFormOutput;
  onSave: (edit: RowEdit) => void;
  onClose: () => void;
}

export function EditRowSheet({ initialValues, onSave, onClose }: EditRowSheetProps): ReactElement {
  const form = useItemForm(initialValues);
  const { isDirty } = form.formState;

  function saveRow(values: ItemFormOutput): void {
    // An unedited location is left out, so that the row keeps following the review's location.
    onSave({ ...pickEditedValues(form, values), unit: values.unit, kept: true });
    onClose();
  }

  return (
    <Sheet
      title={strings.screenTitles.EditItem}
      onClose={guardClose(isDirty, onClose)}
      footer={<Button label={strings.common.save} onPress={() => submitItemForm(form, saveRow)} />}
    >
      <ItemFields form={form} />
    </Sheet>
  );
}
