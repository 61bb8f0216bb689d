import { openPersistedStore } from '@application/storage/persisted-store';
import { createFailure, createSuccess } from '@core/result';
import { buildIngredient, buildRecipe, buildRows } from '@domain/household/__fixtures__/row-builders';
import { openMealsStore } from './meals-store';

const TODAY = '2027-01-07';
const DINNER = { mealType: 'dinner', time: 30, householdSize: 2, diets: [], appliances: ['oven'] };
const LUNCH = { ...DINNER, mealType: 'lunch' };
const soup = buildRecipe('Soup', [buildIngredient('leek')], { origin: 'ai' });
const salad = buildRecipe('Salad', [buildIngredient('tomato')], { origin: 'ai' });

function buildResponse(...recipes) {
  return createSuccess({ recipes, classics: [] });
}

let suggestMeals;
let flushOutbox;
let storedValues;
let store;

function openStore() {
  const storage = {
    getItem: async (key) => storedValues.get(key) ?? null,
    setItem: async (key, value) => storedValues.set(key, value),
  };
  return openMealsStore({
    adapters: { mealSuggester: { suggestMeals } },
    repository: { flushOutbox, getSnapshot: buildRows },
    openDraft: (key, schema) => openPersistedStore({ storage, key, schema, onError: console.error }),
  });
}

beforeEach(async () => {
  suggestMeals = jest.fn().mockResolvedValue(buildResponse(soup));
  flushOutbox = jest.fn().mockResolvedValue(true);
  storedValues = new Map();
  store = await openStore();
});

describe('findMeals', () => {
  it('does not call the function before the outbox flush has ended', async () => {
    flushOutbox.mockReturnValue(new Promise(() => {}));
    void store.findMeals(DINNER, TODAY);
    await new Promise(setImmediate);
    expect(suggestMeals).not.toHaveBeenCalled();
  });

  it('calls the function after the outbox flush times out', async () => {
    flushOutbox.mockResolvedValue(false);
    await store.findMeals(DINNER, TODAY);
    expect(suggestMeals).toHaveBeenCalledWith({
      mealType: 'dinner',
      time: 30,
      today: TODAY,
      excludedIds: [],
    });
  });

  it('sends one request for two concurrent calls with the same query', async () => {
    await Promise.all([store.findMeals(DINNER, TODAY), store.findMeals({ ...DINNER }, TODAY)]);
    expect(suggestMeals).toHaveBeenCalledTimes(1);
  });

  it('ignores a response that arrives after that of a newer search', async () => {
    let resolveDinner;
    suggestMeals.mockReturnValueOnce(new Promise((resolve) => (resolveDinner = resolve)));
    const dinnerSearch = store.findMeals(DINNER, TODAY);
    await store.findMeals(LUNCH, TODAY);
    resolveDinner(buildResponse(salad));
    await dinnerSearch;
    expect(store.results.getState()).toMatchObject({ query: LUNCH, recipes: [soup] });
  });

  it('restores the results after a restart', async () => {
    await store.findMeals(DINNER, TODAY);
    expect((await openStore()).results.getState()).toMatchObject({ query: DINNER, recipes: [soup] });
  });

  it('keeps the previous results after a failure', async () => {
    await store.findMeals(DINNER, TODAY);
    suggestMeals.mockResolvedValue(createFailure('timeout'));
    await store.findMeals(LUNCH, TODAY);
    expect(store.results.getState()).toMatchObject({ query: DINNER, recipes: [soup] });
  });
});

describe('findOtherMeals', () => {
  beforeEach(() => store.findMeals(DINNER, TODAY));

  it('excludes every recipe that was shown', async () => {
    suggestMeals.mockResolvedValue(buildResponse(salad));
    await store.findOtherMeals(TODAY);
    await store.findOtherMeals(TODAY);
    expect(suggestMeals.mock.lastCall[0].excludedIds).toEqual([soup.id, salad.id]);
  });

  it('keeps the exclusions when a failed search is retried', async () => {
    suggestMeals.mockResolvedValueOnce(createFailure('timeout'));
    await store.findOtherMeals(TODAY);
    await store.search.getState().retrySearch();
    expect(suggestMeals).toHaveBeenNthCalledWith(3, expect.objectContaining({ excludedIds: [soup.id] }));
  });

  it('keeps the results when there are no others', async () => {
    suggestMeals.mockResolvedValue(buildResponse());
    await store.findOtherMeals(TODAY);
    expect(store.results.getState()).toMatchObject({ recipes: [soup], isExhausted: true });
  });
});

describe('retainOpenedRecipe', () => {
  it('stores each recipe once, the most recently opened first', async () => {
    [soup, salad, soup].forEach(store.retainOpenedRecipe);
    expect((await openStore()).openedRecipes.getState()).toEqual([soup, salad]);
  });
});
