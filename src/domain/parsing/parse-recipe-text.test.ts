import { LIMITS } from '@domain/validation/limits';
import { parseRecipeText } from './parse-recipe-text';

const BODY = 'Ingredients\n2 leeks\n1 l stock\n\nMethod\n1. Slice the leeks.\n2. Simmer for 20 minutes.';
const INGREDIENTS = [{ text: '2 leeks' }, { text: '1 l stock' }];
const STEPS = ['Slice the leeks.', 'Simmer for 20 minutes.'];

describe('parseRecipeText', () => {
  it.each([
    ['headings', `Leek soup\nA warm bowl for cold days.\n${BODY}`],
    ['no headings', 'Leek soup\n2 leeks\n1 l stock\nSlice the leeks.\nSimmer for 20 minutes.'],
    [
      'inline headings',
      '# Leek soup\nIngredients: 2 leeks, 1 l stock\nMethod: Slice the leeks.\nSimmer for 20 minutes.',
    ],
  ])('splits a recipe with %s', (_format, text) => {
    expect(parseRecipeText(text).value).toMatchObject({
      title: 'Leek soup',
      ingredients: INGREDIENTS,
      steps: STEPS,
    });
  });

  it.each(['Pancakes', 'Banana bread', 'Hummus'])(
    'reads %j above measured ingredients as the title',
    (title) => {
      expect(parseRecipeText(`${title}\n2 eggs\nMix well.`).value.title).toBe(title);
    },
  );

  it.each(['Salt\n2 eggs', 'Hummus\nBread'])('finds no title in the ingredients %j', (ingredients) => {
    expect(parseRecipeText(`${ingredients}\nMix well.`).value.title).toBeNull();
  });

  it('returns null for the fields that the text lacks', () => {
    expect(parseRecipeText(BODY).value).toMatchObject({ title: null, servings: null, minutes: null });
  });

  it.each([
    ['Serves 4-6', 4],
    ['Servings\n2', 2],
    ['6 portions', 6],
    ['Makes 100 cookies', null],
  ])('reads the servings of %j as %j', (metadata, expected) => {
    expect(parseRecipeText(`Soup\n${metadata}\n${BODY}`).value.servings).toBe(expected);
  });

  it.each([
    ['Prep: 10 min | Cook: 25 min', 35],
    ['Prep Time\n10 mins\nTotal Time\n1 hr 5 mins', 65],
    ['Ready in 40 minutes', 40],
    ['Serves 4 | 25 minutes', 25],
    ['Total time: 24 hours', null],
  ])('reads the minutes of %j as %j', (metadata, expected) => {
    expect(parseRecipeText(`Soup\n${metadata}\n${BODY}`).value.minutes).toBe(expected);
  });

  it('reads a food name as the title when a blank line follows it', () => {
    expect(parseRecipeText('Hummus\n\n1 can chickpeas').value.title).toBe('Hummus');
  });

  it('reads a food name as an ingredient when the list continues below it', () => {
    expect(parseRecipeText('Hummus\n2 carrots').value.ingredients).toHaveLength(2);
  });

  it('starts the method at a numbered list below the ingredients', () => {
    expect(parseRecipeText('- 2 eggs\n1. Eggs go in a bowl').value.steps).toEqual(['Eggs go in a bowl']);
  });

  it('omits the nutrition section from the steps', () => {
    expect(parseRecipeText(`${BODY}\nNutrition\nCalories: 200`).value.steps).toEqual(STEPS);
  });

  it('rejects text above the length limit', () => {
    expect(parseRecipeText('a'.repeat(LIMITS.pastedTextLength + 1)).failure).toBe('text-too-long');
  });
});
