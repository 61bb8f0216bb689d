import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmAction } from '@presentation/base/feedback/dialog';
import { strings } from '@presentation/i18n/strings';

export function confirmDiscard(message: string = strings.common.discardMessage): Promise<boolean> {
  return confirmAction({
    title: strings.common.discardTitle,
    message,
    confirmLabel: strings.common.discard,
    cancelLabel: strings.common.keepEditing,
    isDestructive: true,
  });
}

/** Returns a sheet's close handler, which asks before it calls `onClose` while `hasEdits`. */
export function guardClose(hasEdits: boolean, onClose: () => void): () => Promise<void> {
  return async () => {
    if (!hasEdits || (await confirmDiscard())) onClose();
  };
}

interface DiscardGuardOptions {
  message?: string;
  /** Called on every way out of the screen. */
  onLeave?: (isSaved: boolean) => void;
}

/**
 * Asks before the screen is left while `hasEdits`, by any button or gesture.
 * Returns the function that lets the next navigation through, for use after saving.
 */
export function useDiscardGuard(
  hasEdits: boolean,
  { message, onLeave }: DiscardGuardOptions = {},
): () => void {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasEdits || onLeave !== undefined, async ({ data }) => {
    const needsConfirmation = hasEdits && !isLeavingAllowedRef.current;
    if (needsConfirmation && !(await confirmDiscard(message))) return;
    navigation.dispatch(data.action);
    onLeave?.(isLeavingAllowedRef.current);
  });

  return () => {
    isLeavingAllowedRef.current = true;
  };
}
