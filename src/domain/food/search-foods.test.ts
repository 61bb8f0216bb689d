import { searchFoodNames } from './search-foods';

describe('searchFoodNames', () => {
  it.each([
    ['first letters', 'tom', 'tomato'],
    ['a later word', 'breast', 'chicken breast'],
    ['several word prefixes', 'chi bre', 'chicken breast'],
    ['a regional name', 'courg', 'courgette'],
    ['missing accents', 'creme f', 'crème fraîche'],
    ['a plural', 'lemons', 'lemon'],
    ['a half-typed plural', 'strawberri', 'strawberry'],
    ['a missing letter', 'chiken', 'chicken'],
    ['swapped letters', 'mlik', 'milk'],
    ['a wrong first letter', 'kucumber', 'cucumber'],
    ['a derived food', 'frozen bro', 'frozen broccoli'],
  ])('handles %s', (_form, query, expected) => {
    expect(searchFoodNames(query, [], 5)[0]).toBe(expected);
  });

  it("ranks the household's names first", () => {
    expect(searchFoodNames('ch', ["Nana's chutney"], 5)[0]).toBe("Nana's chutney");
  });

  it('offers a food once', () => {
    expect(searchFoodNames('tom', ['Tomatoes'], 5)).not.toContain('tomato');
  });

  it('returns at most `limit` names', () => {
    expect(searchFoodNames('c', [], 3)).toHaveLength(3);
  });

  it.each(['', '  ', '(', 'xqzv'])('returns nothing for %j', (query) => {
    expect(searchFoodNames(query, [], 5)).toEqual([]);
  });
});
