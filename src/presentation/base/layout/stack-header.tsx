import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { SIZE, SPACE } from '@presentation/base/theme/tokens';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

interface StackHeaderProps {
  title: string;
  /** "close" suits a task that can be abandoned, "back" a page that was drilled into. */
  dismissal?: 'back' | 'close';
  action?: ReactNode;
}

export function StackHeader({ title, dismissal = 'back', action }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { isExtraNarrow } = useLayout();
  return (
    <View style={[styles.header, isExtraNarrow && styles.compactHeader]}>
      <View style={!isExtraNarrow && styles.side}>
        <IconButton
          label={strings.common[dismissal]}
          icon={dismissal === 'back' ? 'chevron-back' : 'close'}
          onPress={() => navigation.goBack()}
        />
      </View>
      <Text
        variant="heading"
        role="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.end]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  compactHeader: { gap: SPACE.xs, paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
  side: { flex: 1, minWidth: SIZE.touchTarget },
  end: { alignItems: 'flex-end' },
  title: { flexShrink: 1 },
});
