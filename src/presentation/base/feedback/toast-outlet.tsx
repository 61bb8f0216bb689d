import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';
import { useStore } from 'zustand';
import { useIsKeyboardVisible } from '@presentation/base/hooks/use-is-keyboard-visible';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SIZE, SPACE } from '@presentation/base/theme/tokens';
import { Icon } from '@presentation/base/widgets/icon';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { Pressable } from '@presentation/base/widgets/pressable';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import { hideToast, infoToastStore, type ToastAction } from './toast';

// These clear the header, and the tab bar with its floating buttons or a two-line footer.
const TOP_OFFSET = 72;
const BOTTOM_OFFSET = 140;

interface ToastCardProps {
  message: string | undefined;
  action?: ToastAction;
  isError?: boolean;
}

function ToastCard({ message, action, isError = false }: ToastCardProps): ReactElement {
  const styles = useStyles();
  const color = isError ? 'danger' : 'onInverse';

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View style={[styles.card, isError && styles.errorCard]}>
      {isError && <Icon name="alert-circle" color={color} />}
      <Text color={color} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Pressable label={action.label} onPress={runAction} style={styles.action}>
          <Text variant="label" color="inverseAccent">
            {action.label}
          </Text>
        </Pressable>
      )}
      <IconButton
        label={strings.common.dismiss}
        icon="close"
        variant="plain"
        color={color}
        onPress={hideToast}
      />
    </View>
  );
}

const TOAST_RENDERERS = {
  error: ({ text1 }: { text1?: string }): ReactElement => <ToastCard message={text1} isError />,
};

function InfoToast(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useStore(infoToastStore);
  const isKeyboardVisible = useIsKeyboardVisible();

  useEffect(() => {
    if (!toast) return undefined;
    const timeout = setTimeout(hideToast, toast.durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;

  // The keyboard covers the bottom position, and only the header is certain not to hold the focused field.
  const position = isKeyboardVisible
    ? { top: insets.top + SPACE.sm }
    : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <View style={[styles.infoToast, position]}>
      <ToastCard message={toast.message} action={toast.action} />
    </View>
  );
}

export function ToastOutlet(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The status role makes this a live region in browsers, where announceForAccessibility does nothing.
  return (
    <View role="status" style={styles.region}>
      <ToastManager
        config={TOAST_RENDERERS}
        useModal={false}
        showProgressBar={false}
        topOffset={insets.top + TOP_OFFSET}
      />
      <InfoToast />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  region: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  infoToast: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
  card: {
    width: '92%',
    maxWidth: SIZE.sheetWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
  errorCard: { backgroundColor: colors.dangerFill },
  message: { flex: 1, minWidth: 0, paddingHorizontal: 6, paddingVertical: SPACE.md },
  action: { minHeight: SIZE.touchTarget, justifyContent: 'center', paddingHorizontal: SPACE.sm },
}));
