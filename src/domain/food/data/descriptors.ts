import type { FoodCategory } from '../food';

/** Words, in the singular, that change neither which food is meant nor what it contains. */
export const GENERAL_DESCRIPTORS = `
  a, an, the, of, and, or, about, approximately, some, few, several, additional, more, extra, very, any, other, into, in, at, to, from, with, on, off, well, not, but, preferably, optional, each, total, one, two, three, four, six, dozen,
  large, medium, small, big, little, tiny, jumbo, giant, mini, miniature, size, sized, thick, thin, long, bite, inch, cm, mm,
  fresh, freshly, ripe, overripe, firm, raw, uncooked, organic, natural, pure, plain, regular, ordinary, standard, classic, original, traditional, real, basic,
  good, best, top, high, quality, premium, imported, local, homemade, home, made, store, shop, bought, storebought, commercial, packaged, bottled, boxed, bagged, loose, assorted, favorite,
  cold, chilled, cool, cooled, warm, warmed, lukewarm, tepid, room, temperature, softened, melted, thawed, defrosted,
  chopped, diced, sliced, minced, grated, shredded, crushed, cubed, halved, quartered, torn, cut, julienned, slivered, shaved, snipped, crumbled, broken, cracked, smashed, bruised, pounded, sifted, sieved, beaten, whisked, separated, divided, squeezed, strained,
  fine, finely, coarse, coarsely, roughly, thinly, thickly, lightly, slightly, loosely, firmly, tightly, packed, heaped, heaping, level, scant, generous, lengthwise, crosswise, diagonally,
  peeled, unpeeled, cored, seeded, deseeded, seedless, pitted, stoned, stemmed, trimmed, hulled, husked, shelled, shucked, washed, rinsed, drained, scrubbed, cleaned, soaked, picked, removed,
  whole, half, piece, slice, chunk, pinch, dash, splash, drizzle, handful, bunch, knob, dollop, pack, packet, package, bag, box, bottle, carton, tub, container, sachet, envelope,
  teaspoon, tablespoon, tsp, tbsp, ounce, oz, pound, lb, pint, quart, liter, litre, kg, g, ml,
  unsalted, unsweetened, unflavored, unbleached, unwaxed, unrefined, unfiltered, unsulfured, pasteurized, kosher, halal`;

/** Descriptors of several words. They are removed only as a whole, since "fat" or "salt" alone is a food. */
export const DESCRIPTOR_PHRASES =
  /\b((low|lower|reduced|non|no|full|half|zero) ?(fat|sodium|salt|sugar)( added)?|no added (salt|sugar)|(fat|cage|sodium|salt) free|free range|grass fed|corn fed|wild caught|pasture raised|cold pressed|stone ground|part skim|low moisture|day old|ice cold|ready (made|rolled|to eat)|quick cooking|(with|in) (their|its) (juices?|liquid)|(juiced|zested))\b/g;

/** A closing note on how the food is used, as in "flour for dusting". */
export const USAGE_NOTE =
  / (for|plus (more|extra)|to (taste|serve|garnish|finish|cover|decorate)|(as|if) (needed|desired|required|necessary|using))\b.*$/;

const COLORS = 'red, green, yellow, white, purple, golden, pink';
const SHAPES = 'wedge, round, ring, strip, cube, dice, sliver, shaving, matchstick';
const BUTCHERY =
  'boneless, skinless, boned, skinned, deboned, butterflied, lean, center, portion, fillet, cube, strip, young, wild';
const NUT_TREATMENTS =
  'toasted, roasted, dry, unroasted, salted, blanched, unblanched, skinned, flaked, kernel';

/** Words that are descriptors in one category only: a mint leaf is mint, but a lime leaf is no lime. */
export const CATEGORY_DESCRIPTORS: Partial<Record<FoodCategory, string>> = {
  vegetable: `${COLORS}, ${SHAPES}, baby, young, tender, crisp, mild, hot, fat, heirloom, garden, field, head, bulb, stalk, rib, stick, spear, floret, ear, tip, inner, blanched`,
  fruit: `${COLORS}, ${SHAPES}, black, dark, sweet, tart, crisp, juicy, soft, wild, baby, segment, section, mashed, punnet`,
  herb: 'leaf, leaved, sprig, stem, stalk, branch, frond, needle, baby, young, tender, green',
  spice: 'ground, powder, powdered, toasted, roasted, dry, mild, hot, sweet, milled',
  meat: `${BUTCHERY}, meat, meaty, rasher, link, slab, deli, joint, unsmoked`,
  seafood: `${BUTCHERY}, meat, steak, loin, side, tail, live, deveined, debearded, scaled, gutted, filleted, farmed, flaked, baby, sushi, grade`,
  dairy:
    'salted, block, stick, pat, cube, wedge, ball, shaving, log, aged, mature, sharp, mild, vintage, young, light, soft, creamy, hot, scalded',
  egg: 'brown, farm, hen',
  'plant-protein': 'block, cube, soft, pressed',
  'dairy-alternative': 'light, sweetened, barista',
  legume: 'baby',
  grain: 'dry, instant, quick, toasted',
  pasta: 'dry, short, wide, flat, nest',
  bread: 'loaf, stale, crusty, toasted, cube, soft, dry, round, sheet',
  nut: NUT_TREATMENTS,
  seed: NUT_TREATMENTS,
  oil: 'virgin, light, mild, fruity, refined, hot',
  condiment: 'prepared, jarred, jar, light, mild, smooth, creamy, crunchy, chunky, aged, drop, style, strong',
  stock: 'hot, boiling, simmering, rich, light, strong',
  baking: 'bar, square, block',
  sweetener: 'light, dark, runny, clear, mild, liquid, soft',
  drink: 'hot, strong, brewed, boiling, diet',
  alcohol: 'dry, sweet, light, dark, white, aged, fruity, crisp, full, bodied',
};
