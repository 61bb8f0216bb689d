import type { FoodGroup } from '../food-definition';

export const LEGUME_NUT_AND_SEED_GROUPS: readonly FoodGroup[] = [
  // A plain bean name means the cooked or canned bean.
  {
    defaults: {
      category: 'legume',
      aisle: 'canned',
      unit: 'pack',
      location: 'pantry',
      shelfLifeDays: 730,
      picture: 'beans',
      contains: [],
      gramsPerMl: 0.72,
    },
    foods: {
      bean: {
        kinds: {
          'black bean': { aliases: 'black turtle bean, frijoles negros' },
          'kidney bean': { aliases: 'red kidney bean, rajma, red bean' },
          'pinto bean': {},
          'white bean': {
            kinds: {
              'cannellini bean': { aliases: 'cannellini, white kidney bean' },
              'navy bean': { aliases: 'haricot bean' },
              'great northern bean': {},
              'lima bean': { aliases: 'butter bean' },
            },
          },
          'borlotti bean': { aliases: 'cranberry bean, borlotti' },
          'black-eyed pea': { aliases: 'black-eyed bean, lobia, cowpea' },
          'adzuki bean': { aliases: 'azuki bean, aduki bean' },
          'flageolet bean': { aliases: 'flageolet' },
          'mixed bean': { aliases: 'four bean mix' },
        },
      },
      chickpea: {
        aliases: 'garbanzo, garbanzo bean, chana, kabuli chana, chole, channa, ceci bean',
        gramsPerMl: 0.68,
      },
      'fava bean': { aliases: 'broad bean, fava', picture: 'pea-pod' },
      'canned lentil': { aliases: 'cooked lentil', gramsPerMl: 0.82 },
      'baked bean': { brands: 'heinz beanz', picture: 'canned-food', gramsPerMl: 1.05 },
      'refried bean': { picture: 'canned-food', contains: ['meat'], gramsPerMl: 1 },
      'lupini bean': { aliases: 'lupin bean' },
    },
  },
  // Dried legumes
  {
    defaults: {
      category: 'legume',
      aisle: 'grains',
      unit: 'g',
      location: 'pantry',
      shelfLifeDays: 540,
      picture: 'beans',
      contains: [],
      gramsPerMl: 0.82,
    },
    foods: {
      'dried bean': {
        kinds: {
          'dried black bean': {},
          'dried kidney bean': {},
          'dried pinto bean': {},
          'dried white bean': {
            kinds: {
              'dried cannellini bean': {},
              'dried navy bean': {},
              'dried lima bean': {},
            },
          },
          'dried black-eyed pea': {},
        },
      },
      'dried chickpea': { kinds: { 'black chickpea': { aliases: 'kala chana' } } },
      lentil: {
        aliases: 'dal, dried lentil',
        provides: 'canned lentil',
        kinds: {
          'red lentil': { aliases: 'masoor dal, masoor, split red lentil, red split lentil' },
          'green lentil': { kinds: { 'puy lentil': { aliases: 'french lentil, french green lentil' } } },
          'brown lentil': {},
          'black lentil': { aliases: 'beluga lentil' },
          'moong dal': { aliases: 'mung dal, yellow lentil, split mung bean' },
          'toor dal': { aliases: 'tuvar dal, arhar dal, pigeon pea, split pigeon pea' },
          'urad dal': { aliases: 'urad, black gram' },
          'chana dal': { aliases: 'split chickpea, bengal gram' },
        },
      },
      'split pea': { aliases: 'dried split pea', kinds: { 'yellow split pea': {}, 'green split pea': {} } },
      'mung bean': { aliases: 'moong, green gram, dried mung bean' },
      soybean: {},
      'horse gram': { aliases: 'kulthi' },
      'moth bean': { aliases: 'matki' },
    },
  },
  // Nuts. Peanuts count as nuts.
  {
    defaults: {
      category: 'nut',
      aisle: 'snacks',
      unit: 'g',
      location: 'pantry',
      shelfLifeDays: 180,
      picture: 'almond',
      contains: ['nuts'],
      gramsPerMl: 0.55,
    },
    foods: {
      nut: {
        aliases: 'mixed nut',
        kinds: {
          almond: { aliases: 'badam, marcona almond, almond flake, almond sliver' },
          walnut: { aliases: 'akhrot, black walnut', picture: 'chestnut', gramsPerMl: 0.45 },
          pecan: { picture: 'chestnut', gramsPerMl: 0.45 },
          cashew: { aliases: 'kaju' },
          peanut: {
            aliases: 'groundnut, monkey nut, moongphali',
            picture: 'peanut',
            gramsPerMl: 0.6,
            kinds: { 'honey-roasted peanut': { contains: ['nuts', 'honey', 'gluten'] } },
          },
          pistachio: { aliases: 'pista' },
          hazelnut: { aliases: 'filbert, cobnut', picture: 'chestnut' },
          macadamia: { picture: 'chestnut' },
          'brazil nut': {},
          'pine nut': { aliases: 'pignoli, pine kernel, chilgoza', picture: 'seeds' },
        },
      },
      chestnut: { aliases: 'chestnut puree', picture: 'chestnut' },
      'candied nut': {
        aliases: 'candied pecan, candied walnut, sugared almond',
        contains: ['nuts', 'egg', 'dairy', 'honey', 'gluten'],
      },
      chironji: { aliases: 'charoli' },
      candlenut: { picture: 'chestnut' },
      'nut butter': {
        picture: 'spread-jar',
        aisle: 'condiments',
        gramsPerMl: 1.07,
        kinds: {
          'walnut butter': {},
          'pistachio butter': {},
          'pecan butter': {},
          'macadamia butter': {},
          'peanut butter': {
            aliases:
              'smooth peanut butter, crunchy peanut butter, creamy peanut butter, chunky peanut butter',
            brands: 'skippy, jif',
          },
          'almond butter': {},
          'cashew butter': { aliases: 'cashew paste' },
          'hazelnut butter': {},
        },
      },
      'pistachio paste': {
        aliases: 'pistachio cream',
        picture: 'spread-jar',
        aisle: 'baking',
        contains: ['nuts', 'dairy'],
      },
    },
  },
  // Seeds
  {
    defaults: {
      category: 'seed',
      aisle: 'baking',
      unit: 'g',
      location: 'pantry',
      shelfLifeDays: 270,
      picture: 'seeds',
      contains: [],
      gramsPerMl: 0.6,
    },
    foods: {
      seed: {
        aliases: 'mixed seed, seed mix',
        kinds: {
          'sunflower seed': {},
          'pumpkin seed': { aliases: 'pepita' },
          'sesame seed': {
            aliases: 'sesame, til, white sesame seed',
            kinds: { 'black sesame seed': { aliases: 'black sesame' } },
          },
          flaxseed: {
            aliases: 'linseed, flax, alsi',
            kinds: {
              'ground flaxseed': { aliases: 'flax meal, flaxseed meal, milled flaxseed', gramsPerMl: 0.45 },
            },
          },
          'chia seed': { aliases: 'chia', gramsPerMl: 0.7 },
          'hemp seed': { aliases: 'hemp heart' },
        },
      },
      'poppy seed': { aliases: 'khus khus' },
      'melon seed': { aliases: 'magaz' },
      'basil seed': { aliases: 'sabja' },
      'lotus seed': { aliases: 'makhana, fox nut' },
      'tiger nut': { aliases: 'chufa' },
      'psyllium husk': { aliases: 'psyllium, isabgol', gramsPerMl: 0.35 },
      tahini: {
        aliases: 'tahina, sesame paste, tahini paste',
        picture: 'spread-jar',
        aisle: 'condiments',
        gramsPerMl: 1,
      },
      'coconut butter': { picture: 'coconut' },
      'pumpkin seed butter': { picture: 'spread-jar', aisle: 'condiments' },
      'soy nut': {},
      'sunflower seed butter': {
        aliases: 'sunflower butter',
        brands: 'sunbutter',
        picture: 'spread-jar',
        aisle: 'condiments',
        gramsPerMl: 1.07,
      },
    },
  },
];
