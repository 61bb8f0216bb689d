import { normalizeName } from '@domain/food/normalize-name';
import { deriveId } from '@domain/household/derive-id';
import { type Recipe, type RecipeIngredient, recipeSchema } from '@domain/recipe/recipe';

type RecipeContent = Pick<
  Recipe,
  'title' | 'mealType' | 'minutes' | 'appliances' | 'dishFamily' | 'ingredients' | 'steps'
>;

export const DEMO_HOUSEHOLD_SIZE = 4;

function createIngredient(
  name: string,
  quantity: number | null = null,
  unit: string | null = null,
): RecipeIngredient {
  return { name, normalizedName: normalizeName(name), quantity, unit, optional: false };
}

function createRecipe(content: RecipeContent): Recipe {
  return recipeSchema.parse({
    ...content,
    id: deriveId('demo-recipe', content.title),
    origin: 'own',
    externalId: null,
    servings: DEMO_HOUSEHOLD_SIZE,
    imageUrl: null,
    createdAt: Date.UTC(2026, 0, 1),
  });
}

export const DEMO_RECIPES = {
  pancakes: createRecipe({
    title: 'Banana oat pancakes',
    mealType: 'breakfast',
    minutes: 25,
    appliances: ['stovetop'],
    dishFamily: 'pancakes',
    ingredients: [
      createIngredient('banana', 2),
      createIngredient('egg', 2),
      createIngredient('milk', 250, 'ml'),
      createIngredient('flour', 150, 'g'),
      createIngredient('oats', 60, 'g'),
      createIngredient('butter', 20, 'g'),
      { ...createIngredient('maple syrup'), optional: true },
    ],
    steps: [
      'Mash the bananas, then whisk in the eggs and milk.',
      'Stir in the flour and oats, and rest the batter for 5 minutes.',
      'Fry small ladlefuls in the butter over medium heat, about 2 minutes a side.',
      'Serve warm, with maple syrup if you like.',
    ],
  }),
  roastChicken: createRecipe({
    title: 'Lemon chicken with potatoes',
    mealType: 'dinner',
    minutes: 55,
    appliances: ['oven'],
    dishFamily: 'roast',
    ingredients: [
      createIngredient('chicken thigh', 600, 'g'),
      createIngredient('potato', 800, 'g'),
      createIngredient('lemon', 1),
      createIngredient('onion', 1),
      createIngredient('olive oil', 2, 'tbsp'),
      createIngredient('salt'),
    ],
    steps: [
      'Heat the oven to 200 °C (400 °F).',
      'Cut the potatoes, onion and lemon into wedges. Toss them in a roasting pan with the oil and salt.',
      'Lay the chicken on top and roast for 45 minutes, until it reaches 74 °C (165 °F) inside.',
      'Squeeze the roasted lemon over everything.',
    ],
  }),
  curry: createRecipe({
    title: 'Chickpea and spinach curry',
    mealType: 'dinner',
    minutes: 30,
    appliances: ['stovetop'],
    dishFamily: 'curry',
    ingredients: [
      createIngredient('chickpeas', 2, 'pack'),
      createIngredient('spinach', 200, 'g'),
      createIngredient('coconut milk', 400, 'ml'),
      createIngredient('onion', 1),
      createIngredient('ginger', 20, 'g'),
      createIngredient('curry powder', 2, 'tbsp'),
      createIngredient('rice', 300, 'g'),
      createIngredient('oil', 1, 'tbsp'),
    ],
    steps: [
      'Put the rice on to cook.',
      'Chop the onion and ginger and soften them in the oil for 5 minutes. Stir in the curry powder.',
      'Add the drained chickpeas and the coconut milk, and simmer for 12 minutes.',
      'Fold in the spinach until it wilts, and serve over the rice.',
    ],
  }),
  salmonBowl: createRecipe({
    title: 'Honey soy salmon bowls',
    mealType: 'dinner',
    minutes: 30,
    appliances: ['stovetop', 'oven'],
    dishFamily: 'bowl',
    ingredients: [
      createIngredient('salmon', 500, 'g'),
      createIngredient('rice', 300, 'g'),
      createIngredient('broccoli', 1),
      createIngredient('ginger', 15, 'g'),
      createIngredient('soy sauce', 3, 'tbsp'),
      createIngredient('honey', 1, 'tbsp'),
    ],
    steps: [
      'Heat the oven to 200 °C (400 °F) and put the rice on to cook.',
      'Grate the ginger into the soy sauce and honey, and spoon it over the salmon.',
      'Bake for 12 minutes, until the salmon flakes. Meanwhile, steam the broccoli in florets.',
      'Share the rice, broccoli and salmon between bowls.',
    ],
  }),
  soup: createRecipe({
    title: 'Leek and potato soup',
    mealType: 'lunch',
    minutes: 40,
    appliances: ['stovetop', 'blender'],
    dishFamily: 'soup',
    ingredients: [
      createIngredient('leek', 3),
      createIngredient('potato', 500, 'g'),
      createIngredient('butter', 30, 'g'),
      createIngredient('water', 800, 'ml'),
      createIngredient('milk', 200, 'ml'),
      createIngredient('salt'),
    ],
    steps: [
      'Slice and rinse the leeks, then soften them in the butter for 10 minutes.',
      'Add the diced potatoes, water and salt, and simmer for 20 minutes.',
      'Pour in the milk, let the soup cool a little, and blend it in batches until smooth.',
    ],
  }),
};
