import type { FoodCategory } from '../food';

/** A rule for names of the form "SOURCE HEAD" that the catalog need not list, such as "peach juice". */
export interface CompoundRule {
  head: string;
  sourceCategories: readonly FoodCategory[];
  /** The canonical name of the food whose facts, diets included, the compound starts from. */
  template: string;
  parent: string | null;
}

const PRODUCE: readonly FoodCategory[] = ['fruit', 'vegetable'];
const SWEET_FLAVORS: readonly FoodCategory[] = [
  ...PRODUCE,
  'nut',
  'baking',
  'sweetener',
  'drink',
  'herb',
  'spice',
];
const FILLINGS: readonly FoodCategory[] = ['vegetable', 'meat', 'seafood', 'legume', 'dairy', 'egg'];

function createKindRule(head: string, sourceCategories: readonly FoodCategory[]): CompoundRule {
  return { head, sourceCategories, template: head, parent: head };
}

export const COMPOUND_RULES: readonly CompoundRule[] = [
  createKindRule('juice', ['fruit']),
  createKindRule('jam', ['fruit']),
  createKindRule('marmalade', ['fruit']),
  createKindRule('sorbet', ['fruit']),
  createKindRule('brandy', ['fruit']),
  createKindRule('smoothie', PRODUCE),
  createKindRule('chutney', PRODUCE),
  createKindRule('hummus', PRODUCE),
  createKindRule('vinegar', ['fruit', 'herb']),
  createKindRule('sausage', ['meat']),
  createKindRule('liver', ['meat']),
  createKindRule('cracker', ['grain', 'seed', 'herb']),
  ...['ice cream', 'cake', 'cookie', 'muffin'].map((head) => createKindRule(head, SWEET_FLAVORS)),
  ...['soup', 'curry', 'pizza', 'sandwich', 'dumpling', 'ravioli'].map((head) =>
    createKindRule(head, FILLINGS),
  ),
  { head: 'juice', sourceCategories: ['vegetable'], template: 'carrot juice', parent: null },
  { head: 'yogurt', sourceCategories: ['fruit'], template: 'flavored yogurt', parent: 'flavored yogurt' },
  { head: 'tea', sourceCategories: ['fruit', 'herb'], template: 'herbal tea', parent: 'herbal tea' },
  { head: 'stock', sourceCategories: ['meat', 'seafood'], template: 'stock', parent: 'stock' },
  { head: 'pie', sourceCategories: [...FILLINGS, 'fruit', 'nut'], template: 'meat pie', parent: null },
  { head: 'puree', sourceCategories: ['fruit'], template: 'applesauce', parent: null },
  { head: 'zest', sourceCategories: ['fruit'], template: 'orange zest', parent: null },
  { head: 'syrup', sourceCategories: ['fruit', 'herb'], template: 'simple syrup', parent: null },
  { head: 'extract', sourceCategories: ['fruit', 'nut', 'spice'], template: 'lemon extract', parent: null },
  { head: 'oil', sourceCategories: ['nut', 'seed', 'herb'], template: 'garlic oil', parent: null },
  {
    head: 'flour',
    sourceCategories: ['nut', 'seed', 'grain', 'legume'],
    template: 'rice flour',
    parent: null,
  },
  { head: 'flake', sourceCategories: ['grain'], template: 'flattened rice', parent: null },
  { head: 'paste', sourceCategories: ['seed'], template: 'tahini', parent: null },
  { head: 'roe', sourceCategories: ['seafood'], template: 'fish roe', parent: 'fish roe' },
  { head: 'bone', sourceCategories: ['meat'], template: 'beef bone', parent: null },
];
