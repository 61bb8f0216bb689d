import { findClassicsExclusion, getDefaultMealType, getInitialFilters, hasSameProfile } from './meal-query';

describe('getDefaultMealType', () => {
  it.each([
    [0, 'dinner'],
    [4, 'breakfast'],
    [10, 'breakfast'],
    [11, 'lunch'],
    [14, 'lunch'],
    [15, 'dinner'],
  ])('maps hour %i to %s', (hour, expectedMealType) => {
    expect(getDefaultMealType(hour)).toBe(expectedMealType);
  });
});

describe('getInitialFilters', () => {
  it('restores a search for a meal that is still ahead', () => {
    expect(getInitialFilters({ mealType: 'dinner', time: 30 }, 12)).toEqual({ mealType: 'dinner', time: 30 });
  });

  it('ignores a search for a meal that is over', () => {
    expect(getInitialFilters({ mealType: 'breakfast', time: 15 }, 18)).toEqual({
      mealType: 'dinner',
      time: null,
    });
  });
});

describe('hasSameProfile', () => {
  const profile = { householdSize: 2, diets: ['vegan'], appliances: ['oven', 'grill'] };

  it('ignores the order of list values', () => {
    expect(hasSameProfile(profile, { ...profile, appliances: ['grill', 'oven'] })).toBe(true);
  });

  it.each([{ householdSize: 3 }, { diets: ['vegan', 'nut-free'] }, { appliances: ['oven'] }])(
    'detects the change %j',
    (change) => {
      expect(hasSameProfile(profile, { ...profile, ...change })).toBe(false);
    },
  );
});

describe('findClassicsExclusion', () => {
  it.each([
    [['oven'], null, null],
    [['stovetop'], 30, 'time-limit'],
    [['microwave'], null, 'appliances'],
    [['microwave'], 30, 'appliances'],
  ])('maps appliances %j and time %s to %s', (appliances, time, expectedExclusion) => {
    expect(findClassicsExclusion({ appliances, time })).toBe(expectedExclusion);
  });
});
