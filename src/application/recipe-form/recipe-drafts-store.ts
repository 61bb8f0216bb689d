import * as z from 'zod';
import type { SessionScope } from '@application/session/session-scope';
import type { Unsubscribe } from '@core/unsubscribe';
import { idSchema } from '@domain/validation/field-schemas';
import { formValuesSchema, type RecipeFormValues } from './form-values';

const recipeDraftSchema = z.object({ recipeId: idSchema.nullable(), values: formValuesSchema });
type RecipeDraft = z.infer<typeof recipeDraftSchema>;

/** Holds one draft per edited recipe, and one for a new recipe, whose `recipeId` is null. */
export interface RecipeDraftsStore {
  getDraft(recipeId: string | null): RecipeFormValues | null;
  saveDraft(recipeId: string | null, values: RecipeFormValues): void;
  deleteDraft(recipeId: string | null): void;
  subscribe(listener: () => void): Unsubscribe;
}

export async function openRecipeDraftsStore({
  openDraft,
}: Pick<SessionScope, 'openDraft'>): Promise<RecipeDraftsStore> {
  const drafts = await openDraft('recipe-drafts', z.array(recipeDraftSchema));

  function listOtherDrafts(recipeId: string | null): RecipeDraft[] {
    return (drafts.getState() ?? []).filter((draft) => draft.recipeId !== recipeId);
  }

  return {
    getDraft: (recipeId) => drafts.getState()?.find((draft) => draft.recipeId === recipeId)?.values ?? null,
    saveDraft: (recipeId, values) =>
      void drafts.saveValue([...listOtherDrafts(recipeId), { recipeId, values }]),
    deleteDraft: (recipeId) => void drafts.saveValue(listOtherDrafts(recipeId)),
    subscribe: drafts.subscribe,
  };
}
