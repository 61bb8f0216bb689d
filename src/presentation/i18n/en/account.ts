import type { SignInFailure } from '@domain/account/auth-service';
import type { ProfileSettings } from '@domain/profile/profile';
import { terms } from './common';
import { formatCount } from './format-count';

function describeProfile({ householdSize, diets, appliances }: ProfileSettings): string {
  return [
    formatCount(householdSize, 'person', 'people'),
    ...diets.map((diet) => terms.diets[diet]),
    formatCount(appliances.length, 'appliance'),
  ].join(' · ');
}

export const account = {
  signIn: 'Sign in with Google',
  pitch: 'Snap a shelf, check what we found, and get meals that fit your time and your table.',
  privacy: 'Photos are read once and never stored.',
  signInFailures: {
    cancelled: 'Sign-in was canceled.',
    refused: 'Sign-in was refused. Try again, or use another Google account.',
    unavailable: "Couldn't sign in. Check your connection and try again.",
  } satisfies Record<SignInFailure, string>,
  signInOffline: 'You only need to be online to sign in the first time.',

  firstSyncTitle: 'Getting your kitchen',
  firstSyncMessage: 'This device needs to hear from Rummage once. After that it works offline.',

  onboardingTitle: 'Tell us about your kitchen',
  onboardingMessage: 'Every meal we suggest will fit. You can change this later in Settings.',
  household: 'Household',
  householdSize: 'household size',
  householdHint: 'Recipes are scaled to fit',
  diets: 'Dietary notes',
  dietsHint: 'We go by ingredient names. With an allergy, always check the label too.',
  appliances: 'Appliances',
  noAppliancesHint: "With none picked, you'll get meals that need no cooking.",

  signedIn: 'Signed in',
  synced: 'Everything is synced',
  kitchen: 'Your kitchen',
  appearance: 'Appearance',
  appearanceOptions: { system: 'System', light: 'Light', dark: 'Dark' },
  data: 'Data and about',
  export: 'Export my data',
  exportHint: 'Kitchen, recipes, plan and list as a JSON file',
  exported: 'Your data was exported',
  exportFailed: "Couldn't save the file there. Try another folder.",
  creditsHint: 'The open work that Rummage is built on',
  accountSection: 'Account',
  signOut: 'Sign out',
  signOutHint: 'Removes your data from this device only',
  signOutAnyway: 'Sign out and lose them',
  staySignedIn: 'Stay signed in',
  unsentTitle: "Some changes haven't synced",
  deleteAccount: 'Delete account',
  deleteHint: 'Removes your data everywhere',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    "Your kitchen, recipes, favorites, plan and shopping list are deleted for good. This can't be undone.",
  deleteConfirm: 'Delete everything',
  deleting: 'Deleting…',
  deleteFailed: "Couldn't finish deleting your account. Check your connection and try again.",
  creditGroups: { design: 'Pictures and type', recognition: 'Photo recognition', software: 'Software' },

  describeProfile,
  describePeople: (count: number): string => formatCount(count, 'person', 'people'),
  describePending: (count: number): string => `${formatCount(count, 'change')} waiting to sync`,
  describeUnsent: (count: number): string =>
    `${formatCount(count, 'change is', 'changes are')} only on this device. Go online first to keep everything.`,
  describeVersion: (version: string): string => `Rummage ${version}`,
};
