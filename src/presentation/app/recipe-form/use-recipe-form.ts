import { zodResolver } from '@hookform/resolvers/zod';
import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { recipeFormSchema, type RecipeFormOutput } from '@application/recipe-form/form-schema';
import type { RecipeFormValues } from '@application/recipe-form/form-values';
import { useSession } from '@presentation/base/hooks/use-session';

export type RecipeForm = UseFormReturn<RecipeFormValues, unknown, RecipeFormOutput>;

/** Starts from the draft of `recipeId`, and keeps a draft stored while the values differ from `baseValues`. */
export function useRecipeForm(recipeId: string | null, baseValues: RecipeFormValues): RecipeForm {
  const { recipeDrafts } = useSession();
  const form = useForm<RecipeFormValues, unknown, RecipeFormOutput>({
    resolver: zodResolver(recipeFormSchema),
    defaultValues: recipeDrafts.getDraft(recipeId) ?? baseValues,
    // Focus follows registration order, not layout order. useFieldScroll reveals the first error instead.
    shouldFocusError: false,
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (isEqual(values, baseValues)) recipeDrafts.deleteDraft(recipeId);
          else recipeDrafts.saveDraft(recipeId, cloneDeep(values));
        },
      }),
    [subscribe, recipeDrafts, recipeId, baseValues],
  );

  return form;
}
