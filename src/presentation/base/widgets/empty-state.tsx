import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { PictureId } from '@domain/food/picture';
import { useLayout } from '@presentation/base/hooks/use-layout';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';
import { Picture } from './picture';
import { Text } from './text';

interface EmptyStateProps {
  picture: PictureId;
  /** Two small pictures that flank the main one. */
  accents?: readonly [PictureId, PictureId];
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** The layout of every empty and error state. */
export function EmptyState({ picture, accents, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { isExtraNarrow } = useLayout();
  return (
    <View style={styles.container}>
      {!isExtraNarrow && (
        <View style={styles.plate}>
          <Picture id={picture} size={76} />
          {accents && (
            <>
              <View style={styles.leftAccent}>
                <Picture id={accents[0]} size={40} />
              </View>
              <View style={styles.rightAccent}>
                <Picture id={accents[1]} size={36} />
              </View>
            </>
          )}
        </View>
      )}
      <View aria-live="polite" style={styles.column}>
        <Text variant="heading" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.column}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xl,
    paddingVertical: SPACE.xxl,
  },
  plate: {
    width: 128,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryFill,
  },
  leftAccent: { position: 'absolute', left: -24, bottom: 6, transform: [{ rotate: '-14deg' }] },
  rightAccent: { position: 'absolute', right: -18, top: 2, transform: [{ rotate: '12deg' }] },
  column: { width: '100%', maxWidth: 310, gap: SPACE.sm },
}));
