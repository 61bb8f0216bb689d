import type { ReactElement } from 'react';
import { AddItemScreen } from '@presentation/app/add-item';
import { CookScreen } from '@presentation/app/cook';
import { CreditsScreen } from '@presentation/app/credits';
import { EditItemScreen } from '@presentation/app/edit-item';
import { ProfileScreen } from '@presentation/app/profile';
import { RecipeScreen } from '@presentation/app/recipe';
import { EditRecipeScreen, NewRecipeScreen } from '@presentation/app/recipe-form';
import { ReviewScreen } from '@presentation/app/review';
import { SettingsScreen } from '@presentation/app/settings';
import { SnapScreen } from '@presentation/app/snap';
import { HOUSEHOLD_PATHS } from './linking';
import { RootStack, Stack } from './root-stack';
import { TabNavigator } from './tab-navigator';

export function HouseholdNavigator(): ReactElement {
  return (
    <RootStack paths={HOUSEHOLD_PATHS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="AddItem" component={AddItemScreen} />
      <Stack.Screen name="EditItem" component={EditItemScreen} />
      <Stack.Screen name="Snap" component={SnapScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Recipe" component={RecipeScreen} />
      <Stack.Screen name="NewRecipe" component={NewRecipeScreen} />
      <Stack.Screen name="EditRecipe" component={EditRecipeScreen} />
      <Stack.Screen name="Cook" component={CookScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
    </RootStack>
  );
}
