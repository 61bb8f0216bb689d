import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';
import { createStore } from 'zustand/vanilla';
import { isSheetOpen } from '@presentation/base/layout/sheet';
import { strings } from '@presentation/i18n/strings';
import { showDialog } from './dialog';

const MESSAGE_DURATION_MS = 3_500;
const ACTION_DURATION_MS = 8_000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface InfoToast {
  message: string;
  action: ToastAction | undefined;
  durationMs: number;
}

/** Not shown by toastify, whose accessible wrapper would hide the action button from VoiceOver. */
export const infoToastStore = createStore<InfoToast | null>(() => null);

export function showToast(message: string, action?: ToastAction): void {
  Toast.hide();
  const durationMs = action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
  infoToastStore.setState({ message, action, durationMs }, true);
  AccessibilityInfo.announceForAccessibility(message);
}

/** Appears at the top, clear of the keyboard. An open sheet would cover it, and gets a dialog instead. */
export function showErrorToast(message: string): void {
  if (isSheetOpen()) {
    void showDialog({
      title: strings.errors.problemsTitle,
      message,
      choices: [{ label: strings.common.dismiss, value: null }],
    });
    return;
  }
  infoToastStore.setState(null, true);
  Toast.show({ type: 'error', text1: message, position: 'top', visibilityTime: ACTION_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  infoToastStore.setState(null, true);
  Toast.hide();
}
