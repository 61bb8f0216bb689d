import { StackActions, useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import type { IngredientGroups } from '@domain/recipe/ingredient-status';
import type { Recipe } from '@domain/recipe/recipe';
import { createStylesHook } from '@presentation/base/theme/theme';
import { RADIUS, SIZE, SPACE } from '@presentation/base/theme/tokens';
import { Button } from '@presentation/base/widgets/button';
import { RowCard } from '@presentation/base/widgets/card';
import { Chip } from '@presentation/base/widgets/chip';
import { Icon } from '@presentation/base/widgets/icon';
import { SectionHeader } from '@presentation/base/widgets/section-header';
import { Text } from '@presentation/base/widgets/text';
import { strings } from '@presentation/i18n/strings';
import { CoverageSummary } from './coverage-summary';
import { IngredientRow } from './ingredient-row';
import { useIngredientList } from './use-ingredient-list';
import { useNeedActions } from './use-need-actions';

/** The rows that fit on a phone under the cover. The others mount right after the first frame. */
const INITIAL_ROW_COUNT = 3;

function AllListedNotice(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.notice}>
      <Icon name="checkmark-circle" size={24} color="primary" />
      <Text variant="label" color="primary" style={styles.noticeText}>
        {strings.recipe.allListed}
      </Text>
      <Chip
        label={strings.recipe.viewList}
        trailingIcon="chevron-forward"
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Shopping' }))}
      />
    </View>
  );
}

interface IngredientListProps {
  recipe: Recipe;
  servings: number;
  planEntryId: string | undefined;
}

export function IngredientList({ recipe, servings, planEntryId }: IngredientListProps): ReactElement {
  const styles = useStyles();
  const { coverage, groups, missingNeeds, areMissingNeedsListed, getPurchase } = useIngredientList(
    recipe,
    servings,
    planEntryId,
  );
  const actions = useNeedActions(recipe);
  const mountedRowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  const mountedStatuses = [...groups.missing, ...groups.have, ...groups.staples, ...groups.optional].slice(
    0,
    mountedRowCount,
  );

  function renderGroup(groupName: keyof IngredientGroups, hint?: string): ReactElement | null {
    const statuses = groups[groupName].filter((status) => mountedStatuses.includes(status));
    if (statuses.length === 0) return null;
    const title = strings.recipe.groups[groupName];
    return (
      <View role="region" aria-label={title}>
        <SectionHeader title={title} count={groups[groupName].length} />
        <RowCard>
          {statuses.map((status) => (
            <IngredientRow
              key={status.index}
              status={status}
              purchase={getPurchase(status.index)}
              actions={actions}
            />
          ))}
        </RowCard>
        {hint ? (
          <Text variant="caption" color="muted" style={styles.hint}>
            {hint}
          </Text>
        ) : null}
      </View>
    );
  }

  return (
    <View>
      <CoverageSummary coverage={coverage} haveStatuses={groups.have} />
      {missingNeeds.length > 0 && (
        <View style={styles.listAction}>
          {areMissingNeedsListed ? (
            <AllListedNotice />
          ) : (
            <Button
              label={strings.recipe.addMissing}
              icon="cart-outline"
              onPress={() => actions.addToList(missingNeeds)}
            />
          )}
        </View>
      )}
      {renderGroup('missing')}
      {renderGroup('have')}
      {renderGroup('staples', strings.recipe.staplesHint)}
      {renderGroup('optional')}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  listAction: { marginTop: SPACE.lg },
  hint: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.sm },
  notice: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.primaryFill,
  },
  noticeText: { flex: 1 },
}));
