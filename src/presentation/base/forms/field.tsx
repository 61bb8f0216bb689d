import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE } from '@presentation/base/theme/tokens';
import { Icon } from '@presentation/base/widgets/icon';
import { Text } from '@presentation/base/widgets/text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  // iOS has no live regions.
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="caption" color="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

interface FieldProps {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control with its visible label above and its error below. */
export function Field({ label, error, style, children }: FieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <Text variant="captionStrong" color="muted">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  errorText: { flexShrink: 1 },
});
