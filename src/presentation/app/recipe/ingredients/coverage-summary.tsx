import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInlineFoodName } from '@domain/food/inflect-name';
import type { Coverage } from '@domain/recipe/coverage';
import type { IngredientStatus } from '@domain/recipe/ingredient-status';
import { CoverageBar } from '@presentation/base/recipes/coverage-bar';
import { SPACE } from '@presentation/base/theme/tokens';
import { GradientBanner } from '@presentation/base/widgets/gradient-banner';
import { Picture } from '@presentation/base/widgets/picture';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';

function FullCoverageBanner({ statuses }: { statuses: readonly IngredientStatus[] }): ReactElement {
  const namesToCheck = uniq(
    statuses
      .filter((status) => status.shortfall !== null || status.isPastBestBefore)
      .map(({ item, ingredient }) => formatInlineFoodName((item ?? ingredient).name)),
  );
  const isReady = namesToCheck.length === 0;

  return (
    <GradientBanner
      title={isReady ? strings.recipe.nothingToBuy : strings.recipe.nothingMissing}
      message={isReady ? strings.recipe.readyHint : strings.recipe.describeItemsToCheck(namesToCheck)}
      style={styles.banner}
    >
      <Picture id={isReady ? 'party' : 'magnifier'} size={44} />
    </GradientBanner>
  );
}

interface CoverageSummaryProps {
  coverage: Coverage;
  /** The statuses of the required ingredients that are in the kitchen. */
  haveStatuses: readonly IngredientStatus[];
}

export function CoverageSummary({ coverage, haveStatuses }: CoverageSummaryProps): ReactElement {
  const missingCount = coverage.missing.length;
  return (
    <View style={styles.summary}>
      <View aria-live="polite" style={styles.counts}>
        <Text variant="heading">{strings.recipe.describeCoverage(coverage)}</Text>
        {missingCount > 0 && (
          <Text variant="caption" color="muted">
            {strings.recipe.describeMissingCount(missingCount)}
          </Text>
        )}
      </View>
      <CoverageBar coverage={coverage} />
      {missingCount === 0 && <FullCoverageBanner statuses={haveStatuses} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.sm },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  banner: { gap: SPACE.md, marginTop: SPACE.sm },
});
