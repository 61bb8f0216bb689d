import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { FirstSyncScreen } from '@presentation/app/first-sync';
import { OnboardingScreen } from '@presentation/app/onboarding';
import { SignInScreen } from '@presentation/app/sign-in';
import { dismissDialog } from '@presentation/base/feedback/dialog';
import { hideToast } from '@presentation/base/feedback/toast';
import { useServices } from '@presentation/base/hooks/use-services';
import { SessionContext, useHousehold } from '@presentation/base/hooks/use-session';
import { Screen } from '@presentation/base/layout/screen';
import { Button } from '@presentation/base/widgets/button';
import { EmptyState } from '@presentation/base/widgets/empty-state';
import { strings } from '@presentation/i18n/strings';
import { HouseholdNavigator } from './household-navigator';
import { ONBOARDING_PATHS, SIGN_IN_PATHS } from './linking';
import { ProblemsSheet } from './problems-sheet';
import { RootStack, Stack } from './root-stack';

function clearFeedback(): void {
  hideToast();
  dismissDialog();
}

function ProfileGate(): ReactElement {
  const hasProfile = useHousehold((snapshot) => snapshot.profile.length > 0);
  const isProfileResolved = useHousehold((snapshot) => snapshot.isProfileResolved);
  // A toast or dialog can quote this user's data, so none may outlive the session.
  useEffect(() => clearFeedback, []);

  if (hasProfile) return <HouseholdNavigator />;
  // Onboarding on an unconfirmed empty device would overwrite the household's existing profile.
  if (!isProfileResolved) return <FirstSyncScreen />;
  return (
    <RootStack paths={ONBOARDING_PATHS}>
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
    </RootStack>
  );
}

/** Chooses the screens that the account's state allows. */
export function AccountGate(): ReactElement | null {
  const { account } = useServices();
  const state = useStore(account);

  switch (state.status) {
    case 'starting':
    case 'opening':
      return null;
    case 'signed-out':
      return (
        <RootStack paths={SIGN_IN_PATHS}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </RootStack>
      );
    case 'open-failed':
      return (
        <Screen>
          <EmptyState
            picture="warning"
            title={strings.errors.openFailedTitle}
            message={strings.errors.openFailedMessage}
          >
            <Button label={strings.common.tryAgain} onPress={account.retryOpen} />
          </EmptyState>
        </Screen>
      );
    case 'signed-in':
      return (
        <SessionContext key={state.user.id} value={state.session}>
          <ProfileGate />
          <ProblemsSheet />
        </SessionContext>
      );
  }
}
