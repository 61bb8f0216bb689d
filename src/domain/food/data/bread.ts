import type { FoodGroup } from '../food-definition';

export const BREAD_GROUPS: readonly FoodGroup[] = [
  // Loaves and rolls
  {
    defaults: {
      category: 'bread',
      aisle: 'bakery',
      unit: 'pcs',
      location: 'counter',
      shelfLifeDays: 5,
      picture: 'bread',
      contains: ['gluten'],
    },
    foods: {
      bread: {
        aliases: 'toast, loaf, sandwich bread',
        brands: 'hovis, warburtons',
        unit: 'pack',
        kinds: {
          'walnut bread': { aliases: 'nut bread', contains: ['gluten', 'nuts'] },
          'olive bread': {},
          'spelt bread': {},
          'white bread': { aliases: 'white sandwich bread, white loaf, tiger bread' },
          'whole wheat bread': {
            aliases: 'wholemeal bread, brown bread, wheat bread, whole-grain bread, wholemeal loaf',
          },
          'multigrain bread': { aliases: 'granary bread, seeded bread', contains: ['gluten', 'honey'] },
          sourdough: { aliases: 'sourdough bread' },
          'rye bread': { shelfLifeDays: 7, kinds: { pumpernickel: { shelfLifeDays: 14 } } },
          'country bread': {
            aliases: 'rustic bread, farmhouse bread, peasant bread, bloomer, italian bread',
          },
          baguette: {
            aliases: 'french bread, french stick',
            picture: 'baguette',
            unit: 'pcs',
            shelfLifeDays: 2,
            gramsPerPiece: 250,
          },
          ciabatta: { picture: 'baguette', unit: 'pcs', shelfLifeDays: 3 },
          focaccia: { shelfLifeDays: 3 },
          brioche: { contains: ['gluten', 'egg', 'dairy'] },
          challah: { contains: ['gluten', 'egg', 'honey'] },
          'milk bread': { aliases: 'shokupan, potato bread', contains: ['gluten', 'egg', 'dairy'] },
          'soda bread': { aliases: 'irish soda bread', shelfLifeDays: 3, contains: ['gluten', 'dairy'] },
          'gluten-free bread': { contains: ['egg'] },
        },
      },
      'bread roll': {
        aliases: 'roll, bun, dinner roll, bap, pav, kaiser roll, sub roll, hoagie roll',
        contains: ['gluten', 'dairy', 'egg'],
        gramsPerPiece: 60,
        kinds: {
          'burger bun': {
            aliases: 'hamburger bun, hamburger roll',
            kinds: { 'brioche bun': { aliases: 'brioche burger bun, brioche roll' } },
          },
          'hot dog bun': { aliases: 'hot dog roll' },
        },
      },
      bagel: { aliases: 'sesame bagel, everything bagel', picture: 'bagel', gramsPerPiece: 95 },
      'english muffin': { shelfLifeDays: 7, contains: ['gluten', 'dairy'], gramsPerPiece: 60 },
      crumpet: { picture: 'pancakes', gramsPerPiece: 55 },
      croissant: {
        picture: 'croissant',
        shelfLifeDays: 2,
        contains: ['gluten', 'dairy', 'egg'],
        gramsPerPiece: 60,
      },
      'almond croissant': {
        picture: 'croissant',
        shelfLifeDays: 2,
        contains: ['gluten', 'dairy', 'egg', 'nuts'],
      },
      'pain au chocolat': {
        aliases: 'chocolate croissant',
        picture: 'croissant',
        shelfLifeDays: 2,
        contains: ['gluten', 'dairy', 'egg', 'nuts'],
      },
      'danish pastry': {
        aliases: 'danish',
        picture: 'croissant',
        shelfLifeDays: 2,
        contains: ['gluten', 'dairy', 'egg', 'nuts'],
      },
      'cinnamon roll': {
        aliases: 'cinnamon bun',
        picture: 'doughnut',
        shelfLifeDays: 3,
        contains: ['gluten', 'dairy', 'egg', 'nuts'],
      },
      'hot cross bun': { aliases: 'teacake', contains: ['gluten', 'dairy', 'egg'] },
      'raisin bread': {
        aliases: 'fruit loaf, raisin toast, malt loaf',
        unit: 'pack',
        contains: ['gluten', 'dairy', 'egg', 'nuts'],
      },
      scone: {
        aliases: 'buttermilk biscuit',
        picture: 'cupcake',
        shelfLifeDays: 3,
        contains: ['gluten', 'dairy', 'egg'],
      },
      cornbread: { unit: 'pack', shelfLifeDays: 3, contains: ['gluten', 'dairy', 'egg'] },
      bao: {
        aliases: 'steamed bun, bao bun',
        picture: 'dumpling',
        location: 'fridge',
        contains: ['gluten', 'dairy', 'meat'],
      },
      'garlic bread': {
        aliases: 'garlic baguette',
        picture: 'baguette',
        location: 'fridge',
        contains: ['gluten', 'dairy'],
      },
    },
  },
  // Flatbreads
  {
    defaults: {
      category: 'bread',
      aisle: 'bakery',
      unit: 'pcs',
      location: 'pantry',
      shelfLifeDays: 7,
      picture: 'flatbread',
      contains: ['gluten'],
    },
    foods: {
      tortilla: {
        shelfLifeDays: 21,
        gramsPerPiece: 45,
        kinds: {
          'flour tortilla': { aliases: 'wrap, tortilla wrap, wheat tortilla, whole wheat tortilla' },
          'corn tortilla': { contains: [], gramsPerPiece: 25 },
        },
      },
      'taco shell': {
        aliases: 'tostada, tostada shell',
        picture: 'taco',
        unit: 'pack',
        shelfLifeDays: 180,
        contains: [],
      },
      flatbread: {
        contains: ['gluten', 'dairy'],
        gramsPerPiece: 80,
        kinds: {
          pita: {
            aliases: 'pita bread, pita pocket, lebanese bread',
            contains: ['gluten'],
            gramsPerPiece: 60,
          },
          naan: { aliases: 'naan bread, nan, garlic naan', contains: ['gluten', 'dairy', 'egg'] },
          roti: {
            aliases: 'chapati, chapatti, phulka',
            shelfLifeDays: 3,
            contains: ['gluten'],
            gramsPerPiece: 40,
          },
          paratha: { aliases: 'parotta' },
          lavash: { contains: ['gluten'] },
        },
      },
      injera: { shelfLifeDays: 3 },
      dosa: { shelfLifeDays: 2, contains: ['gluten', 'dairy'] },
      puri: { aliases: 'poori', shelfLifeDays: 2, contains: ['gluten', 'dairy'] },
      kulcha: { shelfLifeDays: 3, contains: ['gluten', 'dairy'] },
      thepla: { contains: ['gluten', 'dairy'] },
      arepa: { shelfLifeDays: 3, contains: ['dairy'] },
      papadum: { aliases: 'poppadom, papad, pappadam, poppadum', unit: 'pack', shelfLifeDays: 180 },
      matzo: { aliases: 'matzah, matzoh', picture: 'cracker', unit: 'pack', shelfLifeDays: 365 },
    },
  },
  // Crumbs
  {
    defaults: {
      category: 'bread',
      aisle: 'baking',
      unit: 'g',
      location: 'pantry',
      shelfLifeDays: 180,
      picture: 'bread',
      contains: ['gluten'],
      gramsPerMl: 0.45,
    },
    foods: {
      breadcrumb: {
        aliases: 'white breadcrumb, whole wheat breadcrumb',
        kinds: {
          panko: { aliases: 'panko crumb, japanese breadcrumb', gramsPerMl: 0.25 },
          'seasoned breadcrumb': { aliases: 'italian breadcrumb', contains: ['gluten', 'dairy', 'meat'] },
        },
      },
      'matzo meal': { aliases: 'matzoh meal' },
      crouton: { contains: ['gluten', 'dairy'], gramsPerMl: 0.15 },
      stuffing: {
        aliases: 'stuffing mix',
        brands: 'paxo, stove top',
        contains: ['gluten', 'dairy', 'meat', 'nuts'],
      },
    },
  },
  // Doughs
  {
    defaults: {
      category: 'baking',
      aisle: 'frozen',
      unit: 'pack',
      location: 'fridge',
      shelfLifeDays: 90,
      picture: 'pie',
      contains: ['gluten', 'dairy'],
    },
    foods: {
      'puff pastry': { aliases: 'puff pastry sheet, all-butter puff pastry', brands: 'jus-rol' },
      'pie crust': {
        aliases:
          'shortcrust pastry, pie dough, pie shell, pastry, pastry dough, tart shell, pastry case, pie pastry, pâte brisée',
        contains: ['gluten', 'dairy', 'egg', 'meat'],
      },
      phyllo: { aliases: 'phyllo pastry, phyllo dough, phyllo sheet', contains: ['gluten'] },
      'choux pastry': { contains: ['gluten', 'dairy', 'egg'] },
      kataifi: { contains: ['gluten'] },
      'crescent roll dough': { aisle: 'dairy' },
      'bread dough': {
        aliases: 'dough',
        picture: 'bread',
        shelfLifeDays: 3,
        contains: ['gluten', 'dairy', 'egg'],
      },
      'pizza dough': {
        aliases: 'pizza base, pizza crust',
        picture: 'pizza',
        aisle: 'deli',
        shelfLifeDays: 5,
        contains: ['gluten'],
      },
      'cookie dough': {
        picture: 'cookie',
        aisle: 'dairy',
        shelfLifeDays: 21,
        contains: ['gluten', 'dairy', 'egg', 'nuts'],
      },
      'dosa batter': {
        aliases: 'idli batter',
        picture: 'yogurt-tub',
        aisle: 'deli',
        shelfLifeDays: 5,
        contains: [],
      },
    },
  },
];
