import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@presentation/base/theme/theme';
import { SIZE, SPACE } from '@presentation/base/theme/tokens';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  count?: number;
  /** A control at the end of the line, usually a Chip. */
  action?: ReactNode;
}

export const SectionHeader = memo(function SectionHeader({
  title,
  count,
  action,
}: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text variant="overline" color="muted" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.rule} />
      {count !== undefined && (
        <Text variant="captionStrong" color="muted">
          {count}
        </Text>
      )}
      {action}
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.sm,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    paddingHorizontal: 2,
  },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
}));
