import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '@presentation/base/theme/theme';
import { SPACE } from '@presentation/base/theme/tokens';
import { Button } from '@presentation/base/widgets/button';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

export function ScanProgress({ onCancel }: { onCancel: () => void }): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <>
      <View accessible role="progressbar" aria-label={strings.snap.analyzing} style={styles.progress}>
        <Text variant="heading" align="center">
          {strings.snap.analyzing}
        </Text>
        {!isMotionReduced && (
          <Bar
            indeterminate
            width={null}
            height={6}
            borderWidth={0}
            color={colors.primary}
            unfilledColor={colors.line}
          />
        )}
        <Text variant="caption" color="muted" align="center">
          {strings.snap.privacy}
        </Text>
      </View>
      <Button label={strings.common.cancel} variant="outline" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACE.sm, paddingVertical: SPACE.xs } });
