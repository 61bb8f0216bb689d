import { buildItem } from '@domain/household/__fixtures__/row-builders';
import { listLackingFoods } from './household-foods';

const pastInventory = [
  buildItem('butter'),
  buildItem('milk'),
  buildItem('milk'),
  buildItem('rice', { location: 'pantry' }),
];
const listNames = (inventory) =>
  listLackingFoods(pastInventory, inventory, 'fridge').map((item) => item.name);

it("lists the location's past foods, the most frequent first", () => {
  expect(listNames([])).toEqual(['milk', 'butter']);
});

it('leaves out a food that is in stock at any location', () => {
  expect(listNames([buildItem('butter', { location: 'counter' })])).toEqual(['milk']);
});
