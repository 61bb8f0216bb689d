import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { startAppServices } from '@application/app-services';
import { AppRoot } from './app-root';
import { createAdapters, type EntryDependencies } from './create-adapters';

export function createApp(dependencies: EntryDependencies): ComponentType {
  void preventAutoHideAsync();
  const pendingServices = startAppServices(createAdapters(dependencies));

  return function App(): ReactElement {
    return <AppRoot pendingServices={pendingServices} />;
  };
}
