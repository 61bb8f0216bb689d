import * as SplashScreen from 'expo-splash-screen';

let resolveLaunchCompletion: () => void;

/** Resolves once the first screen has been rendered. */
export const launchCompletion = new Promise<void>((resolve) => {
  resolveLaunchCompletion = resolve;
});

export function completeLaunch(): void {
  SplashScreen.hide();
  // A microtask would run before the rendered views are displayed.
  setTimeout(resolveLaunchCompletion, 0);
}
