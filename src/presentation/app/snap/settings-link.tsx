import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Button } from '@presentation/base/widgets/button';
import { strings } from '@presentation/i18n/strings';

export function SettingsLink(): ReactElement {
  return <Button label={strings.snap.openSettings} icon="settings-outline" onPress={openSettings} />;
}
