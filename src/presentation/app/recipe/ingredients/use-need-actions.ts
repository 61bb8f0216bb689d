import { formatFoodName } from '@domain/food/inflect-name';
import { createIncomingItem } from '@domain/recipe/create-incoming-item';
import { removeNeed } from '@domain/recipe/ingredient-needs';
import type { Recipe } from '@domain/recipe/recipe';
import { shopForRecipe } from '@domain/recipe/saved-recipes';
import { areNeedsListed, type RecipeNeed } from '@domain/shopping/add-recipe-needs';
import { useAddToKitchen } from '@presentation/base/hooks/use-add-to-kitchen';
import { useCommit } from '@presentation/base/hooks/use-commit';
import { useSession } from '@presentation/base/hooks/use-session';
import { strings } from '@presentation/i18n/strings';

export interface NeedActions {
  addToList(needs: readonly RecipeNeed[]): Promise<void>;
  /** Adds the food to the kitchen, and removes this recipe's share of it from the shopping list. */
  markAsOwned(need: RecipeNeed): Promise<void>;
}

/** `recipe` is the unscaled recipe, which is stored when a shopping row first links to it. */
export function useNeedActions(recipe: Recipe): NeedActions {
  const { household, adapters, repository } = useSession();
  const commitChanges = useCommit();
  const addToKitchen = useAddToKitchen();

  async function addToList(needs: readonly RecipeNeed[]): Promise<void> {
    const rows = household.getState();
    const unlistedNeeds = needs.filter((need) => !areNeedsListed(rows, [need]));
    if (unlistedNeeds.length === 0) return;

    const context = { createId: adapters.createId, now: repository.getCurrentTime() };
    await commitChanges(shopForRecipe(rows, recipe, needs, context), {
      undoMessage: strings.shopping.describeAdded(unlistedNeeds.map(({ name }) => formatFoodName(name))),
    });
  }

  async function markAsOwned(need: RecipeNeed): Promise<void> {
    await addToKitchen([createIncomingItem(need.name)], removeNeed(household.getState().shopping, need));
  }

  return { addToList, markAsOwned };
}
