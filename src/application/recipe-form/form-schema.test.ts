import { buildIngredient, buildRecipe } from '@domain/household/__fixtures__/row-builders';
import { recipeFormSchema, updateOwnRecipe } from './form-schema';
import { toFormValues } from './form-values';

const recipe = buildRecipe('Soup', [buildIngredient('leek', 0.333333, 'cup')], { dishFamily: 'soup' });
const values = toFormValues(recipe);

it('saves an unedited recipe unchanged', () => {
  expect(updateOwnRecipe(recipe, recipeFormSchema.parse(values))).toEqual(recipe);
});

it('parses blank minutes as unknown', () => {
  expect(recipeFormSchema.parse({ ...values, minutes: ' ' }).minutes).toBeNull();
});

it.each([
  ['title', ' '],
  ['minutes', '0'],
  ['minutes', '601'],
  ['minutes', '2.5'],
  ['minutes', 'soon'],
  ['servings', ''],
  ['servings', '49'],
  ['ingredients', []],
  ['steps', []],
  ['pendingIngredients', '500 g'],
])('reports one issue on %s for %j', (fieldName, value) => {
  expect(recipeFormSchema.safeParse({ ...values, [fieldName]: value }).error.issues).toMatchObject([
    { path: [fieldName] },
  ]);
});

it('reports an overlong step at its index', () => {
  const steps = [{ text: 'Chop.' }, { text: 'x'.repeat(1_001) }];
  expect(recipeFormSchema.safeParse({ ...values, steps }).error.issues).toMatchObject([
    { path: ['steps', 1, 'text'], message: 'too-long' },
  ]);
});
