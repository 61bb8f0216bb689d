import { LIMITS } from '@domain/validation/limits';
import { addParsedRecipe, addPendingText, detectWholeRecipe } from './add-parsed-text';
import { createBlankValues } from './form-values';

const BLANK_VALUES = createBlankValues(2);
const EGG_ROW = { name: 'egg', quantity: 2, unit: 'pcs', optional: false };
const RECIPE_TEXT = 'Crepes\nServes 4\nIngredients\n2 eggs\n250 ml milk\nMethod\n1. Whisk.\n2. Fry.';

describe('addPendingText', () => {
  it('keeps only an invalid line in the add field', () => {
    const values = addPendingText({ ...BLANK_VALUES, pendingIngredients: '2 eggs\n20000 g flour' });
    expect(values).toMatchObject({ ingredients: [EGG_ROW], pendingIngredients: '20000 g flour' });
  });

  it('keeps ingredients over the limit in the add field', () => {
    const ingredients = Array(LIMITS.ingredientCount - 1).fill(EGG_ROW);
    expect(
      addPendingText({ ...BLANK_VALUES, ingredients, pendingIngredients: 'milk\nflour' }).pendingIngredients,
    ).toBe('flour');
  });

  it('keeps steps over the limit in the add field', () => {
    const steps = Array(LIMITS.stepCount - 1).fill({ text: 'Stir.' });
    expect(addPendingText({ ...BLANK_VALUES, steps, pendingSteps: 'Bake.\nServe.' }).pendingSteps).toBe(
      'Serve.',
    );
  });

  it('keeps text that yields no row', () => {
    expect(addPendingText({ ...BLANK_VALUES, pendingIngredients: 'Serves 4' }).pendingIngredients).toBe(
      'Serves 4',
    );
  });
});

describe('addParsedRecipe', () => {
  it('keeps a typed title', () => {
    expect(
      addParsedRecipe({ ...BLANK_VALUES, title: 'Sunday crepes' }, detectWholeRecipe(RECIPE_TEXT)).title,
    ).toBe('Sunday crepes');
  });

  it('keeps the servings of existing ingredients', () => {
    expect(
      addParsedRecipe({ ...BLANK_VALUES, ingredients: [EGG_ROW] }, detectWholeRecipe(RECIPE_TEXT)).servings,
    ).toBe('2');
  });
});

describe('detectWholeRecipe', () => {
  it.each([
    ['an ingredient list', '2 eggs\n250 ml milk\n100 g flour'],
    ['a method', '1. Whisk the eggs.\n2. Add the milk.\n3. Fry.'],
    [
      'a method whose steps start with food names',
      'Butter a tin.\nCream butter and sugar.\nFlour the counter.\nBake for 20 minutes.',
    ],
  ])('returns null for %s', (_description, text) => {
    expect(detectWholeRecipe(text)).toBeNull();
  });
});
