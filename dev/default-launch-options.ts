import { LOOPBACK_HOST } from './emulator-settings';

export interface LaunchOptions {
  emulatorHost: string;
  /** The test account that the sign-in button opens. */
  userName: string;
  usesSampleCamera: boolean;
}

/** `npm run dev` sets these variables from its flags. */
export const DEFAULT_LAUNCH_OPTIONS: LaunchOptions = {
  emulatorHost: LOOPBACK_HOST,
  userName: process.env.EXPO_PUBLIC_DEV_USER ?? 'cook',
  usesSampleCamera: process.env.EXPO_PUBLIC_DEV_CAMERA === 'sample',
};
