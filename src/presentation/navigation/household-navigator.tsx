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

/** With Metro's inline requires, `getComponent` evaluates a screen's modules when it first opens. */
export function HouseholdNavigator(): ReactElement {
  return (
    <RootStack paths={HOUSEHOLD_PATHS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="AddItem" getComponent={() => AddItemScreen} />
      <Stack.Screen name="EditItem" getComponent={() => EditItemScreen} />
      <Stack.Screen name="Snap" getComponent={() => SnapScreen} />
      <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
      <Stack.Screen name="Recipe" getComponent={() => RecipeScreen} />
      <Stack.Screen name="NewRecipe" getComponent={() => NewRecipeScreen} />
      <Stack.Screen name="EditRecipe" getComponent={() => EditRecipeScreen} />
      <Stack.Screen name="Cook" getComponent={() => CookScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
      <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
    </RootStack>
  );
}
