import { splitList } from '@domain/food/split-list';

function createWordSet(list: string): ReadonlySet<string> {
  return new Set(splitList(list));
}

/** Singular catalog terms that, printed alone, are usually a fridge drawer, a claim or an ordinary word. */
export const NON_PRODUCT_TERMS = createWordSet(`
  water, ice, fruit, vegetable, veg, veggie, meat, seafood, herb, spice, seed, nut, berry, green, leftover,
  date, gluten, wheat, rye, bran, malt, soy, lactose, whey, casein, glucose, fructose, dextrose, collagen,
  lecithin, aspartame, sucralose, sweetener, msg, palmoil, cornsyrup, soyprotein, peaprotein, milksolid,
  crisp, savory, sweet, toast, roll, wrap, loaf, fry, mash, chip, curd, frank, rose, port, bay, sole, bass,
  ling, pike, ramp, skate, deer, moose, goat, hare, boar, elk, mace, mole, scotch, oxo, tongue, pastry, dough,
  mutter, chuck, snag, brawn, fluke, speck, shark, kangaroo, ostrich, pigeon, rabbit, beeswax, lavender`);

/** Singular terms that usually name a flavor. Singular fruits and nuts do too, and need no entry. */
export const FLAVOR_TERMS = createWordSet(`
  vanilla, vanillabean, caramel, butterscotch, toffee, fudge, mint, peppermint, ginger, garlic, onion, tomato,
  potato, pumpkin, chili, chipotle, jalapeno, habanero, pepper, dill, chive, sesame, olive, corn, oat, egg,
  curry, oil`);

/** A food after one of these is an ingredient or a claim: "made with butter", "no added sugar". */
export const INGREDIENT_PREFIXES = createWordSet(`
  with, without, in, for, from, contains, contain, no, non, not, zero, low, less, reduced, added, than, add`);

/** A food before one of these is an ingredient of another product: "egg free", "taco seasoning". */
export const INGREDIENT_SUFFIXES = createWordSet(`
  free, flavor, flavors, flavored, flavour, flavoured, style, alternative, substitute, sauce, paste, powder,
  seasoning, coating, rub, marinade, extract, dip, filling, topping, helper, bar, bars, bites, chips, crisps,
  puffs, snack, snacks, crunch, drawer, compartment, bin, keeper, maker, cooker, grinder, filters, puree`);

/** Text near one of these is on something inedible, such as lemon dish soap or a microwave's popcorn button. */
export const NON_FOOD_WORDS = createWordSet(`
  soap, detergent, dishwashing, dishwasher, cleaner, disinfecting, disinfectant, antibacterial, bleach, wipes,
  shampoo, conditioner, lotion, toothpaste, candle, scent, scented, fragrance, freshener, sanitizer,
  cat, cats, kitten, puppy, pet, purina, whiskas, friskies, pedigree, lysol, clorox, palmolive, cookbook,
  defrost, reheat`);

/** Other words common on packaging, into which run-together text is split. */
export const PACKAGING_WORDS = createWordSet(`
  net, weight, nutrition, facts, ingredients, calories, protein, fiber, sodium, vitamin, calcium, serving,
  servings, per, fat, lowfat, nonfat, grade, farm, farms, family, value, brand, product, foods, food, market,
  kitchen, select, signature, simply, great, made, keep, refrigerated, frozen, light, lite, salted, roasted,
  smoked, creamy, crunchy, smooth, chunky, spicy, mild, sharp, aged, rich, dairy, valley, country, garden,
  recipe, blend, mix, spread, drink, beverage, boneless, skinless, solid, virgin, ultra, enriched, instant,
  pepperidge, honeywell`);

/** Foods whose varieties are interchangeable in cooking. A variety is reported under the family's name. */
export const FOOD_FAMILIES = createWordSet(`
  milk, bread, mustard, jam, olive, pickle, salsa, tuna, ham, bacon, tofu, spinach, carrot, apple, potato,
  mushroom, salt, oat, tea, coffee, beer, ice cream, cookie, cracker, pizza, soup, cereal`);

/** Varieties that recipes call for by name, which keep that name although they belong to a family. */
export const DISTINCT_VARIETIES = createWordSet('granola, muesli');
