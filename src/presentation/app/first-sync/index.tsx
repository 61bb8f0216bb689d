import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '@presentation/base/hooks/use-services';
import { useSignOut } from '@presentation/base/hooks/use-sign-out';
import { Screen, ScreenScrollView } from '@presentation/base/layout/screen';
import { useTheme } from '@presentation/base/theme/theme';
import { Button } from '@presentation/base/widgets/button';
import { EmptyState } from '@presentation/base/widgets/empty-state';
import { strings } from '@presentation/i18n/strings';

/** Shown on an empty device until the server says whether the account has a profile. */
export function FirstSyncScreen(): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const signOut = useSignOut();

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          picture={isOnline ? 'house' : 'cloud'}
          title={isOnline ? strings.account.firstSyncTitle : strings.common.needsConnection}
          message={strings.account.firstSyncMessage}
        >
          {isOnline && <ActivityIndicator color={colors.primary} aria-label={strings.common.loading} />}
          <Button label={strings.account.signOut} variant="plain" onPress={signOut} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
