import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Icon } from '@presentation/base/widgets/icon';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { Pressable } from '@presentation/base/widgets/pressable';
import { strings } from '@presentation/i18n/strings';

interface ShutterBarProps {
  canCapture: boolean;
  isTorchOn: boolean;
  onCapture: () => void;
  onPick: () => void;
  onToggleTorch: () => void;
}

export function ShutterBar({
  canCapture,
  isTorchOn,
  onCapture,
  onPick,
  onToggleTorch,
}: ShutterBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <IconButton label={strings.snap.library} icon="images-outline" onPress={onPick} />
      <Pressable label={strings.snap.shutter} disabled={!canCapture} onPress={onCapture} style={styles.ring}>
        <View style={styles.shutter}>
          <Icon name="camera" size={28} color="onPrimary" />
        </View>
      </Pressable>
      <IconButton
        label={isTorchOn ? strings.snap.torchOff : strings.snap.torchOn}
        icon={isTorchOn ? 'flash' : 'flash-off-outline'}
        disabled={!canCapture}
        onPress={onToggleTorch}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  ring: { padding: SPACE.xs, borderRadius: RADIUS.pill, borderWidth: 3, borderColor: colors.primary },
  shutter: {
    width: 62,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
