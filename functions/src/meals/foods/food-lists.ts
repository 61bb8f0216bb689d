import type { FoodName } from './food-table';

type FoodList = readonly FoodName[];

export const CHICKEN_CUTS: FoodList = ['chicken breast', 'chicken thigh', 'chicken', 'turkey breast'];
export const BONE_IN_CHICKEN: FoodList = ['chicken drumstick', 'chicken leg'];
export const GROUND_MEATS: FoodList = [
  'ground beef',
  'ground turkey',
  'ground pork',
  'ground chicken',
  'ground lamb',
  'ground meat',
];
export const BREAKFAST_MEATS: FoodList = ['bacon', 'sausage', 'ham', 'vegetarian sausage'];
export const DELI_MEATS: FoodList = [
  'ham',
  'cooked chicken',
  'deli turkey',
  'roast beef',
  'pastrami',
  'salami',
  'prosciutto',
];
export const WHITE_FISH: FoodList = ['white fish', 'fish'];
export const FISH_FILLETS: FoodList = ['salmon', ...WHITE_FISH, 'trout'];
export const STIR_FRY_PROTEINS: FoodList = [
  ...CHICKEN_CUTS,
  'steak',
  'beef',
  'pork tenderloin',
  'pork chop',
  'pork',
  'shrimp',
  'cooked shrimp',
  'tofu',
  'tempeh',
];
export const CHILI_BEANS: FoodList = ['black bean', 'kidney bean', 'pinto bean', 'bean'];

export const MILKS: FoodList = ['milk', 'oat milk', 'soy milk', 'almond milk', 'plant milk'];
export const MELTING_CHEESES: FoodList = [
  'cheddar',
  'cheese',
  'swiss cheese',
  'monterey jack',
  'gouda',
  'edam',
  'mexican cheese blend',
  'mozzarella',
  'provolone',
  'vegan cheese',
];
export const SHORT_PASTAS: FoodList = ['pasta', 'macaroni', 'pasta shell', 'orzo', 'gluten-free pasta'];

export const EGG_VEGETABLES: FoodList = [
  'mushroom',
  'spinach',
  'bell pepper',
  'tomato',
  'cherry tomato',
  'zucchini',
  'asparagus',
  'leek',
  'kale',
  'broccoli',
  'onion',
];
export const SALAD_VEGETABLES: FoodList = [
  'tomato',
  'cherry tomato',
  'cucumber',
  'bell pepper',
  'radish',
  'carrot',
  'celery',
  'canned corn',
];
export const STIR_FRY_VEGETABLES: FoodList = [
  'broccoli',
  'bell pepper',
  'bok choy',
  'snow pea',
  'sugar snap pea',
  'green bean',
  'cabbage',
  'mushroom',
  'carrot',
  'baby carrot',
  'asparagus',
  'zucchini',
  'stir-fry vegetable',
  'mixed vegetable',
  'cauliflower',
  'eggplant',
  'spinach',
  'kale',
  'coleslaw mix',
  'bean sprout',
  'celery',
];
export const ROASTING_VEGETABLES: FoodList = [
  'sweet potato',
  'squash',
  'cauliflower',
  'broccoli',
  'carrot',
  'baby carrot',
  'bell pepper',
  'zucchini',
  'eggplant',
  'brussels sprout',
  'parsnip',
  'fennel',
  'green bean',
  'mushroom',
];
export const SOUP_VEGETABLES: FoodList = [
  'carrot',
  'zucchini',
  'cabbage',
  'green bean',
  'potato',
  'celery',
  'leek',
  'squash',
  'cauliflower',
  'sweet potato',
  'pea',
  'mixed vegetable',
  'kale',
  'spinach',
  'parsnip',
  'turnip',
  'rutabaga',
  'baby carrot',
];
export const CURRY_VEGETABLES: FoodList = [
  'cauliflower',
  'potato',
  'eggplant',
  'squash',
  'sweet potato',
  'mushroom',
  'okra',
  'zucchini',
  'green bean',
  'mixed vegetable',
];
export const STEAMING_VEGETABLES: FoodList = [
  'broccoli',
  'green bean',
  'cabbage',
  'carrot',
  'cauliflower',
  'pea',
  'spinach',
];
export const SIDE_VEGETABLES: FoodList = [
  'green bean',
  'asparagus',
  'broccoli',
  'mushroom',
  'zucchini',
  'spinach',
  'bell pepper',
  'cabbage',
  'brussels sprout',
  'kale',
  'pea',
  'sugar snap pea',
  'cherry tomato',
  'carrot',
  'leek',
];

export const BERRIES: FoodList = ['blueberry', 'strawberry', 'raspberry', 'blackberry', 'berry'];
export const TOPPING_FRUITS: FoodList = [
  ...BERRIES,
  'banana',
  'peach',
  'nectarine',
  'pear',
  'apple',
  'fig',
  'canned peach',
];
export const PORRIDGE_FRUITS: FoodList = [
  'banana',
  'apple',
  ...BERRIES,
  'pear',
  'peach',
  'nectarine',
  'mango',
  'plum',
  'apricot',
  'cherry',
  'fig',
  'canned peach',
  'raisin',
  'date',
  'dried apricot',
  'dried cranberry',
];
export const COOKING_FRUITS: FoodList = [
  'apple',
  'pear',
  'peach',
  'nectarine',
  'plum',
  'apricot',
  'cherry',
  ...BERRIES,
];
export const SMOOTHIE_FRUITS: FoodList = [
  ...BERRIES,
  'banana',
  'mango',
  'peach',
  'nectarine',
  'cherry',
  'papaya',
  'canned peach',
];
export const BOWL_FRUITS: FoodList = [
  ...TOPPING_FRUITS,
  'mango',
  'kiwi',
  'pineapple',
  'grape',
  'cherry',
  'plum',
  'apricot',
  'mandarin',
  'papaya',
  'canned pineapple',
];
