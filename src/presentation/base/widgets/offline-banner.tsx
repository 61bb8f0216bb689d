import type { ReactElement } from 'react';
import { useIsOnline } from '@presentation/base/hooks/use-services';
import { strings } from '@presentation/i18n/strings';
import { Banner } from './banner';

/** Renders nothing while online. `message` says what is unavailable on this screen. */
export function OfflineBanner({ message }: { message: string }): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="info"
      icon="cloud-offline-outline"
      title={strings.common.needsConnection}
      message={message}
    />
  );
}
