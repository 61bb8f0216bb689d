import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { LOCATIONS, type StorageLocation } from '@domain/inventory/location';
import type { StackParams } from './routes';

type LinkingConfig = LinkingOptions<StackParams>['config'];

function parseLocation(text: string): StorageLocation | undefined {
  return LOCATIONS.find((location) => location === text);
}

export const SIGN_IN_PATHS: LinkingConfig = { screens: { SignIn: 'sign-in' } };

export const ONBOARDING_PATHS: LinkingConfig = { screens: { Onboarding: 'welcome' } };

export const HOUSEHOLD_PATHS: LinkingConfig = {
  // Puts the tabs under a screen that was opened by its URL, so that Back leads somewhere.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: { Kitchen: 'kitchen', Meals: 'meals', Plan: 'plan', Shopping: 'shopping', Saved: 'saved' },
    },
    AddItem: { path: 'kitchen/add', parse: { location: parseLocation } },
    EditItem: 'kitchen/items/:itemId',
    Snap: { path: 'snap', parse: { location: parseLocation } },
    Review: 'review',
    NewRecipe: 'recipes/new',
    Recipe: 'recipes/:recipeId',
    EditRecipe: 'recipes/:recipeId/edit',
    Cook: { path: 'recipes/:recipeId/cook', parse: { servings: Number } },
    Settings: 'settings',
    Profile: 'settings/profile',
    Credits: 'settings/credits',
  },
};

export function createLinking(config: LinkingConfig): LinkingOptions<StackParams> {
  // Google's sign-in redirect is handled by the auth session, and names no screen.
  return { prefixes: [createURL('/')], config, filter: (url) => !url.includes('/oauthredirect') };
}
