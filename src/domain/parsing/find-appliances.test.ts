import { findAppliances } from './find-appliances';

describe('findAppliances', () => {
  it.each([
    ['Sauté the onion, then bake for 40 minutes.', ['stovetop', 'oven']],
    ['Simmer in a Dutch oven.', ['stovetop']],
    ['Air-fry for 12 minutes.', ['air fryer']],
    ['Heat in a microwave oven.', ['microwave']],
    ['Toss the roast beef with the baking soda and the boiled eggs.', []],
  ])('reads %j as %j', (step, expectedAppliances) => {
    expect(findAppliances([step])).toEqual(expectedAppliances);
  });
});
