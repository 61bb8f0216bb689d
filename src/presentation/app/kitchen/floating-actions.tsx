import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@presentation/base/hooks/use-services';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Button } from '@presentation/base/widgets/button';
import { strings } from '@presentation/i18n/strings';

export const FLOATING_ACTIONS_HEIGHT = 96;

export function FloatingActions(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <View style={styles.actions}>
      <View style={styles.backing}>
        <Button
          label={strings.common.add}
          icon="add"
          variant="outline"
          onPress={() => navigation.navigate('AddItem')}
          style={styles.button}
        />
      </View>
      <View style={styles.backing}>
        <Button
          label={strings.kitchen.snap}
          icon="camera"
          disabled={!isOnline}
          onPress={() => navigation.navigate('Snap')}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  actions: { position: 'absolute', right: SPACE.lg, bottom: SPACE.lg, flexDirection: 'row', gap: SPACE.sm },
  // Keeps the list from showing through a pressed or disabled button.
  backing: { borderRadius: RADIUS.pill, backgroundColor: colors.surface, boxShadow: shadows.floating },
  button: { paddingHorizontal: SPACE.xl, borderRadius: RADIUS.pill },
}));
