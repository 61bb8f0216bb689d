import range from 'lodash/range';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Coverage } from '@domain/recipe/coverage';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS } from '@presentation/base/theme/tokens';

/** Above this count, the regular gaps would be about as wide as the segments. */
const DENSE_SEGMENT_COUNT = 16;

/** Decorative: one segment per required ingredient. The text beside it states the counts. */
export function CoverageBar({ coverage }: { coverage: Coverage }): ReactElement {
  const styles = useStyles();
  const { haveCount, requiredCount } = coverage;
  return (
    <View aria-hidden style={[styles.bar, requiredCount > DENSE_SEGMENT_COUNT && styles.dense]}>
      {range(requiredCount).map((index) => (
        <View key={index} style={[styles.segment, index < haveCount && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { flexDirection: 'row', gap: 3 },
  dense: { gap: 1 },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.line },
  filled: { backgroundColor: colors.primary },
}));
