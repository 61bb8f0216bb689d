import type { StorageLocation } from '@domain/inventory/location';
import type { Appliance, Diet } from '@domain/profile/profile';
import type { MealType } from '@domain/recipe/recipe';

export const common = {
  appName: 'Rummage',
  tagline: "Cook what you've got.",
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  chooseDate: 'Choose a date',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  discard: 'Discard',
  discardTitle: 'Discard your changes?',
  discardMessage: "What you've entered here hasn't been saved.",
  dismiss: 'Dismiss',
  done: 'Done',
  keepEditing: 'Keep editing',
  loading: 'Loading',
  needsConnection: 'Needs a connection',
  offline: 'Offline, syncs later',
  save: 'Save',
  tryAgain: 'Try again',
  undo: 'Undo',
  unknownAmount: 'Some',
  describeAdd: (name: string): string => `Add ${name}`,
  describeEdit: (name: string): string => `Edit ${name}`,
  describeDeleted: (name: string): string => `${name} deleted`,
  describeDecrease: (label: string): string => `Decrease ${label}`,
  describeIncrease: (label: string): string => `Increase ${label}`,
};

/** The user's words for the domain's enumerations. */
export const terms = {
  locations: { fridge: 'Fridge', pantry: 'Pantry', counter: 'Counter' } satisfies Record<
    StorageLocation,
    string
  >,
  mealTypes: { breakfast: 'Breakfast', lunch: 'Lunch', dinner: 'Dinner', any: 'Any meal' } satisfies Record<
    MealType,
    string
  >,
  diets: {
    vegetarian: 'Vegetarian',
    vegan: 'Vegan',
    'gluten-free': 'Gluten-free',
    'dairy-free': 'Dairy-free',
    'nut-free': 'Nut-free',
  } satisfies Record<Diet, string>,
  appliances: {
    stovetop: 'Stovetop',
    oven: 'Oven',
    microwave: 'Microwave',
    'air fryer': 'Air fryer',
    'slow cooker': 'Slow cooker',
    'pressure cooker': 'Pressure cooker',
    blender: 'Blender',
    grill: 'Grill',
    toaster: 'Toaster',
  } satisfies Record<Appliance, string>,
};

export const screenTitles = {
  SignIn: 'Sign in',
  Onboarding: 'Welcome',
  Kitchen: 'Kitchen',
  Meals: 'Meals',
  Plan: 'Plan',
  Shopping: 'Shopping',
  Saved: 'Saved',
  AddItem: 'Add item',
  EditItem: 'Edit item',
  Snap: 'Snap',
  Review: 'Review',
  Recipe: 'Recipe',
  NewRecipe: 'New recipe',
  EditRecipe: 'Edit recipe',
  Cook: 'Cook',
  Settings: 'Settings',
  Profile: 'Kitchen profile',
  Credits: 'Credits and licenses',
};
