import type { ComponentType, ReactElement } from 'react';
import { Screen } from '@presentation/base/layout/screen';
import { EmptyState } from '@presentation/base/widgets/empty-state';
import { strings } from '@presentation/i18n/strings';
import { AppShell } from './app-shell';

export function createSettingsErrorApp(missingNames: readonly string[]): ComponentType {
  return function SettingsErrorApp(): ReactElement {
    return (
      <AppShell preferredScheme={null} isReady>
        <Screen>
          <EmptyState
            picture="warning"
            title={strings.errors.missingSettingsTitle}
            message={strings.errors.describeMissingSettings(missingNames)}
          />
        </Screen>
      </AppShell>
    );
  };
}
