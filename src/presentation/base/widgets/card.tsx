import { Children, Fragment, isValidElement, memo, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SPACE } from '@presentation/base/theme/tokens';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A raised surface with padding. */
export function Card({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

const Divider = memo(function Divider(): ReactElement {
  return <View style={useStyles().divided} />;
});

/** A raised surface whose children are rows, with a line between each two. */
export function RowCard({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a RowCard, for virtualized lists, where rows have no common parent. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst ? styles.first : styles.divided, isLast && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: { borderRadius: RADIUS.lg, backgroundColor: colors.surface, boxShadow: shadows.card },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  clipped: { overflow: 'hidden' },
  segment: { overflow: 'hidden', backgroundColor: colors.surface },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
  first: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  last: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg, boxShadow: shadows.card },
}));
