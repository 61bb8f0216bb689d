import { getFoodPicture } from './picture';

describe('getFoodPicture', () => {
  it.each([
    ['its own picture', 'Tomatoes', 'tomato'],
    ["its parent's picture", 'red onion', 'onion'],
    ["its group's picture", 'sumac', 'spice-jar'],
    ['the neutral picture', 'moon drops', 'basket'],
  ])('returns %s for %s', (_source, name, expected) => {
    expect(getFoodPicture(name)).toBe(expected);
  });
});
