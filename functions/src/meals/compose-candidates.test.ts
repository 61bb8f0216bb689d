import { composeDish, YESTERDAY } from './__fixtures__/meal-requests';

const STIR_FRY_ITEMS = ['soy sauce', 'garlic', 'broccoli'];
const SALAD_ITEMS = ['tomato', 'lemon'];

function listNames(recipe) {
  return recipe.ingredients.map(({ normalizedName }) => normalizedName);
}

function findIngredient(recipe, name) {
  return recipe.ingredients.find(({ normalizedName }) => normalizedName === name);
}

function joinSteps(recipe) {
  return recipe.steps.join(' ');
}

describe('choice of foods', () => {
  it.each(['whole chicken', 'chicken drumstick', 'chicken wing', 'beef brisket'])(
    'does not stir-fry %s',
    (name) => {
      expect(listNames(composeDish('stir-fry', [...STIR_FRY_ITEMS, name, 'tofu']))[0]).toBe('tofu');
    },
  );

  it.each(['dried chickpeas', 'soaked chickpeas', 'uncooked chickpeas'])(
    'does not serve %s as canned',
    (name) => {
      expect(listNames(composeDish('bean salad', [...SALAD_ITEMS, name, 'black beans']))[0]).toBe(
        'black bean',
      );
    },
  );

  it('lists the kind that is in the kitchen', () => {
    expect(composeDish('tomato pasta', ['penne', 'canned tomatoes']).title).toBe('Penne with tomato sauce');
  });

  it('proposes a diet-safe purchase in place of an item that breaks the diet', () => {
    expect(listNames(composeDish('tomato pasta', ['penne', 'tomato'], { diets: ['gluten-free'] }))).toContain(
      'gluten-free pasta',
    );
  });

  it('uses the fresh one of two items of the same meat', () => {
    const items = [...STIR_FRY_ITEMS, { name: 'steak', bestBefore: YESTERDAY }, 'steak'];
    expect(listNames(composeDish('stir-fry', items))).toContain('steak');
  });

  it('does not reheat expired leftover rice', () => {
    expect(
      listNames(composeDish('fried rice', [{ name: 'leftover rice', bestBefore: YESTERDAY }, 'peas'])),
    ).not.toContain('cooked rice');
  });

  it('never proposes to buy a leftover', () => {
    expect(listNames(composeDish('fried rice', ['peas']))).not.toContain('cooked rice');
  });

  it('adds no optional cheese to fish', () => {
    expect(listNames(composeDish('creamy pasta', ['salmon', 'pasta', 'cream', 'parmesan']))).not.toContain(
      'parmesan',
    );
  });
});

describe('ingredient list', () => {
  it('requires a side that the title names', () => {
    expect(
      findIngredient(composeDish('stir-fry', [...STIR_FRY_ITEMS, 'tofu', 'rice']), 'rice').optional,
    ).toBe(false);
  });

  it('requires the stock that replaces the water of a soup', () => {
    expect(
      findIngredient(composeDish('lentil soup', ['lentils', 'vegetable stock']), 'vegetable stock').optional,
    ).toBe(false);
  });

  it('lists a recommended garnish as optional', () => {
    expect(findIngredient(composeDish('tomato pasta', ['pasta', 'tomato']), 'parmesan').optional).toBe(true);
  });

  it('counts eggs in whole pieces', () => {
    expect(
      findIngredient(composeDish('pancakes', ['flour'], { mealType: 'breakfast', householdSize: 1 }), 'egg')
        .quantity,
    ).toBe(1);
  });
});

describe('steps', () => {
  it('adds carrots before spinach', () => {
    expect(joinSteps(composeDish('vegetable stir-fry', ['spinach', 'carrot']))).toContain(
      'Add the carrots and stir-fry for 4 minutes, then add the spinach and stir-fry for another 2 minutes',
    );
  });

  it('does not boil cooked rice', () => {
    expect(joinSteps(composeDish('stir-fry', [...STIR_FRY_ITEMS, 'tofu', 'cooked rice']))).toMatch(
      /^(?!.*boil).*Reheat the cooked rice/,
    );
  });

  it('thaws frozen meat before cutting it', () => {
    expect(joinSteps(composeDish('stir-fry', [...STIR_FRY_ITEMS, 'frozen chicken breast']))).toMatch(
      /Thaw the chicken breast.*cut the chicken breast/,
    );
  });

  it('cooks a side with the appliance that the household has', () => {
    expect(composeDish('pesto pasta', ['pesto', 'pasta'], { appliances: ['microwave'] }).appliances).toEqual([
      'microwave',
    ]);
  });

  it('tells a large household to use two pans', () => {
    expect(composeDish('stir-fry', STIR_FRY_ITEMS, { householdSize: 12 }).steps[0]).toContain(
      'two large pans',
    );
  });
});

describe('minutes', () => {
  it('includes the longer cooking time of brown rice', () => {
    const [whiteMinutes, brownMinutes] = ['rice', 'brown rice'].map(
      (rice) => composeDish('sushi bowl', ['canned tuna', rice]).minutes,
    );
    expect([whiteMinutes, brownMinutes]).toEqual([20, 40]);
  });

  it('grows with the number of batches', () => {
    const [minutesForTwo, minutesForTwelve] = [2, 12].map(
      (householdSize) => composeDish('pancakes', ['flour'], { mealType: 'breakfast', householdSize }).minutes,
    );
    expect(minutesForTwelve).toBeGreaterThanOrEqual(minutesForTwo + 10);
  });

  it('drops an optional side that exceeds the time limit', () => {
    expect(composeDish('stir-fry', [...STIR_FRY_ITEMS, 'tofu', 'brown rice'], { time: 30 }).title).toBe(
      'Tofu and broccoli stir-fry',
    );
  });

  it('falls back to a faster appliance under a time limit', () => {
    const overrides = { appliances: ['slow cooker', 'pressure cooker'], time: 90 };
    expect(composeDish('meat stew', ['stewing beef', 'carrot'], overrides).appliances).toEqual([
      'pressure cooker',
    ]);
  });
});
