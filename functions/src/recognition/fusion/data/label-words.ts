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
  ling, pike, ramp, skate, deer, moose, goat, hare, boar, elk, mace, mole, scotch, oxo, tongue, pastry, dough`);

/** Singular terms that usually name a flavor. Singular fruits and nuts do too, and need no entry. */
export const FLAVOR_TERMS = createWordSet(`
  vanilla, vanillabean, caramel, butterscotch, toffee, fudge, mint, peppermint, ginger, garlic, onion, tomato,
  potato, pumpkin, chili, chipotle, jalapeno, habanero, pepper, dill, chive, sesame, olive, corn, oat, egg`);

/** A food after one of these is an ingredient or a claim: "made with butter", "no added sugar". */
export const INGREDIENT_PREFIXES = createWordSet(`
  with, without, in, for, from, contains, contain, no, non, not, zero, low, less, reduced, added, than, add`);

/** A food before one of these is an ingredient of another product: "egg free", "taco seasoning". */
export const INGREDIENT_SUFFIXES = createWordSet(`
  free, flavor, flavors, flavored, flavour, flavoured, style, alternative, substitute, sauce, paste, powder,
  seasoning, coating, rub, marinade, extract, dip, filling, topping, helper, bar, bars, bites, chips, crisps,
  puffs, snack, snacks, crunch, drawer, compartment, bin, keeper, maker, cooker, grinder, filters`);

/** Text near one of these is on something inedible, such as lemon dish soap or chicken cat food. */
export const NON_FOOD_WORDS = createWordSet(`
  soap, detergent, dishwashing, dishwasher, cleaner, disinfecting, disinfectant, antibacterial, bleach, wipes,
  shampoo, conditioner, lotion, toothpaste, candle, scent, scented, fragrance, freshener, sanitizer,
  cat, cats, kitten, puppy, pet, purina, whiskas, friskies, pedigree, lysol, clorox, palmolive, cookbook`);

/** Other words common on packaging. They split run-together text, and are never corrected to a food. */
export const PACKAGING_WORDS = createWordSet(`
  net, wt, weight, nutrition, facts, ingredients, calories, protein, fiber, sodium, vitamin, calcium, serving,
  servings, per, fat, lowfat, nonfat, grade, farm, farms, family, value, brand, product, products, foods, food,
  market, kitchen, select, selected, signature, simply, great, better, bitter, batter, butler, button, new,
  made, keep, refrigerated, frozen, shake, open, close, press, seal, easy, light, lite, salted, roasted, smoked,
  creamy, crunchy, smooth, chunky, spicy, mild, sharp, aged, rich, taste, tasty, delicious, healthy, dairy,
  creamery, bakery, baker, brewery, winery, orchard, valley, country, garden, harvest, nature, recipe, blend,
  mix, spread, drink, beverage, boneless, skinless, solid, virgin, ultra, condensed, enriched, instant,
  price, range, change, coupon, custom, carton, cartoon, batch, paper, copper, cooling, cooking, cooked,
  control, humidity, crisper, filter, power, money, month, dream, scream, stream, break, thread, broad, beach,
  reach, salon, sale, source, block, stick, stack, button, parrot, merry, hurry, carry, butterfly, honeywell,
  teaspoon, teapot, chilled, chiller, pickup, picked, tickle, office, banner, planet, plants, special, general`);

/** Foods whose varieties are interchangeable in cooking. A variety is reported under the family's name. */
export const FOOD_FAMILIES = createWordSet(`
  milk, bread, mustard, jam, olive, pickle, salsa, tuna, ham, bacon, tofu, spinach, carrot, apple, potato,
  mushroom, salt, oat, tea, coffee, beer, ice cream, cookie, cracker, pizza, soup`);
