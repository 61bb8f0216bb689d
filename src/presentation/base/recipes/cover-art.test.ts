import { buildIngredient, buildRecipe } from '@domain/household/__fixtures__/row-builders';
import { composeCoverArt } from './cover-art';

function composeForIngredients(title, names) {
  return composeCoverArt(
    buildRecipe(
      title,
      names.map((name) => buildIngredient(name)),
    ),
  );
}

describe('composeCoverArt', () => {
  it('shows the main vegetable, not meat, for a vegetable roast', () => {
    expect(composeForIngredients('Roast cauliflower', ['garlic', 'cauliflower']).dishPicture).toBe(
      'cauliflower',
    );
  });

  it('shows each food picture once, without staples or unknown foods', () => {
    const names = ['salt', 'cheddar', 'parmesan', 'xyzzy', 'tomato'];
    expect(composeForIngredients('Pizza', names).foodPictures).toEqual(['tomato', 'cheese']);
  });
});
