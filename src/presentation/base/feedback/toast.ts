import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';
import { strings } from '@presentation/i18n/strings';
import { outletIdsStore, showDialog } from './dialog';

const MESSAGE_DURATION_MS = 3_500;
const ACTION_DURATION_MS = 8_000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'info',
    text1: message,
    position: 'bottom',
    visibilityTime: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    props: { action },
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Appears at the top, clear of the keyboard. An open sheet would cover it, and gets a dialog instead. */
export function showErrorToast(message: string): void {
  const isSheetOpen = outletIdsStore.getState().length > 1;
  if (isSheetOpen) {
    void showDialog({
      title: strings.errors.problemsTitle,
      message,
      choices: [{ label: strings.common.dismiss, value: null }],
    });
    return;
  }
  Toast.show({ type: 'error', text1: message, position: 'top', visibilityTime: ACTION_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}
