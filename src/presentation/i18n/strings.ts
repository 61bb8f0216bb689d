import { account } from './en/account';
import { common, screenTitles, terms } from './en/common';
import { cooking } from './en/cooking';
import { errors } from './en/errors';
import { item, kitchen } from './en/kitchen';
import { meals } from './en/meals';
import { plan } from './en/plan';
import { quickAdd } from './en/quick-add';
import { recipe } from './en/recipe';
import { recipeForm } from './en/recipe-form';
import { saved } from './en/saved';
import { review, snap } from './en/scan';
import { shopping } from './en/shopping';

/** All text that users see. */
export const strings = {
  account,
  common,
  cooking,
  errors,
  item,
  kitchen,
  meals,
  plan,
  quickAdd,
  recipe,
  recipeForm,
  review,
  saved,
  screenTitles,
  shopping,
  snap,
  terms,
};
