import Constants from 'expo-constants';
import { DEFAULT_LAUNCH_OPTIONS, type LaunchOptions } from './default-launch-options';

export function readLaunchOptions(): LaunchOptions {
  // hostUri is the "host:port" of the Metro server, which runs on the same computer as the emulators.
  const emulatorHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? DEFAULT_LAUNCH_OPTIONS.emulatorHost;
  return { ...DEFAULT_LAUNCH_OPTIONS, emulatorHost };
}
