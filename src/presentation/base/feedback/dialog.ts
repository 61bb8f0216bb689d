import { createStore } from 'zustand/vanilla';
import type { ButtonVariant } from '@presentation/base/widgets/button';
import type { IconName } from '@presentation/base/widgets/icon';
import { strings } from '@presentation/i18n/strings';

interface ChoiceButton {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
}

interface DialogText {
  title: string;
  message?: string;
}

interface OpenDialog extends DialogText {
  buttons: (ChoiceButton & { onPress: () => void })[];
  onDismiss: () => void;
}

export const dialogStore = createStore<OpenDialog | null>(() => null);

/** Asks a question. Resolves to the chosen value, or to null when the dialog is dismissed. */
export function showDialog<const Value>({
  choices,
  ...text
}: DialogText & { choices: readonly (ChoiceButton & { value: Value })[] }): Promise<Value | null> {
  dismissDialog();
  return new Promise((resolve) => {
    const closeDialog = (value: Value | null): void => {
      dialogStore.setState(null, true);
      resolve(value);
    };
    const buttons = choices.map(({ value, ...button }) => ({ ...button, onPress: () => closeDialog(value) }));
    dialogStore.setState({ ...text, buttons, onDismiss: () => closeDialog(null) }, true);
  });
}

export function dismissDialog(): void {
  dialogStore.getState()?.onDismiss();
}

interface Confirmation extends DialogText {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export async function confirmAction({
  confirmLabel,
  cancelLabel = strings.common.cancel,
  isDestructive = false,
  ...text
}: Confirmation): Promise<boolean> {
  const isConfirmed = await showDialog({
    ...text,
    choices: [
      { label: confirmLabel, value: true, variant: isDestructive ? 'danger' : 'primary' },
      { label: cancelLabel, value: false, variant: 'outline' },
    ],
  });
  return isConfirmed === true;
}
