import type { ReactElement } from 'react';
import { Banner } from '@presentation/base/widgets/banner';
import { strings } from '@presentation/i18n/strings';

/** A page cannot open the browser's settings, so this says where they are. */
export function SettingsLink(): ReactElement {
  return (
    <Banner
      tone="info"
      icon="settings-outline"
      title={strings.snap.openSettings}
      message={strings.snap.browserSettings}
    />
  );
}
