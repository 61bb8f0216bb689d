/** Last words of the foods that are spoken of only in the plural. */
export const PLURAL_NOUNS = `
  oat, lentil, pea, chickpea, bean, soybean, noodle, pepita, breadcrumb, crumb, flake, cornflake, chip,
  crisp, fry, seed, sprout, green, shoot, chive, caper, olive, nut, almond, walnut, pecan, cashew, peanut,
  pistachio, hazelnut, raisin, sultana, currant, grape, crouton, sprinkle, cracker, pretzel, peppercorn,
  nib, groat, lardon, nugget, tot, microgreen, giblet, dripping, granule, marshmallow, nacho, leftover,
  sparerib, vegetable, herb, berry`;

/** Last words that have a plural although the food is usually weighed or bought by the pack. */
export const COUNT_NOUNS = `
  mushroom, tomato, potato, onion, carrot, pepper, radish, cherry, date, fig, prune, apricot, chestnut,
  lychee, kumquat, leaf, sprig, stalk, clove, fillet, slice, stick, cube, sheet, floret, spear, wedge,
  rasher, piece, head, bulb, loaf, pod, heart, breast, thigh, wing, leg, rib, chop, steak, shank, liver,
  bone, meatball, prawn, scallop, mussel, clam, oyster, anchovy, sardine, pickle, gherkin, cornichon,
  cookie, biscuit, wafer, bar, cake, dumpling, wrapper, shell, roll, bag, chili, chilli, finger`;

/** Last words that have no plural although the food is counted in pieces. */
export const MASS_NOUNS = `
  garlic, ginger, broccoli, cauliflower, celery, celeriac, corn, sweetcorn, cob, lettuce, romaine, cabbage,
  choy, choi, fennel, squash, radicchio, kohlrabi, lemongrass, bread, sourdough, toast, naan, focaccia,
  ciabatta, challah, fruit, fish, citrus, taro, cassava, daikon, jicama, escarole, frisée, chocolat, lavash,
  baklava, barfi, romanesco, kabocha, ube, andouille, kielbasa, grouse`;

/** Words that keep their capital letter inside a name. */
export const PROPER_NOUNS = `
  Aleppo, Alfredo, American, Anaheim, Angostura, Asian, Atlantic, Belgian, Bengal, Brazil, Brussels, Caesar,
  Cajun, Canadian, Chinese, Cornish, Creole, Danish, Dijon, Dutch, Earl, English, French, Granny, Greek,
  Gruyère, Indian, Irish, Israeli, Italian, Jack, Japanese, Jerusalem, Kalamata, Kashmiri, Korean, Madeira,
  Marsala, Medjool, Mexican, Meyer, Monterey, MSG, OJ, Parma, Parmesan, Persian, Provence, Romano, Sichuan,
  Smith, Spanish, Swiss, Tabasco, Thai, Turkish, Worcestershire, Yorkshire, Yukon`;
