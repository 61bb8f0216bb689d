import { findFood } from '@domain/food/find-food';
import { foldText } from '@domain/food/fold-text';
import type { FoodCategory } from '@domain/food/food';
import { isKindOf } from '@domain/food/match-food';
import { DISH_FAMILIES, type DishFamily } from './dish-family';
import type { Recipe } from './recipe';

/** Regular expression alternatives, in the singular and without accents. */
const TITLE_KEYWORDS: Record<DishFamily, string> = {
  bake: 'bake|casserole|gratin|lasagna|lasagne|moussaka|parmigiana|enchilada|paella',
  bowl: 'bowl|poke|bibimbap|couscous',
  burger: '\\w*burger|slider',
  curry: 'curry|curries|dal|dahl|dhal|masala|korma|tikka|vindaloo|saag|rendang|butter chicken',
  dessert: 'cake|cheesecake|cupcake|brownie|cookie|muffin|pudding|crumble|cobbler|mousse|tiramisu|ice cream',
  dumplings: 'dumpling|gyoza|potsticker|wonton|pierogi|empanada|samosa',
  eggs: 'egg|omelet|omelette|frittata|scramble|shakshuka|huevo',
  grill: 'steak|kebab|skewer|chop|rib|satay',
  noodles: 'noodle|ramen|udon|soba|pho|laksa|mein|pad thai',
  pancakes: 'pancake|crepe|waffle|fritter',
  pasta:
    'pasta|spaghetti|penne|linguine|fettuccine|tagliatelle|macaroni|mac|carbonara|bolognese|gnocchi|ravioli',
  pie: 'pie|quiche|tart|galette',
  pizza: 'pizza|calzone',
  porridge: 'porridge|oat|oatmeal|granola|muesli|congee|parfait',
  potato: 'potato|hash|fries|rosti',
  rice: 'rice|risotto|pilaf|biryani|jambalaya',
  roast: 'roast|traybake|wing|drumstick|meatloaf|schnitzel',
  salad: 'salad|\\w*slaw|tabbouleh',
  sandwich: 'sandwich|panini|toastie|melt|blt|grilled cheese',
  seafood: 'seafood|(fish|crab|salmon|tuna) ?cake|ceviche|scampi',
  smoothie: 'smoothie|\\w*shake|lassi|lemonade',
  soup: 'soup|chowder|bisque|broth|minestrone|gazpacho|borscht',
  stew: 'stew|chill?i(?=$| con| sin)|goulash|tagine|gumbo|stroganoff|ratatouille',
  'stir-fry': 'stir[ -]?fr(y|ied|ies)',
  taco: 'taco|fajita|nacho|quesadilla|tostada',
  toast: 'toast|bruschetta|bread|focaccia',
  wrap: 'wrap|burrito|shawarma|gyro',
};

const TITLE_PATTERNS = DISH_FAMILIES.map((family) => ({
  family,
  pattern: new RegExp(`\\b(${TITLE_KEYWORDS[family]})(e?s)?\\b`, 'g'),
}));

const SIDE_DISH_SEPARATOR = / (?:with|in|over) /;

/** The last keyword names the dish, as in "pasta salad". Of two that end together, the longer one does. */
function findPhraseFamily(phrase: string): DishFamily | undefined {
  const matches = TITLE_PATTERNS.flatMap(({ family, pattern }) =>
    [...phrase.matchAll(pattern)].map((match) => ({
      family,
      startIndex: match.index,
      endIndex: match.index + match[0].length,
    })),
  );
  return matches.sort((a, b) => b.endIndex - a.endIndex || a.startIndex - b.startIndex)[0]?.family;
}

function findTitleFamily(title: string): DishFamily | undefined {
  return foldText(title).split(SIDE_DISH_SEPARATOR).map(findPhraseFamily).find(Boolean);
}

function inferIngredientFamily({ ingredients, appliances }: Recipe): DishFamily {
  const names = ingredients.filter(({ optional }) => !optional).map(({ name }) => name);
  const hasFood = (foodName: string): boolean => names.some((name) => isKindOf(name, foodName));
  const hasCategory = (category: FoodCategory): boolean =>
    names.some((name) => findFood(name)?.category === category);

  if (hasCategory('pasta')) return 'pasta';
  if (hasCategory('seafood')) return 'seafood';
  if (hasFood('rice')) return 'rice';
  if (hasCategory('meat')) return 'roast';
  if (hasFood('flour') && hasCategory('sweetener')) return 'dessert';
  if (hasFood('potato')) return 'potato';
  if (hasCategory('bread')) return 'sandwich';
  if (appliances.includes('oven')) return 'bake';
  return hasCategory('egg') ? 'eggs' : 'bowl';
}

/** Returns `recipe.dishFamily` if it is known, and otherwise infers one from the title or the ingredients. */
export function getDishFamily(recipe: Recipe): DishFamily {
  return (
    DISH_FAMILIES.find((family) => family === recipe.dishFamily) ??
    findTitleFamily(recipe.title) ??
    inferIngredientFamily(recipe)
  );
}
