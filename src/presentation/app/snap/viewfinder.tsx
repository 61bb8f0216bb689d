import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CameraPreviewProps } from '@application/scan/camera';
import type { Photo } from '@domain/scan/photo-source';
import { useSession } from '@presentation/base/hooks/use-session';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Icon } from '@presentation/base/widgets/icon';
import { PhotoImage } from '@presentation/base/widgets/photo-image';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

interface ViewfinderProps extends CameraPreviewProps {
  /** The photo being analyzed, which covers the preview. */
  photo: Photo | null;
}

export function Viewfinder({ photo, ...previewProps }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const { Preview } = useSession().adapters.camera;

  return (
    <View style={styles.frame}>
      <Preview {...previewProps} />
      {photo ? (
        <PhotoImage photo={photo} contentFit="contain" style={styles.photo} />
      ) : (
        <View style={styles.advice}>
          <Icon name="bulb-outline" size={16} color="onMedia" />
          <Text variant="captionStrong" color="onMedia" style={styles.adviceText}>
            {strings.snap.advice}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACE.md,
    overflow: 'hidden',
    borderRadius: RADIUS.xl,
    backgroundColor: colors.media,
  },
  photo: { position: 'absolute', inset: 0, backgroundColor: colors.media },
  advice: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.scrim,
  },
  adviceText: { flexShrink: 1 },
}));
