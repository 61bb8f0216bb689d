import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Screen, ScreenScrollView } from '@presentation/base/layout/screen';
import { Button } from '@presentation/base/widgets/button';
import { EmptyState } from '@presentation/base/widgets/empty-state';
import { strings } from '@presentation/i18n/strings';
import { Scene } from './scene';

function ScreenFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState picture="warning" title={strings.errors.crashTitle} message={strings.errors.crashMessage}>
          <Button label={strings.common.tryAgain} onPress={resetErrorBoundary} />
          {navigation.canGoBack() && (
            <Button label={strings.common.back} variant="outline" onPress={() => navigation.goBack()} />
          )}
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

/** A navigator's `screenLayout`: an error in one screen leaves the rest of the app usable. */
export function renderScreenBoundary({ children }: { children: ReactElement }): ReactElement {
  return (
    <Scene>
      <ErrorBoundary FallbackComponent={ScreenFallback}>{children}</ErrorBoundary>
    </Scene>
  );
}
