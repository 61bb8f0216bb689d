import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@presentation/base/theme/tokens';
import { CheckMark } from '@presentation/base/widgets/checkbox';
import { Pressable } from '@presentation/base/widgets/pressable';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

interface OptionalToggleProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function OptionalToggle({ isChecked, onChange }: OptionalToggleProps): ReactElement {
  return (
    <Pressable
      label={strings.recipeForm.optional}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <CheckMark isChecked={isChecked} />
      <View style={styles.texts}>
        <Text variant="label">{strings.recipeForm.optional}</Text>
        <Text variant="caption" color="muted">
          {strings.recipeForm.optionalHint}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.md,
  },
  texts: { flex: 1 },
});
