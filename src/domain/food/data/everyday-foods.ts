/** Foods that most kitchens hold, roughly the most frequent first. Search ranks them above the others. */
export const EVERYDAY_FOODS = `
  milk, egg, bread, butter, cheese, tomato, onion, potato, chicken, apple, banana, carrot, rice, pasta,
  garlic, yogurt, lemon, lettuce, cucumber, bell pepper, chicken breast, cheddar, flour, sugar, olive oil,
  orange, spinach, broccoli, mushroom, bacon, ham, ground beef, avocado, salmon, tuna, strawberry, coffee,
  tea, orange juice, oat, cream, salt, black pepper, spaghetti, lime, ginger, celery, zucchini, pea, corn,
  sausage, mozzarella, parmesan, feta, greek yogurt, sour cream, cream cheese, heavy cream, mayonnaise,
  ketchup, mustard, soy sauce, honey, jam, peanut butter, canned tomato, chickpea, black bean, kidney bean,
  lentil, tortilla, blueberry, grape, pear, peach, raspberry, mango, pineapple, watermelon, cabbage,
  cauliflower, green bean, green onion, red onion, sweet potato, eggplant, kale, leek, cherry tomato,
  chili pepper, cilantro, parsley, basil, mint, chicken thigh, beef, steak, pork, pork chop, lamb, turkey,
  shrimp, cod, fish, tofu, hummus, noodle, cereal, granola, cracker, cookie, chocolate, dark chocolate,
  ice cream, almond, walnut, peanut, cashew, raisin, coconut milk, oat milk, almond milk, chicken stock,
  vegetable stock, tomato paste, pasta sauce, pesto, salsa, olive, pickle, vinegar, vegetable oil,
  maple syrup, brown sugar, baking powder, baking soda, yeast, vanilla extract, cinnamon, cumin, paprika,
  oregano, thyme, rosemary, turmeric, curry powder, chili powder, quinoa, couscous, bagel, pita, asparagus,
  beet, radish, pumpkin, butternut squash, arugula, kiwi, plum, cherry, melon, apple juice, beer, wine,
  red wine, white wine, hot sauce, cottage cheese, paneer, baked bean, breadcrumb, penne, basmati rice,
  dill, date, water`;
