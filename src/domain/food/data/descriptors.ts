import type { FoodCategory } from '../food';

// A descriptor is a word that changes neither which food is meant nor what it contains.

/** Descriptors of any food, before or after its name. */
export const GENERAL_DESCRIPTORS = `
  a, an, the, of, and, or, about, approximately, some, few, several, additional, more, extra, very, any,
  other, into, in, at, to, from, with, on, well, then, just, only, preferably, optional, each, total, x,
  large, medium, small, big, little, tiny, jumbo, giant, size, sized, thick, thin, long, inch, cm, mm,
  fresh, freshly, ripe, overripe, firm, raw, uncooked, unbaked, organic, natural, pure, plain, regular,
  ordinary, standard, classic, original, traditional, real, basic, good, best, high, quality, premium,
  imported, british, local, homemade, storebought, commercial, packaged, bottled, boxed, bagged, loose, assorted,
  cold, chilled, cool, cooled, warm, warmed, lukewarm, tepid, softened, melted, thawed, defrosted,
  chopped, diced, sliced, minced, grated, shredded, crushed, cubed, halved, quartered, torn, cut, julienned,
  slivered, shaved, snipped, crumbled, broken, cracked, smashed, bruised, pounded, sifted, sieved, beaten,
  whisked, separated, divided, squeezed, strained, juiced, zested, spiralized, reserved, pressed,
  fine, finely, coarse, coarsely, roughly, thinly, thickly, lightly, slightly, loosely, firmly, tightly,
  packed, heaped, heaping, level, scant, generous, lengthwise, lengthways, crosswise, diagonally,
  peeled, unpeeled, cored, seeded, deseeded, seedless, pitted, stoned, stemmed, trimmed, hulled, husked,
  shelled, shucked, washed, rinsed, drained, undrained, scrubbed, cleaned, soaked, picked, whole,
  unsalted, unsweetened, unflavored, unseasoned, unbleached, unwaxed, unrefined, unfiltered, unsulfured,
  pasteurized, pasteurised, certified, fairtrade, kosher, halal, tsp, tbsp, oz, lb, kg, g, ml, l`;

/** Singular measures of any food. They count only before its name, since a lemon drizzle is a cake. */
export const MEASURE_NOUNS = `
  one, two, three, four, six, dozen, half, piece, slice, chunk, pinch, dash, splash, drizzle, drop, squeeze,
  sprinkling, handful, bunch, knob, dollop, scoop, glass, pack, packet, package, bag, box, bottle, jar,
  carton, tub, pot, tube, punnet, container, sachet, envelope, teaspoon, tablespoon, cup, ounce, pound, gram,
  pint, quart, gallon, liter, litre`;

/** Retailers and makers of many different foods. Their names count only before the food's. */
export const MAKERS = `
  aldi, asda, coles, costco, kirkland, kroger, lidl, morrisons, sainsburys, tesco, waitrose, woolworths,
  aashirvaad, amul, anchor, arla, bega, bertolli, britannia, dole, everest, goya, heinz, hunts, kelloggs,
  kraft, mccormick, mdh, napolina, pataks, pillsbury, quaker, schwartz`;

/** Patterns of descriptors that count only as a whole phrase, since "fat" or "salt" alone is a food. */
export const DESCRIPTOR_PHRASES: readonly string[] = [
  '(low|lower|less|reduced|non|no|full|half|zero|\\d+%) ?(fat|sodium|salt|sugar)( added)?',
  'no added (salt|sugar)',
  '(fat|cage|sodium|salt) free',
  'free range',
  'for ((deep|shallow|pan|stir) )?\\w+ing( the \\w+)?',
  'for (garnish|decoration|the \\w+)',
  'plus (more|extra)',
  'to (taste|serve|garnish|finish|cover|decorate|season|fry|grease|drizzle|dust|thin)',
  '(as|if) (needed|desired|required|necessary|using|per taste)',
  '(grass|corn|grain) fed',
  '(wild|line) caught',
  '(pasture|farm) raised',
  'cold pressed',
  'stone ground',
  'part skim',
  'low moisture',
  'day old',
  'ice cold',
  'room temp(erature)?',
  'home made',
  '(store|shop) bought',
  'top quality',
  'ready (made|rolled|salted|to eat|to cook|to use)',
  'quick cooking',
  'easy cook',
  '(with|no) (pulp|bits)',
  'dry (aged|cured)',
  'patted dry',
  '(bite|thumb) sized?',
  '(with|in) (their |its )?(juices?|liquid|brine|(light )?syrup)',
  'zest and juice',
  'juice and zest',
  '(wafer|paper) thin',
  '(bone|shell) in',
  '(skin|shell|tail|head) (on|off)',
  '(on|off) the bone',
  '(skin|seed|stem|stalk|crust|casing|bone|rind|pit)s? (removed|discarded)',
  '(white|green) (and (light |pale )?green )?parts?',
];

/** A closing note on the cut, as in "cut into half-moons", unless it goes on to add something. */
export const CUTTING_NOTE =
  / (cut|sliced|chopped|torn|broken) (into|in|on the) (?!.*\b(and|with|then|in|\w+ed)\b).*$/;

/** Category adjectives that labels also print after the name, as in "coconut milk light". */
export const LABEL_ADJECTIVES = 'light, mild, mature, sharp, smooth, lean, boneless, skinless, barista, diet';

const COLORS = 'red, green, yellow, white, purple, golden, pink, rainbow';
const ORIGINS =
  'italian, french, spanish, greek, english, irish, dutch, danish, german, european, hungarian, turkish, mexican, asian, chinese, japanese, korean, thai, vietnamese, indian';
const BUTCHERY = 'boneless, skinless, boned, skinned, deboned, butterflied, lean, center, young, wild';
const NUT_TREATMENTS = 'toasted, unroasted, salted, blanched, unblanched, skinned, skinless, flaked';

/** Descriptors of one category. They count only before the name: a tart apple is no apple tart. */
export const CATEGORY_ADJECTIVES: Partial<Record<FoodCategory, string>> = {
  vegetable: `${COLORS}, baby, mini, young, tender, crisp, mild, hot, fat, plump, mixed, heirloom, garden, field, blanched`,
  fruit: `${COLORS}, black, dark, sweet, sweetened, tart, crisp, juicy, soft, wild, baby, mixed, mashed`,
  herb: `${ORIGINS}, baby, young, tender, green, purple`,
  spice: `${ORIGINS}, powdered, toasted, mild, hot, sweet, milled`,
  meat: `${BUTCHERY}, meaty, deli, crisp, unsmoked`,
  seafood: `${BUTCHERY}, live, deveined, debearded, scaled, gutted, filleted, farmed, flaked, baby`,
  dairy: `${ORIGINS}, salted, aged, mature, sharp, strong, mild, vintage, young, light, soft, creamy, hot, scalded, live`,
  egg: 'brown, white, farm, barn, hen',
  'plant-protein': 'soft',
  'dairy-alternative': 'light, sweetened, barista',
  legume: 'baby, split',
  grain: 'italian, indian, instant, quick, toasted, white',
  pasta: 'italian, short, wide, flat',
  bread: 'stale, crusty, toasted, soft, round, mini, white',
  nut: NUT_TREATMENTS,
  seed: `${NUT_TREATMENTS}, golden`,
  oil: `${ORIGINS}, virgin, light, mild, fruity, neutral, refined, hot, solid, rendered`,
  condiment: `${ORIGINS}, prepared, jarred, light, mild, hot, spicy, smooth, chunky, aged, style, strong, clear`,
  stock: 'hot, boiling, simmering, rich, light, strong',
  baking: 'flaky',
  sweetener: 'light, dark, runny, clear, mild, liquid, soft',
  snack: 'salted',
  dessert: 'mini, miniature',
  drink: 'hot, strong, brewed, boiling, diet',
  alcohol: 'sweet, light, dark, white, aged, fruity, crisp, hearty, brut, french, italian, spanish',
};

const CUTS = 'slice, piece, chunk, half, quarter, cube, dice';
const PRODUCE_CUTS = `${CUTS}, wedge, round, ring, strip, sliver, shaving, matchstick, baton, ribbon`;

/** Singular nouns for a part of a food, on either side of its name. A mint leaf is mint; a lime leaf is no lime. */
export const CATEGORY_PARTS: Partial<Record<FoodCategory, string>> = {
  vegetable: `${PRODUCE_CUTS}, head, bulb, stalk, stem, rib, stick, spear, floret, ear, tip, bunch, flesh`,
  fruit: `${PRODUCE_CUTS}, segment, section, flesh`,
  herb: 'leaf, sprig, stem, stalk, stick, branch, frond, needle, bunch',
  spice: 'powder',
  meat: `${CUTS}, strip, fillet, steak, portion, meat, rasher, link, slab, joint`,
  seafood: `${CUTS}, fillet, steak, portion, meat, loin, side, tail, flake`,
  dairy: `${CUTS}, block, stick, pat, wedge, ball, pearl, shaving, crumble, log`,
  'plant-protein': `${CUTS}, block, fillet`,
  pasta: 'nest',
  bread: `${CUTS}, loaf`,
  nut: 'piece, half, kernel, meat',
  seed: 'kernel',
  condiment: 'slice, spear',
  baking: 'bar, square, block, sheet, shaving',
  dessert: 'crumb',
  drink: 'bag, leaf',
};
