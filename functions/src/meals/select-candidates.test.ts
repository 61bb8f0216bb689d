import range from 'lodash/range';
import { buildRequest } from './__fixtures__/meal-requests';
import { selectCandidates } from './select-candidates';

function buildSource(dishName, ...variants) {
  const candidates = variants.map((overrides, index) => ({
    recipe: { id: `${dishName}-${index}` },
    features: {
      family: dishName,
      isOwn: false,
      mainGroup: dishName,
      isMainMissing: false,
      missingCount: 0,
      kitchenFoodCount: 3,
      featuredGroups: [],
      useSoonGroups: [],
      hasProtein: true,
      usesPerishableProtein: false,
      ...overrides,
    },
  }));
  return {
    dishName,
    previews: candidates.map(({ features }) => features),
    listCandidates: jest.fn(() => candidates),
  };
}

function selectIds(sources, excludedIds = []) {
  return selectCandidates(sources, buildRequest([], { excludedIds })).map(({ recipe }) => recipe.id);
}

describe('selectCandidates', () => {
  it('selects one variant of a dish', () => {
    expect(selectIds([buildSource('soup', {}, {})])).toEqual(['soup-0']);
  });

  it('prefers the variant with a new main ingredient', () => {
    const sources = [
      buildSource('soup', { mainGroup: 'chicken' }),
      buildSource('curry', { mainGroup: 'chicken' }, { mainGroup: 'lentil' }),
    ];
    expect(selectIds(sources)).toEqual(['soup-0', 'curry-1']);
  });

  it('selects three complete meals even when they share a main ingredient', () => {
    const incompleteSources = range(8).map((index) => buildSource(`incomplete${index}`, { missingCount: 1 }));
    const completeSources = range(3).map((index) =>
      buildSource(`complete${index}`, { mainGroup: 'egg', family: 'eggs' }),
    );
    expect(selectIds([...incompleteSources, ...completeSources]).slice(0, 3)).toEqual([
      'complete0-0',
      'complete1-0',
      'complete2-0',
    ]);
  });

  it('prefers another dish to a variant of an excluded recipe', () => {
    expect(
      selectIds([buildSource('soup', {}, {}), buildSource('curry', { missingCount: 2 })], ['soup-0']),
    ).toEqual(['curry-0', 'soup-1']);
  });

  it('skips a meal that uses nothing from the kitchen', () => {
    expect(selectIds([buildSource('soup', { kitchenFoodCount: 0, missingCount: 3 })])).toEqual([]);
  });

  it('does not render a dish whose preview cannot be selected', () => {
    const weakSource = buildSource('weak', { missingCount: 4 });
    selectIds([weakSource, ...range(8).map((index) => buildSource(`dish${index}`, {}))]);
    expect(weakSource.listCandidates).not.toHaveBeenCalled();
  });
});
