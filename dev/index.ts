import { registerRootComponent } from 'expo';
import { createDeviceCamera } from '@infrastructure/camera/device-camera';
import { createApp } from '@presentation/bootstrap/create-app';
import { createEmulatorClient } from './emulator-client';
import { readLaunchOptions } from './launch-options';
import { createSampleCamera } from './sample-camera';
import { createTestIdTokenProvider } from './test-login';

const { emulatorHost, userName, usesSampleCamera } = readLaunchOptions();

registerRootComponent(
  createApp({
    firebase: createEmulatorClient(emulatorHost),
    idTokenProvider: createTestIdTokenProvider(userName),
    camera: usesSampleCamera ? createSampleCamera() : createDeviceCamera(),
  }),
);
