import { buildIngredient, buildItem, buildRecipe } from '@domain/household/__fixtures__/row-builders';
import { suggestionsSchema } from '@domain/recipe/meal-suggester';
import { adminFirestore } from '../support/admin';
import { callFunction } from '../support/call-function';
import { createProfile, seedRows } from '../support/household-rows';
import { createTestUser } from '../support/test-user';

const ITEM_NAMES = ['egg', 'onion', 'garlic', 'tomato', 'potato', 'carrot', 'rice', 'pasta', 'cheddar'];
const DINNER_REQUEST = { time: null, mealType: 'dinner' };
const OWN_RECIPE = buildRecipe(
  'Family rice',
  [buildIngredient('rice', 200, 'g'), buildIngredient('egg', 2, 'pcs')],
  { createdAt: 5_000 },
);

async function createHousehold(rows = {}) {
  const user = await createTestUser();
  await seedRows(user.uid, {
    profile: [createProfile()],
    inventory: ITEM_NAMES.map((name) => buildItem(name)),
    ...rows,
  });
  return user;
}

function suggestMeals(user, overrides = {}) {
  return callFunction('suggestMeals', { ...DINNER_REQUEST, ...overrides }, user);
}

describe('suggestMeals', () => {
  let user;
  let response;

  beforeAll(async () => {
    user = await createHousehold({
      recipes: [OWN_RECIPE, { ...OWN_RECIPE, id: 'saved-suggestion', origin: 'ai' }],
    });
    response = await suggestMeals(user);
  });

  it('returns eight recipes that satisfy the response schema', () => {
    expect(suggestionsSchema.parse(response).recipes).toHaveLength(8);
  });

  it('returns classics as external recipes without minutes', () => {
    expect(response.classics[0]).toMatchObject({ origin: 'external', minutes: null, userId: null });
  });

  it('returns a composed recipe without an owner', () => {
    expect(response.recipes.find(({ origin }) => origin === 'ai').userId).toBeNull();
  });

  it('returns an own recipe with its id, owner and creation time', () => {
    expect(response.recipes).toContainEqual(
      expect.objectContaining({ id: OWN_RECIPE.id, userId: user.uid, createdAt: 5_000 }),
    );
  });

  it('does not treat a saved suggestion as an own recipe', () => {
    expect(response.recipes.map(({ id }) => id)).not.toContain('saved-suggestion');
  });

  it('omits classics under a time limit', async () => {
    expect((await suggestMeals(user, { time: 30 })).classics).toEqual([]);
  });

  it('returns eight other recipes when excludedIds holds the first set', async () => {
    const excludedIds = response.recipes.map(({ id }) => id);
    const { recipes } = await suggestMeals(user, { excludedIds });
    expect(recipes.filter(({ id }) => !excludedIds.includes(id))).toHaveLength(8);
  });

  it('applies the stored profile', async () => {
    const microwaveUser = await createHousehold({
      profile: [createProfile({ householdSize: 3, appliances: ['microwave'] })],
    });
    const { recipes } = await suggestMeals(microwaveUser);
    expect(new Set(recipes.flatMap(({ servings, appliances }) => [servings, ...appliances]))).toEqual(
      new Set([3, 'microwave']),
    );
  });

  it('compares best-before dates with the date in the request', async () => {
    const salmonUser = await createHousehold({
      inventory: [buildItem('salmon', { bestBefore: '2090-01-01' })],
    });
    const responses = await Promise.all(
      ['2090-01-01', '2090-01-02'].map((today) => suggestMeals(salmonUser, { today })),
    );
    expect(responses.map(({ recipes }) => recipes.length > 0)).toEqual([true, false]);
  });

  it('skips deleted rows', async () => {
    const emptyUser = await createHousehold({ inventory: [buildItem('rice', { deleted: true })] });
    expect(await suggestMeals(emptyUser)).toEqual({ recipes: [], classics: [] });
  });

  it('skips malformed rows', async () => {
    const corruptUser = await createHousehold();
    await adminFirestore.doc(`users/${corruptUser.uid}/inventory/malformed`).set({ name: 7, deleted: false });
    await adminFirestore
      .doc(`users/${corruptUser.uid}/recipes/malformed`)
      .set({ origin: 'own', deleted: false });
    expect((await suggestMeals(corruptUser)).recipes).toHaveLength(8);
  });

  it('rejects a user without a profile', async () => {
    await expect(suggestMeals(await createTestUser())).rejects.toMatchObject({
      code: 'failed-precondition',
      message: expect.stringContaining('profile'),
    });
  });

  it('rejects a request without an ID token', async () => {
    await expect(suggestMeals(null)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it.each([
    ['mealType', 'brunch'],
    ['time', 0],
    ['time', '30'],
    ['today', '2030-02-30'],
    ['excludedIds', Array(201).fill('id')],
  ])('rejects an invalid %s', async (field, value) => {
    await expect(suggestMeals(user, { [field]: value })).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining(field),
    });
  });
});
