import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { StorageLocation } from '@domain/inventory/location';

export type TabParams = {
  Kitchen: undefined;
  /** `autoSearch` finds meals at once, as the "use soon" banner promises. */
  Meals: { autoSearch?: boolean } | undefined;
  Plan: undefined;
  Shopping: undefined;
  Saved: undefined;
};

export type StackParams = {
  SignIn: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AddItem: { name?: string; location?: StorageLocation } | undefined;
  EditItem: { itemId: string };
  Snap: { location?: StorageLocation } | undefined;
  Review: undefined;
  Recipe: { recipeId: string; planEntryId?: string };
  NewRecipe: undefined;
  EditRecipe: { recipeId: string };
  Cook: { recipeId: string; servings?: number; planEntryId?: string };
  Settings: undefined;
  Profile: undefined;
  Credits: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
