import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { createDeviceCamera } from '@infrastructure/camera/device-camera';
import { createFirebaseClient } from '@infrastructure/firebase/firebase-client';
import { createGoogleIdTokenProvider } from '@infrastructure/google/id-token-provider';
import { readSettings } from '@infrastructure/settings/settings';
import { createApp } from '@presentation/bootstrap/create-app';
import { createSettingsErrorApp } from '@presentation/bootstrap/create-settings-error-app';

function createRootComponent(): ComponentType {
  const settings = readSettings();
  if (!settings.ok) return createSettingsErrorApp(settings.failure);
  return createApp({
    firebase: createFirebaseClient(settings.value.firebase),
    idTokenProvider: createGoogleIdTokenProvider(settings.value.google),
    camera: createDeviceCamera(),
  });
}

registerRootComponent(createRootComponent());
