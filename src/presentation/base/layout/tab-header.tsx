import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { SPACE } from '@presentation/base/theme/tokens';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  /** IconButtons, placed before the Settings button. */
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { isExtraNarrow } = useLayout();
  return (
    <View style={[styles.header, isExtraNarrow && styles.compactHeader]}>
      <View style={styles.texts}>
        <Text
          variant={isExtraNarrow ? 'heading' : 'display'}
          role="heading"
          maxFontSizeMultiplier={isExtraNarrow ? 2 : 1.4}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          color="muted"
          numberOfLines={isExtraNarrow ? 1 : undefined}
          maxFontSizeMultiplier={1.4}
        >
          {subtitle}
        </Text>
      </View>
      {actions}
      <IconButton
        label={strings.screenTitles.Settings}
        icon="settings-outline"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  compactHeader: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.xs,
  },
  texts: { flex: 1 },
});
