import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { AppServices } from '@application/app-services';
import { ServicesContext } from '@presentation/base/hooks/use-services';
import { AccountGate } from '@presentation/navigation/account-gate';
import { AppShell } from './app-shell';

function StartedApp({ services }: { services: AppServices }): ReactElement {
  const preferredScheme = useStore(services.appearance);
  const isReady = useStore(services.account, ({ status }) => status !== 'starting' && status !== 'opening');

  return (
    <ServicesContext value={services}>
      <AppShell preferredScheme={preferredScheme} isReady={isReady}>
        <AccountGate />
      </AppShell>
    </ServicesContext>
  );
}

export function AppRoot({ pendingServices }: { pendingServices: Promise<AppServices> }): ReactElement | null {
  // Not Suspense, which holds back the first screen for up to 300 ms after a fallback.
  const [services, setServices] = useState<AppServices | null>(null);
  useEffect(() => void pendingServices.then(setServices), [pendingServices]);
  return services && <StartedApp services={services} />;
}
