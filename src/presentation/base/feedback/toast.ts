import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';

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

/** Errors appear at the top, where neither the keyboard nor a sheet covers them. */
export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, position: 'top', visibilityTime: ACTION_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}
