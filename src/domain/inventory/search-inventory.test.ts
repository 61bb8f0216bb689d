import { normalizeName } from '@domain/food/normalize-name';
import { buildItem } from '@domain/household/__fixtures__/row-builders';
import { searchInventory } from './search-inventory';

const NAMES = ['Crème fraîche', 'Cheddar', 'Zucchini', 'حمص'];
const inventory = NAMES.map((name) => buildItem(normalizeName(name), { name }));

it.each([
  ['cre', ['Crème fraîche']],
  ['FRAÎ', ['Crème fraîche']],
  ['courgettes', ['Zucchini']],
  ['cheese', ['Cheddar']],
  ['حم', ['حمص']],
  ['.*', []],
  ['constructor', []],
  ['  ', NAMES],
])('searching for "%s" finds %j', (query, expectedNames) => {
  expect(searchInventory(inventory, query).map((item) => item.name)).toEqual(expectedNames);
});
