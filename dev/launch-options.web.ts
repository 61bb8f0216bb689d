import { DEFAULT_LAUNCH_OPTIONS, type LaunchOptions } from './default-launch-options';

/** Navigation drops the query string, so sessionStorage keeps the value across reloads of this tab. */
function readQueryParameter(name: string): string | null {
  const storageKey = `launch-option/${name}`;
  const value = new URLSearchParams(window.location.search).get(name);
  if (value) sessionStorage.setItem(storageKey, value);
  return sessionStorage.getItem(storageKey);
}

export function readLaunchOptions(): LaunchOptions {
  const camera = readQueryParameter('camera');
  return {
    emulatorHost: window.location.hostname,
    userName: readQueryParameter('user') ?? DEFAULT_LAUNCH_OPTIONS.userName,
    usesSampleCamera: camera === null ? DEFAULT_LAUNCH_OPTIONS.usesSampleCamera : camera === 'sample',
  };
}
