import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SIZE, SPACE } from '@presentation/base/theme/tokens';
import { Icon } from '@presentation/base/widgets/icon';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { Pressable } from '@presentation/base/widgets/pressable';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import { hideToast, type ToastAction } from './toast';

// These clear the header, and the tab bar with its floating buttons or a two-line footer.
const TOP_OFFSET = 72;
const BOTTOM_OFFSET = 140;

interface ToastContent {
  text1?: string;
  props?: { action?: ToastAction };
}

function ToastCard({ text1, props, isError }: ToastContent & { isError: boolean }): ReactElement {
  const styles = useStyles();
  const action = props?.action;
  const color = isError ? 'danger' : 'onInverse';

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View style={[styles.card, isError && styles.errorCard]}>
      {isError && <Icon name="alert-circle" color={color} />}
      <Text color={color} style={styles.message}>
        {text1}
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
  info: ({ text1, props }: ToastContent): ReactElement => (
    <ToastCard text1={text1} props={props} isError={false} />
  ),
  error: ({ text1 }: ToastContent): ReactElement => <ToastCard text1={text1} isError />,
};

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
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  region: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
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
  message: { flex: 1, paddingHorizontal: 6, paddingVertical: SPACE.md },
  action: { minHeight: SIZE.touchTarget, justifyContent: 'center', paddingHorizontal: SPACE.sm },
}));
