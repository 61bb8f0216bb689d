import uniq from 'lodash/uniq';
import { findFood } from '@domain/food/find-food';
import { APPLIANCES } from '@domain/profile/profile';
import { recipeSchema } from '@domain/recipe/recipe';
import { buildRequest } from '../__fixtures__/meal-requests';
import { resolveMethod } from '../dish-slots';
import { fillSlots } from '../fill-slots';
import { FOOD_TABLE } from '../foods/food-table';
import { createKitchen } from '../kitchen';
import { renderRecipe } from '../rendering/render-recipe';
import { listPlaceholders, toStep } from '../rendering/template';
import { ALL_DISHES } from './all-dishes';
import { SHARED_SLOTS } from './shared-slots';

function resolveMethods(dish) {
  return dish.methods.map((method) => resolveMethod(method, dish));
}

const contentSchema = recipeSchema.pick({ title: true, minutes: true, ingredients: true, steps: true });
const methods = ALL_DISHES.flatMap((dish) => resolveMethods(dish));
const slots = methods.flatMap((method) =>
  method.slots.map((slot) => ({ ...slot, method, label: `${method.title}: ${slot.name}` })),
);

function renderWith(method, names) {
  const { inventory, profile, today } = buildRequest(names, { appliances: [...APPLIANCES] });
  const filledSlots = fillSlots(method.slots, createKitchen(inventory, profile, today), {
    variantIndex: 0,
    isQuick: false,
  });
  return filledSlots && renderRecipe(method, filledSlots, profile);
}

function listStepPlaceholders(method) {
  return method.steps.flatMap((step) => listPlaceholders(toStep(step).text));
}

function listLabels(faultySlots) {
  return faultySlots.map(({ label }) => label);
}

describe('dish definitions', () => {
  it('has at least 150 different dishes', () => {
    expect(uniq(ALL_DISHES.map(({ name }) => name)).length).toBeGreaterThanOrEqual(150);
  });

  it.each(APPLIANCES.filter((appliance) => appliance !== 'toaster'))(
    'has a method for the %s',
    (appliance) => {
      expect(methods.some(({ appliances }) => appliances.includes(appliance))).toBe(true);
    },
  );

  it('uses every required slot in the steps of every method', () => {
    const unusedSlots = slots.filter(
      ({ name, method }) => !listStepPlaceholders(method).some(({ slotNames }) => slotNames.includes(name)),
    );
    expect(listLabels(unusedSlots)).toEqual([]);
  });

  it('uses every slot that a dish declares or recommends', () => {
    const unusedNames = ALL_DISHES.flatMap((dish) => {
      const usedNames = resolveMethods(dish).flatMap((method) => method.slots.map(({ name }) => name));
      return [...Object.keys(dish.slots ?? {}), ...(dish.recommended ?? [])]
        .filter((name) => !usedNames.includes(name))
        .map((name) => `${dish.name}: ${name}`);
    });
    expect(unusedNames).toEqual([]);
  });

  it('uses every shared slot', () => {
    expect(Object.keys(SHARED_SLOTS).filter((name) => !slots.some((slot) => slot.name === name))).toEqual([]);
  });

  it('uses every food that has cooking facts', () => {
    const usedFoods = new Set(slots.flatMap(({ foods }) => foods));
    expect(Object.keys(FOOD_TABLE).filter((name) => !usedFoods.has(name))).toEqual([]);
  });

  it('sets usesProcedure on exactly the slots that a step cooks with :cook', () => {
    const mismatchedSlots = slots.filter(
      ({ name, method, usesProcedure = false }) =>
        usesProcedure !==
        listStepPlaceholders(method).some(
          ({ slotNames, modifier }) => modifier === 'cook' && slotNames.includes(name),
        ),
    );
    expect(listLabels(mismatchedSlots)).toEqual([]);
  });

  it('has a preparation for the cut of every slot', () => {
    const missingCuts = slots
      .filter(({ usesProcedure }) => !usesProcedure)
      .flatMap(({ foods, cut, label }) =>
        foods
          .filter((name) => {
            const { preparation } = FOOD_TABLE[name];
            return typeof preparation === 'object' && (preparation[cut] ?? preparation.default) === undefined;
          })
          .map((name) => `${label}: ${name}`),
      );
    expect(missingCuts).toEqual([]);
  });

  it('renders every method from its required slots alone', () => {
    const failedMethods = methods.filter((method) => {
      const requiredSlots = method.slots.filter(({ presence }) => presence === 'required');
      return !renderWith(
        method,
        requiredSlots.map(({ foods }) => foods[0]),
      );
    });
    expect(failedMethods.map(({ title }) => title)).toEqual([]);
  });
});

describe('every method with every food that it accepts', () => {
  let recipes;

  beforeAll(() => {
    recipes = methods.flatMap((method) => {
      const names = uniq(method.slots.flatMap(({ foods }) => foods));
      const alternativeNames = uniq(method.slots.flatMap(({ foods }) => foods.slice(1)));
      return [names, ...alternativeNames.map((name) => [name])].flatMap(
        (kitchenNames) => renderWith(method, kitchenNames) ?? [],
      );
    });
  });

  function listTitles(isFaulty) {
    return uniq(recipes.filter(isFaulty).map(({ title }) => title));
  }

  it('satisfies the recipe schema', () => {
    expect(listTitles((recipe) => !contentSchema.safeParse(recipe).success)).toEqual([]);
  });

  it('writes each step as whole sentences', () => {
    const malformedText = /[{}[\]]| [,.]|,,|\.\.| {2}|\b(\w+) \1\b|\b(the|with|and)[,.]|^[^A-Z]|[^.]$/;
    expect(uniq(recipes.flatMap(({ steps }) => steps)).filter((step) => malformedText.test(step))).toEqual(
      [],
    );
  });

  it('writes titles without a repeated "with" or "and"', () => {
    expect(
      listTitles(({ title }) => /\b(\w+) \1\b|\bwith\b.*\bwith\b|\band( \S+){1,2} and\b/i.test(title)),
    ).toEqual([]);
  });

  it('lists no ingredient twice', () => {
    expect(
      listTitles(
        ({ ingredients }) =>
          uniq(ingredients.map(({ normalizedName }) => normalizedName)).length < ingredients.length,
      ),
    ).toEqual([]);
  });

  it('lists only ingredients that the catalog knows', () => {
    const names = uniq(recipes.flatMap(({ ingredients }) => ingredients.map(({ name }) => name)));
    expect(names.filter((name) => !findFood(name))).toEqual([]);
  });

  it('gives every temperature in both scales', () => {
    expect(listTitles(({ steps }) => /°C(?! \/ \d+ °F)/.test(steps.join(' ')))).toEqual([]);
  });

  it.each([
    ['raw poultry', /^(ground |whole )?(chicken|turkey)( breast| thigh| drumstick| leg| wing)?$/, /74 °C/],
    ['ground meat and fresh sausage', /^(ground (beef|pork|lamb|meat)|sausage)$/, /7[14] °C/],
    ['raw fish', /^(salmon|trout|fish|white fish)$/, /63 °C/],
    ['whole cuts of pork', /^pork( chop| tenderloin| shoulder)?$/, /63 °C|falls? apart/],
    ['dried beans', /^dried (bean|chickpea)$/, /boil hard for 10 minutes|high pressure for 45 minutes/],
  ])('states how %s is cooked safely', (_, foodPattern, safetyPattern) => {
    expect(
      listTitles(
        ({ ingredients, steps }) =>
          ingredients.some(({ normalizedName }) => foodPattern.test(normalizedName)) &&
          !safetyPattern.test(steps.join(' ')),
      ),
    ).toEqual([]);
  });
});
